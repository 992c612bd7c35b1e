/** Removes a person from a request and its staff-only document. Lines, prices and history stay. */
import { Timestamp } from 'firebase-admin/firestore';

import { readRequest, updateInternal, updateRequest } from '../requests/requestDocuments.js';
import { createRedactor } from './createRedactor.js';

// In lines, offers and drafts, these hold text that the customer or staff typed.
const FREE_TEXT_KEYS = ['note', 'notes', 'label'];

function redactFields(value, redactText, key) {
  if (typeof value === 'string') return FREE_TEXT_KEYS.includes(key) ? redactText(value) : value;
  if (value === null || typeof value !== 'object' || value instanceof Timestamp) return value;
  if (Array.isArray(value)) return value.map((child) => redactFields(child, redactText));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([childKey, child]) => childKey !== 'comment' && child !== undefined)
      .map(([childKey, child]) => [childKey, redactFields(child, redactText, childKey)]),
  );
}

/** `contacts` lists every `{ name, phone, email }` that the person has used. */
export function anonymizeRequest(requestId, contacts, dependencies) {
  const redactText = createRedactor(contacts);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { request, internal } = await readRequest(transaction, requestId, dependencies);
    const { items, offer, offerHistory, offerResponse } = request;
    const requestChanges = {
      ...redactFields({ items, offer, offerHistory, offerResponse }, redactText),
      userId: null,
      guest: null,
      customerSnapshot: null,
      phoneKey: undefined,
      projectName: undefined,
      notes: undefined,
    };
    updateRequest(transaction, request, requestChanges, dependencies);
    // The new revision also refuses a note or a draft that staff had open before the erasure.
    const internalChanges = {
      ...redactFields({ offerDraft: internal.offerDraft }, redactText),
      internalNote: undefined,
    };
    updateInternal(transaction, internal, internalChanges, dependencies);
  });
}
