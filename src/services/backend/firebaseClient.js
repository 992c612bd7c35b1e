/** One Firebase app for Auth, Firestore and Functions, so that all three see the signed-in user. */
import { DomainError } from '@marmar/domain/errors';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';

import { authPersistence } from './authPersistence';

const CALLABLE_TIMEOUT_MS = 30_000;
// The client's code is `internal` for both a failed fetch and a server crash. Only its message
// differs: it ends in the HTTP status, which is 0 for a failed fetch and absent for a timeout.
const HTTP_ERROR_STATUS_PATTERN = /\[[45]\d\d\]$/;

function getCallErrorCode({ code, details, message }) {
  if (details?.code) return details.code;
  if (code === 'functions/unauthenticated') return 'unauthenticated';
  return HTTP_ERROR_STATUS_PATTERN.test(message) ? 'server-error' : 'unreachable';
}

export function createFirebaseClient({ firebaseOptions, functionsBaseUrl, configureFirebase }) {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: authPersistence });
  auth.languageCode = 'ar';
  const firestore = getFirestore(app);
  const functions = getFunctions(app, functionsBaseUrl);
  configureFirebase?.({ auth, firestore, functions });

  /** Calls a callable. A refusal is a DomainError whose `code` is the server's `details.code`. */
  async function callFunction(name, data, { timeoutMs = CALLABLE_TIMEOUT_MS } = {}) {
    try {
      return (await httpsCallable(functions, name, { timeout: timeoutMs })(data)).data;
    } catch (error) {
      if (!(error instanceof FunctionsError)) throw error;
      throw new DomainError(
        getCallErrorCode(error),
        `${name} failed: ${error.message}`,
        error.details,
      );
    }
  }

  return { auth, firestore, callFunction };
}
