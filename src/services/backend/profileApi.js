/** The signed-in user's own `users/{uid}` document. */
import { omitUndefined } from '@marmar/domain';
import {
  arrayUnion,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { runWithTimeout } from '../../utils/runWithTimeout';
import { watchDocument } from './documents';

// The limit in firestore.rules.
const MAX_PUSH_TOKENS = 20;

export function createProfileApi({ firestore, callFunction }) {
  const getReference = (uid) => doc(firestore, 'users', uid);
  const updateProfile = (uid, changes) => runWithTimeout(updateDoc(getReference(uid), changes));

  return {
    watchProfile: (uid, onData, onError) => watchDocument(getReference(uid), onData, onError),
    updateProfile,
    /** `details` is the output of `profileSchema`. Merging keeps a role granted in the meantime. */
    createProfile({ uid, email }, details) {
      const defaults = { email, pushTokens: [], notifyEnabled: true, createdAt: serverTimestamp() };
      return runWithTimeout(
        setDoc(getReference(uid), { ...defaults, ...omitUndefined(details) }, { merge: true }),
      );
    },
    /** Writes the output of `profileSchema`, removing an optional field that it lacks. */
    updateDetails: (uid, { company = deleteField(), city = deleteField(), ...details }) =>
      updateProfile(uid, { ...details, company, city }),
    /** Adds `token` to `profile`, in place of the oldest one when the list is full. */
    addPushToken: ({ id, pushTokens = [] }, token) =>
      updateProfile(id, {
        pushTokens:
          pushTokens.length < MAX_PUSH_TOKENS ? arrayUnion(token) : [...pushTokens.slice(1), token],
      }),
    /** Removes `token` from the profile of `userId`. It needs no session. */
    releasePushToken: ({ userId, token }) => callFunction('releasePushToken', { userId, token }),
  };
}
