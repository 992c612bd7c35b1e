import { getPreviewKey, ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';

import { readRendition } from '../readRendition.js';
import { reuseImages, storeImages } from '../storeImages.js';

/**
 * Stores every scene's preview of `stone`, which is `{ textureImageKey, type }`, unless they are
 * stored. Resolves to false when `textureImageKey` names no stored image.
 */
export async function ensureRoomPreviews(dependencies, stone) {
  const { firestore } = dependencies;
  const previewKeys = ROOM_SCENES.map((scene) => getPreviewKey(stone, scene));
  if (await reuseImages(dependencies, previewKeys)) return true;
  const photoBytes = await readRendition(firestore, stone.textureImageKey, 'zoom');
  if (!photoBytes) return false;

  // Imported on first use, so that no cold start builds its lookup tables.
  const { renderPreviews } = await import('./renderPreviews.js');
  const previews = await renderPreviews(photoBytes, stone.type, ROOM_SCENES);
  await storeImages(
    dependencies,
    previews.map(({ scene, renditions }) => ({
      imageKey: getPreviewKey(stone, scene),
      renditions,
    })),
  );
  return true;
}
