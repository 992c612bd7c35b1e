/** Firebase Authentication. Every expected failure is a DomainError. */
import { DomainError } from '@marmar/domain/errors';
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

const ERROR_CODES = {
  // Production reports the first; the emulator and older projects report the other two.
  'auth/invalid-credential': 'invalid-credential',
  'auth/user-not-found': 'invalid-credential',
  'auth/wrong-password': 'invalid-credential',
  'auth/email-already-in-use': 'email-in-use',
  'auth/internal-error': 'server-error',
  'auth/invalid-email': 'email-invalid',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'password-weak',
  'auth/weak-password': 'password-weak',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'unauthenticated',
};

const REAUTHENTICATION_ERROR_CODES = {
  'invalid-credential': 'password-incorrect',
  unreachable: 'account-not-deleted',
};

const DELETION_ERROR_CODES = {
  ...ERROR_CODES,
  'auth/network-request-failed': 'deletion-unconfirmed',
};

function convertError(error, errorCodes) {
  const code = errorCodes[error.code];
  return code ? new DomainError(code, error.message) : error;
}

function awaitAuthCall(promise) {
  return runWithTimeout(promise.catch((error) => Promise.reject(convertError(error, ERROR_CODES))));
}

const convertUser = (user) =>
  user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified };

export function createAuthApi({ auth }) {
  // By uid, the `onDeleted` of a deletion that was sent and is not yet confirmed.
  const deletionCallbacks = new Map();

  function confirmDeletion({ uid }) {
    deletionCallbacks.get(uid)?.();
    deletionCallbacks.delete(uid);
  }

  const reloadUser = (user) =>
    awaitAuthCall(reload(user)).catch((error) => {
      if (error.code === 'unauthenticated') confirmDeletion(user);
      throw error;
    });

  return {
    watchUser: (listener) => onIdTokenChanged(auth, (user) => listener(convertUser(user))),
    /** Returns the role claim, refreshing the token when it differs from `expectedRole`. */
    async fetchRoleClaim(expectedRole) {
      const readClaim = async (shouldRefresh) =>
        (await awaitAuthCall(auth.currentUser.getIdTokenResult(shouldRefresh))).claims.role ??
        'customer';
      const cachedRole = await readClaim(false);
      return cachedRole === expectedRole ? cachedRole : readClaim(true);
    },
    /** Rereads `emailVerified`. It signs out an account that was deleted or disabled elsewhere. */
    refreshUser: () => reloadUser(auth.currentUser),
    async registerUser({ email, password }) {
      const { user } = await awaitAuthCall(createUserWithEmailAndPassword(auth, email, password));
      // A failure must not fail the registration, and the Profile screen offers a resend.
      sendEmailVerification(user).catch(() => {});
      return convertUser(user);
    },
    async signIn({ email, password }) {
      await awaitAuthCall(signInWithEmailAndPassword(auth, email, password));
    },
    signOut: () => signOut(auth),
    /** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
    sendPasswordReset: (email) =>
      awaitAuthCall(sendPasswordResetEmail(auth, email)).catch((error) => {
        if (error.code !== 'invalid-credential') throw error;
      }),
    sendVerificationEmail: () => awaitAuthCall(sendEmailVerification(auth.currentUser)),
    /**
     * Reauthenticates, then deletes the Auth user. The `eraseAccount` trigger removes the data.
     * `onDeleted` is called once, when the reply or a refresh shows that the account is gone. That
     * can precede a slow reply, or follow the rejection `deletion-unconfirmed`.
     */
    async deleteAccount(password, onDeleted) {
      const user = auth.currentUser;
      const credential = EmailAuthProvider.credential(user.email, password);
      await awaitAuthCall(reauthenticateWithCredential(user, credential)).catch((error) => {
        throw convertError(error, REAUTHENTICATION_ERROR_CODES);
      });
      deletionCallbacks.set(user.uid, onDeleted);
      try {
        // Only the SDK's own timeout applies, since none can cancel the deletion.
        await deleteUser(user);
        confirmDeletion(user);
      } catch (error) {
        await reloadUser(user).catch(() => {});
        if (deletionCallbacks.has(user.uid)) throw convertError(error, DELETION_ERROR_CODES);
      }
    },
  };
}
