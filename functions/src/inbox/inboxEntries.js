/** `inboxEntries/{id}` is the staff-only row, search keys and follow-up of one request. */
import { getInboxEntryId, listRequestSearchKeys, summarizeRequest } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { deriveFollowUp } from './deriveFollowUp.js';

export const getEntryReference = ({ sequenceNumber }, { firestore }) =>
  firestore.doc(`inboxEntries/${getInboxEntryId(sequenceNumber)}`);

/** Replaces each of `fields` whole, and keeps the entry's other fields. */
export function writeEntryFields(transaction, request, fields, dependencies) {
  transaction.set(getEntryReference(request, dependencies), fields, {
    mergeFields: Object.keys(fields),
  });
}

/** Everything in an entry that follows from `request` and its `staffMarks`. */
export function deriveEntryFields(request) {
  const { isSpam = false, followUp } = request.staffMarks ?? {};
  return {
    ...summarizeRequest(request),
    ...deriveFollowUp(request, followUp),
    searchKeys: Object.fromEntries(listRequestSearchKeys(request).map((key) => [key, true])),
    isSpam,
    isUnhandled: request.status === 'submitted' && !request.assigneeId && !request.userId,
    changedAt: FieldValue.serverTimestamp(),
  };
}
