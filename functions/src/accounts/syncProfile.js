/** Handler of the write trigger of `users/{uid}`. */
import { FieldValue } from 'firebase-admin/firestore';

/**
 * Removes each newly stored push token from every other user, and copies a staff member's new name
 * to `staffProfiles`. It acts on the current profile, since events may arrive late or twice.
 */
export async function syncProfile({ uid, before, after }, { firestore }) {
  const addedTokens = (after?.pushTokens ?? []).filter(
    (token) => !before?.pushTokens?.includes(token),
  );
  const isStaffRenamed = Boolean(before && after?.role) && after.name !== before.name;
  if (addedTokens.length === 0 && !isStaffRenamed) return;

  await firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, staffSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      firestore.doc(`staffProfiles/${uid}`),
    );
    if (!profileSnapshot.exists) return;
    const { name, pushTokens = [] } = profileSnapshot.data();
    const claimedTokens = addedTokens.filter((token) => pushTokens.includes(token));
    if (claimedTokens.length > 0) {
      const { docs } = await transaction.get(
        firestore.collection('users').where('pushTokens', 'array-contains-any', claimedTokens),
      );
      for (const { id, ref } of docs) {
        if (id !== uid)
          transaction.update(ref, { pushTokens: FieldValue.arrayRemove(...claimedTokens) });
      }
    }
    if (isStaffRenamed && staffSnapshot.exists) transaction.update(staffSnapshot.ref, { name });
  });
}
