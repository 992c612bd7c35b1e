/** Handler of the write trigger of `users/{uid}`. */
import { FieldValue } from 'firebase-admin/firestore';

import { syncRequestContacts } from './syncRequestContacts.js';

/** Removes each newly stored push token from every other user. */
async function claimPushTokens({ uid, before, after }, { firestore }) {
  const addedTokens = (after?.pushTokens ?? []).filter(
    (token) => !before?.pushTokens?.includes(token),
  );
  if (addedTokens.length === 0) return;

  await firestore.runTransaction(async (transaction) => {
    const pushTokens = (await transaction.get(firestore.doc(`users/${uid}`))).get('pushTokens');
    const claimedTokens = addedTokens.filter((token) => pushTokens?.includes(token));
    if (claimedTokens.length === 0) return;
    const { docs } = await transaction.get(
      firestore.collection('users').where('pushTokens', 'array-contains-any', claimedTokens),
    );
    for (const { id, ref } of docs) {
      if (id !== uid)
        transaction.update(ref, { pushTokens: FieldValue.arrayRemove(...claimedTokens) });
    }
  });
}

async function syncStaffName({ uid, before, after }, { firestore }) {
  if (!before || !after?.role || after.name === before.name) return;

  await firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, staffSnapshot] = await transaction.getAll(
      firestore.doc(`users/${uid}`),
      firestore.doc(`staffProfiles/${uid}`),
    );
    if (profileSnapshot.exists && staffSnapshot.exists)
      transaction.update(staffSnapshot.ref, { name: profileSnapshot.get('name') });
  });
}

/** Each step copies from the current profile, since an event may arrive late or twice. */
export async function syncProfile(event, dependencies) {
  await claimPushTokens(event, dependencies);
  await syncStaffName(event, dependencies);
  await syncRequestContacts(event, dependencies);
}
