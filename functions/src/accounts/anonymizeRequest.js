/** Erases the sender of a request, guest or account. `domain/requests/anonymization.js` lists what stays. */
import { createAnonymousInternal, createAnonymousRequest, getRequestContact } from '@marmar/domain';

import { deleteAttachments } from '../attachments/attachmentStorage.js';
import { eraseProjectName } from '../notifications/requestNotifications.js';
import { readRequest, updateInternal, updateRequest } from '../requests/requestDocuments.js';
import { createRedactor } from './createRedactor.js';

async function anonymizeDocuments(transaction, requestId, otherContacts, dependencies) {
  const { request, internal } = await readRequest(transaction, requestId, dependencies);
  await deleteAttachments(request.attachmentIds, dependencies);
  const redactText = createRedactor([getRequestContact(request), ...otherContacts]);
  const anonymousRequest = createAnonymousRequest(request, redactText);
  updateRequest(transaction, anonymousRequest, { staffMarks: request.staffMarks }, dependencies);
  // Staff's devices discard an unsaved note or draft that is based on an earlier revision.
  const changes = { erasedRevision: internal.revision + 1 };
  updateInternal(transaction, createAnonymousInternal(internal, redactText), changes, dependencies);
}

/** `otherContacts` are further `{ name, company, phone, email }` that the sender has used. */
export async function anonymizeRequest(requestId, otherContacts, dependencies) {
  // First, because a redelivered account erasure cannot find a request that has no sender.
  await eraseProjectName(requestId, dependencies);
  await dependencies.firestore.runTransaction((transaction) =>
    anonymizeDocuments(transaction, requestId, otherContacts, dependencies),
  );
  // Again, for a notification that was stored in the meantime.
  await eraseProjectName(requestId, dependencies);
}
