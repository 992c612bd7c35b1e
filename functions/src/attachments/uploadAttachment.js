/** Stores a file for a request that is not sent yet or, for staff, adds it to a numbered one. */
import {
  DomainError,
  getRequestContact,
  MAX_ATTACHMENT_COUNT,
  ROLES,
  STAFF_ROLES,
  uploadAttachmentSchema,
} from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { assertNotFinal, readRequest, updateRequest } from '../requests/requestDocuments.js';
import { bindAttachments, resolveAttachments } from './bindAttachments.js';
import { deriveAttachmentId, storeAttachment } from './storeAttachment.js';

/** Returns the request if it can take the attachment, or null if it already has it. */
async function readTargetRequest(transaction, { caller, requestId, attachmentId }, dependencies) {
  if (!STAFF_ROLES.includes(caller.role))
    throw new DomainError('permission-denied', `role ${caller.role} cannot pass requestId`);
  const { request } = await readRequest(transaction, requestId, dependencies);
  if (request.attachmentIds?.includes(attachmentId)) return null;
  assertNotFinal(request);
  if (!getRequestContact(request))
    throw new DomainError('permission-denied', `request ${requestId} is anonymized`);
  if (request.attachmentIds?.length >= MAX_ATTACHMENT_COUNT) {
    throw new DomainError(
      'attachment-count',
      `request ${requestId} already has ${MAX_ATTACHMENT_COUNT} attachments`,
    );
  }
  return request;
}

async function attachToRequest(transaction, target, dependencies) {
  const request = await readTargetRequest(transaction, target, dependencies);
  if (!request) return;
  const attachmentIds = [target.attachmentId];
  const [attachment] = await resolveAttachments(
    transaction,
    { attachmentIds, senderId: target.caller.uid },
    dependencies,
  );
  const changes = {
    attachmentIds: [...(request.attachmentIds ?? []), attachment.id],
    attachments: [...(request.attachments ?? []), { ...attachment, isAddedByStaff: true }],
  };
  updateRequest(transaction, request, changes, dependencies);
  bindAttachments(transaction, { id: request.id, attachmentIds }, dependencies);
}

export const uploadAttachment = defineCallable({
  roles: ['guest', ...ROLES],
  schema: uploadAttachmentSchema,
  async execute({ caller, data: { uploadId, fileName, base64, requestId } }, dependencies) {
    const bytes = Buffer.from(base64, 'base64');
    const attachmentId = deriveAttachmentId(uploadId, bytes);
    const runOnRequest = (operation) =>
      dependencies.firestore.runTransaction((transaction) =>
        operation(transaction, { caller, requestId, attachmentId }, dependencies),
      );

    // Checked first too, so that a refused file is not stored.
    if (requestId) await runOnRequest(readTargetRequest);
    await storeAttachment(attachmentId, { caller, fileName, bytes }, dependencies);
    if (requestId) await runOnRequest(attachToRequest);
    return { attachmentId };
  },
});
