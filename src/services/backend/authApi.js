/** Firebase Authentication. */
import { DomainError } from '@marmar/domain';
import { onIdTokenChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';

export function createAuthApi({ auth }) {
  return {
    watchUser: (listener) =>
      onIdTokenChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified }),
      ),
    /** Returns the role claim, refreshing the token when it differs from `expectedRole`. */
    async fetchRoleClaim(expectedRole) {
      const readClaim = async (shouldRefresh) =>
        (await auth.currentUser.getIdTokenResult(shouldRefresh)).claims.role ?? 'customer';
      const cachedRole = await readClaim(false);
      return cachedRole === expectedRole ? cachedRole : readClaim(true);
    },
    async signIn({ email, password }) {
      try {
        await signInWithEmailAndPassword(auth, email, password);
      } catch (error) {
        throw new DomainError(
          error.code === 'auth/network-request-failed' ? 'unreachable' : 'invalid-credential',
          error.message,
        );
      }
    },
    signOut: () => signOut(auth),
  };
}
