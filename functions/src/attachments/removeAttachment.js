/** Removes a file that staff added to a request by mistake. What the customer sent stays. */
import { attachmentReferenceSchema, DomainError, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { readRequest, updateRequest } from '../requests/requestDocuments.js';
import { deleteAttachments } from './attachmentStorage.js';

async function removeFromRequest(transaction, { requestId, attachmentId }, dependencies) {
  const { request } = await readRequest(transaction, requestId, dependencies);
  const attachment = request.attachments?.find(({ id }) => id === attachmentId);
  if (!attachment) return null;
  if (!attachment.isAddedByStaff)
    throw new DomainError('permission-denied', `attachment ${attachmentId} came with the request`);

  // A copy of a request lists the same files.
  const { size: requestCount } = await transaction.get(
    dependencies.firestore
      .collection('requests')
      .where('attachmentIds', 'array-contains', attachmentId)
      .select(),
  );
  if (requestCount === 1) await deleteAttachments([attachmentId], dependencies);
  const attachments = request.attachments.filter((other) => other !== attachment);
  const changes = { attachments, attachmentIds: attachments.map(({ id }) => id) };
  updateRequest(transaction, request, changes, dependencies);
  return null;
}

export const removeAttachment = defineCallable({
  roles: STAFF_ROLES,
  schema: attachmentReferenceSchema,
  execute: ({ data }, dependencies) =>
    dependencies.firestore.runTransaction((transaction) =>
      removeFromRequest(transaction, data, dependencies),
    ),
});
