/** Handler of the Auth delete trigger, so that deletion from the Firebase console works too. */
import { Timestamp } from 'firebase-admin/firestore';

import { deleteUnsentAttachments } from '../attachments/attachmentStorage.js';
import { awaitAll } from '../awaitAll.js';
import { removeStaffMember, unassignOpenRequests } from '../staff/removeStaffMember.js';
import { anonymizeRequest } from './anonymizeRequest.js';
import { readFormerContacts } from './formerContacts.js';

/**
 * A guest's request counts as the account's only by a verified email. Anyone can register another
 * person's name and phone, and deleting that account must not erase the other's requests.
 */
async function findRequests({ uid, email, emailVerified }, { firestore }) {
  const requests = firestore.collection('requests').select('number', 'guest', 'customerSnapshot');
  const queries = [requests.where('userId', '==', uid)];
  if (emailVerified) queries.push(requests.where('guest.email', '==', email.toLowerCase()));
  const results = await awaitAll(queries.map((query) => query.get()));
  return results.flatMap(({ docs }) => docs);
}

/** Removes the profile and notifications of `user` and anonymizes its requests. Idempotent. */
export async function eraseAccount(user, dependencies) {
  const { firestore, getNow } = dependencies;
  // Written first: from here on, neither the unexpired token nor a staff copy can add a request.
  await firestore.doc(`deletedUsers/${user.uid}`).set({ deletedAt: Timestamp.fromDate(getNow()) });

  const profileSnapshot = await firestore.doc(`users/${user.uid}`).get();
  const requestSnapshots = await findRequests(user, dependencies);
  const contacts = [
    { email: user.email },
    profileSnapshot.data(),
    ...(await readFormerContacts(user.uid, dependencies)),
    ...requestSnapshots.map(
      (snapshot) => snapshot.get('guest') ?? snapshot.get('customerSnapshot'),
    ),
  ];
  // The numbering trigger deletes a deleted account's unnumbered request.
  for (const snapshot of requestSnapshots) {
    if (snapshot.get('number')) await anonymizeRequest(snapshot.id, contacts, dependencies);
  }

  await unassignOpenRequests(user.uid, dependencies);
  await firestore.runTransaction((transaction) =>
    removeStaffMember(transaction, user.uid, dependencies),
  );
  await firestore.doc(`formerStaff/${user.uid}`).delete();
  await deleteUnsentAttachments(user.uid, dependencies);
  // Deleted last, because a redelivery after a failure needs its contact details.
  await firestore.recursiveDelete(profileSnapshot.ref);
}
