/** Erases the sender of a request, guest or account. `domain/anonymization.js` lists what stays. */
import { createAnonymousInternal, createAnonymousRequest, getRequestContact } from '@marmar/domain';

import { readRequest, updateInternal, updateRequest } from '../requests/requestDocuments.js';
import { createRedactor } from './createRedactor.js';

/** `otherContacts` are further `{ name, company, phone, email }` that the sender has used. */
export function anonymizeRequest(requestId, otherContacts, dependencies) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { request, internal } = await readRequest(transaction, requestId, dependencies);
    const redactText = createRedactor([getRequestContact(request), ...otherContacts]);
    updateRequest(transaction, createAnonymousRequest(request, redactText), {}, dependencies);
    // The new revision also refuses a note or a draft that staff had open before the erasure.
    updateInternal(transaction, createAnonymousInternal(internal, redactText), {}, dependencies);
  });
}
