/** Transactional reads and writes of a request and of its staff-only document. */
import { DomainError, isFinalStatus } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

const getInternalPath = (requestId) => `requests/${requestId}/internal/staff`;

/** Returns `{ request, internal }`. A request does not exist for callers until it is numbered. */
export async function readRequest(transaction, requestId, { firestore }) {
  const [requestSnapshot, internalSnapshot] = await transaction.getAll(
    firestore.doc(`requests/${requestId}`),
    firestore.doc(getInternalPath(requestId)),
  );
  if (!requestSnapshot.get('number')) {
    throw new DomainError('not-found', `request ${requestId} does not exist or has no number`);
  }
  return {
    request: { ...requestSnapshot.data(), id: requestId },
    internal: { revision: 0, ...internalSnapshot.data(), requestId },
  };
}

/** Writes `changes` under the next revision and returns the updated request. */
export function updateRequest(transaction, request, changes, { firestore, getNow }) {
  const fields = {
    ...changes,
    revision: request.revision + 1,
    updatedAt: Timestamp.fromDate(getNow()),
  };
  transaction.update(firestore.doc(`requests/${request.id}`), fields);
  return { ...request, ...fields };
}

/** Replaces the fields in `changes` and returns the next internal revision. */
export function updateInternal(transaction, { requestId, revision }, changes, { firestore }) {
  const fields = { ...changes, revision: revision + 1 };
  transaction.set(firestore.doc(getInternalPath(requestId)), fields, {
    mergeFields: Object.keys(fields),
  });
  return fields.revision;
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
