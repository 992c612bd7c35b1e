/** The signed-in user's own `users/{uid}` document. */
import { DomainError } from '@marmar/domain/errors';
import { omitUndefined } from '@marmar/domain/objects';
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import {
  arrayUnion,
  deleteField,
  doc,
  runTransaction,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';

import { watchDocument } from './documents';

// The limit in firestore.rules.
const MAX_PUSH_TOKENS = 20;
const MAX_SAVE_ATTEMPTS = 3;
const CONNECTION_ERROR_CODES = ['unreachable', 'unavailable', 'deadline-exceeded'];

/**
 * Merges `changes` in a transaction, because Firestore queues a plain write and sends it after the
 * user has seen it fail. The read proves the connection: if it fails, nothing was sent.
 */
async function saveDocument(reference, changes) {
  let isCommitSent = false;
  async function writeChanges(transaction) {
    await runWithTimeout(transaction.get(reference));
    transaction.set(reference, changes, { merge: true });
    isCommitSent = true;
  }
  try {
    await runTransaction(reference.firestore, writeChanges, { maxAttempts: MAX_SAVE_ATTEMPTS });
  } catch (error) {
    if (!CONNECTION_ERROR_CODES.includes(error.code)) throw error;
    throw new DomainError(
      isCommitSent ? 'profile-save-unconfirmed' : 'profile-not-saved',
      error.message,
    );
  }
}

export function createProfileApi({ firestore, callFunction }) {
  const getReference = (uid) => doc(firestore, 'users', uid);
  const updateProfile = (uid, changes) => runWithTimeout(updateDoc(getReference(uid), changes));
  const saveProfile = (uid, changes) => saveDocument(getReference(uid), changes);

  return {
    watchProfile: (uid, onData, onError) => watchDocument(getReference(uid), onData, onError),
    /** For a background write, which stays queued after a timeout. */
    updateProfile,
    /** For a write whose outcome the user is shown. It is never queued. */
    saveProfile,
    /** `details` is the output of `profileSchema`. Merging keeps a role granted in the meantime. */
    createProfile({ uid, email }, details) {
      const defaults = { email, pushTokens: [], notifyEnabled: true, createdAt: serverTimestamp() };
      return saveProfile(uid, { ...defaults, ...omitUndefined(details) });
    },
    /** Writes the output of `profileSchema`, removing an optional field that it lacks. */
    updateDetails: (uid, { company = deleteField(), city = deleteField(), ...details }) =>
      saveProfile(uid, { ...details, company, city }),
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
