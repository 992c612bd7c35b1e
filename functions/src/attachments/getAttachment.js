/** Returns a file's bytes. A callable answers a POST with JSON, which is neither cached nor rendered. */
import { attachmentReferenceSchema, DomainError, ROLES, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { assertOwner } from '../requests/requestDocuments.js';
import { readChunks } from './attachmentStorage.js';

export const getAttachment = defineCallable({
  roles: ROLES,
  schema: attachmentReferenceSchema,
  async execute({ caller, data: { requestId, attachmentId } }, dependencies) {
    const snapshot = await dependencies.firestore.doc(`requests/${requestId}`).get();
    const request = { ...snapshot.data(), id: requestId };
    if (!STAFF_ROLES.includes(caller.role)) assertOwner(request, caller);
    // Only the server writes `attachments`. An unnumbered request's `attachmentIds` are unchecked.
    const attachment = request.attachments?.find(({ id }) => id === attachmentId);
    if (!attachment)
      throw new DomainError('not-found', `request ${requestId} has no attachment ${attachmentId}`);
    const { fileName, mimeType, byteCount } = attachment;
    const bytes = await readChunks(attachmentId, byteCount, dependencies);
    return { fileName, mimeType, base64: bytes.toString('base64') };
  },
});
