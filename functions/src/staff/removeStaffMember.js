import { isFinalStatus, REQUEST_STATUSES } from '@marmar/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

const OPEN_STATUSES = REQUEST_STATUSES.filter((status) => !isFinalStatus(status));

/**
 * Deletes the staff profile of `uid` and unassigns its open requests. It reads, so call it before
 * any write of `transaction`.
 */
export async function removeStaffMember(transaction, uid, { firestore, getNow }) {
  const { docs } = await transaction.get(
    firestore
      .collection('requests')
      .where('assigneeId', '==', uid)
      .where('status', 'in', OPEN_STATUSES)
      .select(),
  );
  const updatedAt = Timestamp.fromDate(getNow());
  for (const { ref } of docs)
    transaction.update(ref, { assigneeId: null, revision: FieldValue.increment(1), updatedAt });
  transaction.delete(firestore.doc(`staffProfiles/${uid}`));
}
