import { isFinalStatus, REQUEST_STATUSES } from '@marmar/domain';

import { applyAssignment } from '../requests/assignRequest.js';
import { readRequest } from '../requests/requestDocuments.js';

const OPEN_STATUSES = REQUEST_STATUSES.filter((status) => !isFinalStatus(status));

/**
 * Deletes the staff profile of `uid` and unassigns its open requests. It reads, so call it before
 * any write of `transaction`.
 */
export async function removeStaffMember(transaction, uid, dependencies) {
  const { firestore } = dependencies;
  const { docs } = await transaction.get(
    firestore
      .collection('requests')
      .where('assigneeId', '==', uid)
      .where('status', 'in', OPEN_STATUSES)
      .select(),
  );
  const results = await Promise.all(
    docs.map(({ id }) => readRequest(transaction, id, dependencies)),
  );
  for (const documents of results) applyAssignment(transaction, documents, null, dependencies);
  transaction.delete(firestore.doc(`staffProfiles/${uid}`));
}
