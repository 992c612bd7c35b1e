/** Encodes a decoded image as WebP renditions. */
import { RENDITION_EDGES } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';

export const MAX_RENDITION_BYTE_COUNTS = {
  // Half of the 200 KB that a stone's first view may download.
  thumbnail: 100_000,
  // A Firestore document holds 1,048,576 bytes, its path and field names included.
  zoom: 1_000_000,
};
const WEBP_QUALITIES = [78, 60, 40, 20, 5];

/** Speckled granite compresses badly, so the quality drops until the rendition fits its limit. */
export async function encodeRendition(sourceImage, rendition, overlays = []) {
  const edge = RENDITION_EDGES[rendition];
  const maxByteCount = MAX_RENDITION_BYTE_COUNTS[rendition];
  const image = sourceImage
    .clone()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .composite(overlays);
  for (const quality of WEBP_QUALITIES) {
    const bytes = await image.webp({ quality }).toBuffer();
    if (bytes.length <= maxByteCount) return bytes;
  }
  throw new RangeError(`rendition ${rendition} exceeds ${maxByteCount} bytes`);
}

/**
 * `image` is a sharp instance, and `overlaysByRendition` holds arguments of its `composite`.
 * Resolves to `[{ rendition, bytes }]`.
 */
export function createRenditions(image, overlaysByRendition = {}) {
  return awaitAll(
    Object.keys(RENDITION_EDGES).map(async (rendition) => ({
      rendition,
      bytes: await encodeRendition(image, rendition, overlaysByRendition[rendition]),
    })),
  );
}
