/** Auth records whether an account has been used, so an invitation needs no stored state. */
import { emptyArgumentsSchema } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { defineCallable } from '../callable.js';

/** Returns "active", "invited" before the first sign-in, or "blocked" once disabled or deleted. */
export async function fetchMemberState(uid, { auth, firestore }) {
  const [user] = (await auth.getUsers([{ uid }])).users;
  if (!user || user.disabled) return 'blocked';
  // Set whenever an ID token is issued, and not by the account's creation or a password reset.
  if (user.metadata.lastRefreshTime) return 'active';
  // An imported account lacks that time, and only its owner can have given the profile a phone.
  return (await firestore.doc(`users/${uid}`).get()).get('phone') ? 'active' : 'invited';
}

/** Returns `{ userIds }`, the members who have never signed in. */
export const listPendingInvitations = defineCallable({
  roles: ['admin'],
  schema: emptyArgumentsSchema,
  async execute(call, dependencies) {
    const { docs } = await dependencies.firestore.collection('staffProfiles').select().get();
    const memberIds = docs.map(({ id }) => id);
    const states = await awaitAll(memberIds.map((id) => fetchMemberState(id, dependencies)));
    return { userIds: memberIds.filter((id, index) => states[index] === 'invited') };
  },
});
