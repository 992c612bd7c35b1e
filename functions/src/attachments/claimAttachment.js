/** Makes the caller the uploader of a guest's unsent file, so that account deletion finds it. */
import { claimAttachmentSchema, ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { getAttachmentReference } from './attachmentStorage.js';

/** Ignores a file that is unknown, bound or another account's. Idempotent. */
export const claimAttachment = defineCallable({
  roles: ROLES,
  schema: claimAttachmentSchema,
  execute: ({ caller, data: { attachmentId } }, dependencies) =>
    dependencies.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getAttachmentReference(attachmentId, dependencies));
      if (snapshot.get('requestId') === null && snapshot.get('uploaderId') === null)
        transaction.update(snapshot.ref, { uploaderId: caller.uid });
      return null;
    }),
});
