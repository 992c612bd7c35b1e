/** Decodes an uploaded JPEG, PNG or WebP file to upright sRGB pixels, which carry no metadata. */
import { assertImageSize, DomainError } from '@marmar/domain';

import { loadSharp } from './loadSharp.js';

function throwDecodeError(error) {
  throw new DomainError('image-invalid', `file is not a JPEG, PNG or WebP image: ${error.message}`);
}

/**
 * Returns a sharp instance of at most `maxEdge` pixels on a side. The limits are checked from the
 * header, before any decoding.
 */
export async function decodeImage(fileBytes, maxEdge) {
  const sharp = await loadSharp();
  const { width, height } = await sharp(fileBytes, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  assertImageSize({ byteCount: fileBytes.length, pixelCount: width * height });
  const { data, info } = await sharp(fileBytes)
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}
