/** Converts an uploaded file to upright sRGB WebP renditions that carry no metadata. */
import { assertImageSize, DomainError, RENDITION_EDGES } from '@marmar/domain';
import sharp from 'sharp';

// A Firestore document holds 1,048,576 bytes, its path and field names included.
const MAX_RENDITION_BYTE_COUNT = 1_000_000;
const WEBP_QUALITIES = [78, 60, 40, 20, 5];

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});

function throwDecodeError(error) {
  throw new DomainError('image-invalid', `file is not a JPEG, PNG or WebP image: ${error.message}`);
}

/** Speckled granite compresses badly, so the quality drops until the rendition fits a document. */
async function encodeRendition(fileBytes, edge) {
  const { data, info } = await sharp(fileBytes)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  for (const quality of WEBP_QUALITIES) {
    const bytes = await sharp(data, { raw }).webp({ quality }).toBuffer();
    if (bytes.length <= MAX_RENDITION_BYTE_COUNT) return bytes;
  }
  throw new RangeError(`rendition of edge ${edge} exceeds ${MAX_RENDITION_BYTE_COUNT} bytes`);
}

/** Returns `[{ rendition, bytes }]`. The limits are checked from the header, before any decoding. */
export async function createRenditions(fileBytes) {
  const { width, height } = await sharp(fileBytes, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  assertImageSize({ byteCount: fileBytes.length, pixelCount: width * height });
  return Promise.all(
    Object.entries(RENDITION_EDGES).map(async ([rendition, edge]) => ({
      rendition,
      bytes: await encodeRendition(fileBytes, edge),
    })),
  );
}
