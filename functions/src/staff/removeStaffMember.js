import { isFinalStatus, REQUEST_STATUSES } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { applyAssignment } from '../requests/assignRequest.js';
import { readRequest, REQUESTS_PER_TRANSACTION } from '../requests/requestDocuments.js';

const OPEN_STATUSES = REQUEST_STATUSES.filter((status) => !isFinalStatus(status));

/** Returns true if `uid` may have further open requests. */
async function unassignBatch(transaction, uid, dependencies) {
  const { docs } = await transaction.get(
    dependencies.firestore
      .collection('requests')
      .where('assigneeId', '==', uid)
      .where('status', 'in', OPEN_STATUSES)
      .limit(REQUESTS_PER_TRANSACTION)
      .select(),
  );
  const results = await awaitAll(docs.map(({ id }) => readRequest(transaction, id, dependencies)));
  for (const documents of results) applyAssignment(transaction, documents, null, dependencies);
  return docs.length === REQUESTS_PER_TRANSACTION;
}

/** Call it before `removeStaffMember`, whose transaction has room for one batch. */
export async function unassignOpenRequests(uid, dependencies) {
  const hasMore = await dependencies.firestore.runTransaction((transaction) =>
    unassignBatch(transaction, uid, dependencies),
  );
  if (hasMore) await unassignOpenRequests(uid, dependencies);
}

/**
 * Deletes the staff profile of `uid`, and unassigns what it received since `unassignOpenRequests`.
 * It reads, so call it before any write of `transaction`.
 */
export async function removeStaffMember(transaction, uid, dependencies) {
  await unassignBatch(transaction, uid, dependencies);
  transaction.delete(dependencies.firestore.doc(`staffProfiles/${uid}`));
}
