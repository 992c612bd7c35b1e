/** Grants, changes or removes a staff role. `setUserRole` and the first-admin script both use it. */
import { randomBytes } from 'node:crypto';

import { DomainError, MAX_NAME_LENGTH, omitUndefined, STAFF_ROLES } from '@marmar/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';
import { deleteStaffNotifications } from '../notifications/deleteStaffNotifications.js';
import { fetchMemberState } from './invitations.js';
import { removeStaffMember, unassignOpenRequests } from './removeStaffMember.js';

async function findUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}

/** Nobody knows the password, so only the mailbox's owner can sign in, which verifies the email. */
function createInvitedUser(auth, email) {
  return auth.createUser({
    email,
    emailVerified: true,
    password: randomBytes(32).toString('base64'),
  });
}

/**
 * Marks an admin as leaving before the claim changes, which no transaction can cover. Of two admins
 * who demote each other, the second therefore sees the first's mark and is refused.
 */
function reserveDemotion(uid, dependencies) {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      firestore.collection('staffProfiles').where('role', '==', 'admin'),
    );
    const target = docs.find(({ id }) => id === uid);
    if (!target) return;
    const otherAdmins = docs.filter((admin) => admin !== target && !admin.get('isDemotionPending'));
    const states = await awaitAll(otherAdmins.map(({ id }) => fetchMemberState(id, dependencies)));
    if (!states.includes('active')) {
      throw new DomainError('last-admin', `user ${uid} is the last active admin`);
    }
    transaction.update(target.ref, { isDemotionPending: true });
  });
}

function writeClaim(auth, { uid, customClaims }, role) {
  const roleClaim = STAFF_ROLES.includes(role) ? role : undefined;
  return auth.setCustomUserClaims(uid, omitUndefined({ ...customClaims, role: roleClaim }));
}

function writeProfiles({ uid, email, role, name }, dependencies) {
  const { firestore, getNow } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(firestore.doc(`users/${uid}`));
    if (!STAFF_ROLES.includes(role)) {
      await removeStaffMember(transaction, uid, dependencies);
      // The report still names the member beside their closed requests.
      if (profileSnapshot.get('role'))
        transaction.set(firestore.doc(`formerStaff/${uid}`), { name: profileSnapshot.get('name') });
      if (profileSnapshot.exists)
        transaction.update(profileSnapshot.ref, { role: FieldValue.delete() });
      return;
    }
    const profile = profileSnapshot.data() ?? {
      name: name ?? email.slice(0, MAX_NAME_LENGTH),
      email,
      pushTokens: [],
      notifyEnabled: true,
      createdAt: Timestamp.fromDate(getNow()),
    };
    transaction.set(profileSnapshot.ref, { ...profile, role });
    transaction.set(firestore.doc(`staffProfiles/${uid}`), { name: profile.name, email, role });
  });
}

/** `name` is used only for an account that has no profile. Returns `{ uid, isNewAccount }`. */
export async function assignRole({ email, role, name }, dependencies) {
  const { auth, firestore } = dependencies;
  const existingUser = await findUser(auth, email);
  const isGrant = STAFF_ROLES.includes(role);
  if (!existingUser && !isGrant) throw new DomainError('not-found', 'email matches no account');
  if (existingUser && isGrant && !existingUser.emailVerified) {
    throw new DomainError('email-unverified', `user ${existingUser.uid} has an unverified email`);
  }
  const user = existingUser ?? (await createInvitedUser(auth, email));
  const { uid } = user;

  if (role !== 'admin') await reserveDemotion(uid, dependencies);
  // The app refreshes its token when the profile changes, so the claim is written first.
  await writeClaim(auth, user, role);
  try {
    if (!isGrant) await unassignOpenRequests(uid, dependencies);
    await writeProfiles({ uid, email, role, name }, dependencies);
    if (!isGrant) await deleteStaffNotifications(uid, dependencies);
  } finally {
    // After a failed or concurrent change the profile decides: a mismatch would deny all access.
    await writeClaim(auth, user, (await firestore.doc(`users/${uid}`).get()).get('role'));
  }
  return { uid, isNewAccount: !existingUser };
}
