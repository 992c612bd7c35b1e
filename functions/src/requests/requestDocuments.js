/** Transactional reads and writes of a request and of its staff-only documents. */
import {
  DomainError,
  isFinalStatus,
  migrateInternal,
  migrateRequest,
  migrateSaleOutcome,
  omitUndefined,
  REQUEST_FORMAT_VERSION,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { deriveEntryFields, writeEntryFields } from '../inbox/inboxEntries.js';

/** A commit may apply 500 increments to a day's counters, and one request needs up to 50. */
export const REQUESTS_PER_TRANSACTION = 10;

export const getInternalPath = (requestId) => `requests/${requestId}/internal/staff`;

/**
 * Returns `{ request, internal }` in the current format. An unnumbered request does not exist.
 * `request.staffMarks` carries what the inbox entry needs of `internal`, and is never stored.
 */
export async function readRequest(transaction, requestId, { firestore }) {
  const [requestSnapshot, internalSnapshot] = await transaction.getAll(
    firestore.doc(`requests/${requestId}`),
    firestore.doc(getInternalPath(requestId)),
  );
  if (!requestSnapshot.get('number')) {
    throw new DomainError('not-found', `request ${requestId} does not exist or has no number`);
  }
  const request = migrateRequest({ ...requestSnapshot.data(), id: requestId });
  const { isSpam, followUp } = internalSnapshot.data() ?? {};
  return migrateSaleOutcome({
    request: { ...request, staffMarks: { isSpam, followUp } },
    internal: migrateInternal({ revision: 0, ...internalSnapshot.data(), requestId }),
  });
}

/** Replaces the whole document, so that it never mixes two formats. An undefined field is removed. */
function writeDocument(transaction, reference, fields) {
  transaction.set(reference, omitUndefined({ ...fields, formatVersion: REQUEST_FORMAT_VERSION }));
}

/** Every write of a numbered request goes through here, so that its inbox entry follows it. */
export function writeRequest(transaction, request, { firestore }, entryFields) {
  const { id, staffMarks, ...fields } = request;
  writeDocument(transaction, firestore.doc(`requests/${id}`), fields);
  const entry = { ...deriveEntryFields(request), ...entryFields };
  writeEntryFields(transaction, request, entry, { firestore });
}

export function writeInternal(transaction, { requestId, ...fields }, { firestore }) {
  writeDocument(transaction, firestore.doc(getInternalPath(requestId)), fields);
}

/** Writes `changes` under the next revision and returns the updated request. */
export function updateRequest(transaction, request, changes, dependencies) {
  const updatedAt = Timestamp.fromDate(dependencies.getNow());
  const updatedRequest = { ...request, ...changes, revision: request.revision + 1, updatedAt };
  writeRequest(transaction, updatedRequest, dependencies);
  return updatedRequest;
}

/** Writes `changes` under the next internal revision, which it returns. */
export function updateInternal(transaction, internal, changes, dependencies) {
  const revision = internal.revision + 1;
  writeInternal(transaction, { ...internal, ...changes, revision }, dependencies);
  return revision;
}

export function assertOwner(request, caller) {
  if (request.userId !== caller.uid) {
    throw new DomainError(
      'permission-denied',
      `user ${caller.uid} does not own request ${request.id}`,
    );
  }
}

export function assertNotFinal({ id, status }) {
  if (isFinalStatus(status)) {
    throw new DomainError('request-final', `request ${id} has the final status ${status}`);
  }
}
