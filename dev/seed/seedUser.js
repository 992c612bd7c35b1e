import { omitUndefined, STAFF_ROLES } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

/** Creates an Auth user with its profile and, for a staff role, its claim and staff profile. */
export async function seedUser({ firestore, auth, getNow }, user) {
  const { uid, role, password, emailVerified = true, ...profileFields } = user;
  const { name, email } = profileFields;
  const isStaff = STAFF_ROLES.includes(role);
  await auth.createUser({ uid, email, password, emailVerified }).catch((error) => {
    if (error.code !== 'auth/uid-already-exists') throw error;
  });
  if (isStaff) {
    await auth.setCustomUserClaims(uid, { role });
    await firestore.doc(`staffProfiles/${uid}`).set({ name, email, role });
  }
  await firestore.doc(`users/${uid}`).set(
    omitUndefined({
      role: isStaff ? role : undefined,
      pushTokens: [],
      notifyEnabled: true,
      createdAt: Timestamp.fromDate(getNow()),
      ...profileFields,
    }),
  );
}
