/** Stores an image's renditions under the hash of its content. */
import { createHash } from 'node:crypto';

import { assertImageSize, DomainError, STAFF_ROLES, uploadImageSchema } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { createRenditions } from './createRenditions.js';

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
  async execute({ data }, { firestore, getNow }) {
    const fileBytes = decodeFile(data.base64);
    const imageKey = createHash('sha256')
      .update(fileBytes)
      .digest('hex')
      .slice(0, IMAGE_KEY_LENGTH);
    const imageReference = firestore.doc(`images/${imageKey}`);
    if ((await imageReference.get()).exists) return { imageKey };

    const batch = firestore.batch();
    for (const { rendition, bytes } of await createRenditions(fileBytes)) {
      batch.set(imageReference.collection('renditions').doc(rendition), { bytes });
    }
    await batch.set(imageReference, { createdAt: Timestamp.fromDate(getNow()) }).commit();
    return { imageKey };
  },
});
