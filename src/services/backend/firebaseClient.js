/** One Firebase app for Auth, Firestore and Functions, so that all three see the signed-in user. */
import { DomainError } from '@marmar/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { authPersistence } from './authPersistence';

const CALLABLE_TIMEOUT_MS = 30_000;
// The Functions client reports a failed fetch as `internal`.
const NETWORK_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

export function createFirebaseClient({ firebaseOptions, configureFirebase }) {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: authPersistence });
  auth.languageCode = 'ar';
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  configureFirebase?.({ auth, firestore, functions });

  /** Calls a callable. A failure is a DomainError whose `code` is the server's `details.code`. */
  async function callFunction(name, data, { timeoutMs = CALLABLE_TIMEOUT_MS } = {}) {
    try {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
    } catch (error) {
      const fallbackCode = NETWORK_ERROR_CODES.includes(error.code) ? 'unreachable' : 'unknown';
      throw new DomainError(
        error.details?.code ?? fallbackCode,
        `${name} failed: ${error.message}`,
        error.details,
      );
    }
  }

  return { auth, firestore, callFunction };
}
