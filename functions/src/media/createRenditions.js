/** Encodes a decoded image as WebP renditions. */
import { RENDITION_EDGES } from '@marmar/domain';

// A Firestore document holds 1,048,576 bytes, its path and field names included.
const MAX_RENDITION_BYTE_COUNT = 1_000_000;
const WEBP_QUALITIES = [78, 60, 40, 20, 5];

/** Speckled granite compresses badly, so the quality drops until the rendition fits a document. */
async function encodeRendition(sourceImage, edge, overlays = []) {
  const image = sourceImage
    .clone()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .composite(overlays);
  for (const quality of WEBP_QUALITIES) {
    const bytes = await image.webp({ quality }).toBuffer();
    if (bytes.length <= MAX_RENDITION_BYTE_COUNT) return bytes;
  }
  throw new RangeError(`rendition of edge ${edge} exceeds ${MAX_RENDITION_BYTE_COUNT} bytes`);
}

/**
 * `image` is a sharp instance, and `overlaysByRendition` holds arguments of its `composite`.
 * Resolves to `[{ rendition, bytes }]`.
 */
export function createRenditions(image, overlaysByRendition = {}) {
  return Promise.all(
    Object.entries(RENDITION_EDGES).map(async ([rendition, edge]) => ({
      rendition,
      bytes: await encodeRendition(image, edge, overlaysByRendition[rendition]),
    })),
  );
}
