/** Shades a scene with a texture, by interpolating between its dark and its light rendering. */
import { awaitAll } from '../../awaitAll.js';
import { createRenditions } from '../createRenditions.js';
import { loadSharp } from '../loadSharp.js';
import { encodeSrgb, LINEAR_BY_SRGB } from './colorSpace.js';
import { CHANNEL_COUNT, createTexture, TEXTURE_EDGE } from './createTexture.js';
import { LABEL_PATH, loadScene, SCENE_SIZE } from './loadScene.js';

const LIGHT_LAYER_ALBEDO = 0.85;
// Just below the last texel's index, so that every sample has a next column and a next row.
const MAX_TEXEL_COORDINATE = TEXTURE_EDGE - 1.001;
const TEXELS_PER_UV_STEP = MAX_TEXEL_COORDINATE / 4095;
const TEXTURE_ROW_LENGTH = TEXTURE_EDGE * CHANNEL_COUNT;
// Share sends the zoom rendition, and messaging apps drop a file's name.
const OVERLAYS_BY_RENDITION = { zoom: [{ input: LABEL_PATH, gravity: 'northeast' }] };

const interpolateValues = (start, end, fraction) => start + (end - start) * fraction;

function shadePixels({ dark, light, uv, mask }, { pixels, meanColor }) {
  const output = Buffer.alloc(dark.length);
  for (let offset = 0; offset < output.length; offset += CHANNEL_COUNT) {
    const x = ((uv[offset] << 4) | (uv[offset + 2] >> 4)) * TEXELS_PER_UV_STEP;
    const y = ((uv[offset + 1] << 4) | (uv[offset + 2] & 15)) * TEXELS_PER_UV_STEP;
    const column = x | 0;
    const row = y | 0;
    const coverage = mask[offset] / 255;
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      const topIndex = row * TEXTURE_ROW_LENGTH + column * CHANNEL_COUNT + channel;
      const bottomIndex = topIndex + TEXTURE_ROW_LENGTH;
      const sample = interpolateValues(
        interpolateValues(pixels[topIndex], pixels[topIndex + CHANNEL_COUNT], x - column),
        interpolateValues(pixels[bottomIndex], pixels[bottomIndex + CHANNEL_COUNT], x - column),
        y - row,
      );
      const albedo = interpolateValues(meanColor[channel], sample, coverage);
      output[offset + channel] = encodeSrgb(
        interpolateValues(
          LINEAR_BY_SRGB[dark[offset + channel]],
          LINEAR_BY_SRGB[light[offset + channel]],
          albedo / LIGHT_LAYER_ALBEDO,
        ),
      );
    }
  }
  return output;
}

/** Resolves to `[{ scene, renditions }]` for the photo of a stone of `type`. */
export async function renderPreviews(photoBytes, type, scenes) {
  const sharp = await loadSharp();
  const texture = await createTexture(photoBytes, type);
  return awaitAll(
    scenes.map(async (scene) => {
      const pixels = shadePixels(await loadScene(scene), texture);
      const image = sharp(pixels, { raw: { ...SCENE_SIZE, channels: CHANNEL_COUNT } });
      return { scene, renditions: await createRenditions(image, OVERLAYS_BY_RENDITION) };
    }),
  );
}
