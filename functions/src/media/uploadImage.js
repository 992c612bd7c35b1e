/** Stores an image's renditions under the hash of its content. */
import { createHash } from 'node:crypto';

import {
  assertImageSize,
  DomainError,
  RENDITION_EDGES,
  STAFF_ROLES,
  uploadImageSchema,
} from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { createRenditions } from './createRenditions.js';
import { decodeImage } from './decodeImage.js';
import { reuseImages, storeImages } from './storeImages.js';

// 128 bits: every device stores every key, so a longer one would only enlarge the catalog.
const IMAGE_KEY_LENGTH = 32;

function decodeFile(base64) {
  assertImageSize({ byteCount: Buffer.byteLength(base64, 'base64') });
  const fileBytes = Buffer.from(base64, 'base64');
  if (fileBytes.length === 0) throw new DomainError('image-invalid', 'base64 decodes to 0 bytes');
  return fileBytes;
}

export const uploadImage = defineCallable({
  roles: STAFF_ROLES,
  schema: uploadImageSchema,
  async execute({ data }, dependencies) {
    const fileBytes = decodeFile(data.base64);
    const imageKey = createHash('sha256')
      .update(fileBytes)
      .digest('hex')
      .slice(0, IMAGE_KEY_LENGTH);
    if (await reuseImages(dependencies, [imageKey])) return { imageKey };

    const renditions = await createRenditions(await decodeImage(fileBytes, RENDITION_EDGES.zoom));
    await storeImages(dependencies, [{ imageKey, renditions }]);
    return { imageKey };
  },
});
