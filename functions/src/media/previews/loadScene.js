/** Decodes a scene's layers once per instance. docs/room-previews.md describes their format. */
import path from 'node:path';

import { awaitAll } from '../../awaitAll.js';
import { loadSharp } from '../loadSharp.js';
import sceneDirectory from './scenes/directory.cjs';

export const SCENE_SIZE = { width: 1200, height: 900 };
export const LABEL_PATH = path.join(sceneDirectory, 'label.webp');

const LAYER_NAMES = ['dark', 'light', 'uv', 'mask'];
const layerPromisesByScene = new Map();

async function decodeLayers(scene) {
  const sharp = await loadSharp();
  const entries = LAYER_NAMES.map(async (name) => {
    const filePath = path.join(sceneDirectory, `${scene}-${name}.webp`);
    return [name, await sharp(filePath).removeAlpha().raw().toBuffer()];
  });
  return Object.fromEntries(await awaitAll(entries));
}

/** Resolves to `{ dark, light, uv, mask }`, each as interleaved 8-bit RGB. */
export function loadScene(scene) {
  if (!layerPromisesByScene.has(scene)) layerPromisesByScene.set(scene, decodeLayers(scene));
  return layerPromisesByScene.get(scene);
}
