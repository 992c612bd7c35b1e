import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '../emulatorSettings.js';
import { retryClosedTransactions } from '../functions/retryClosedTransactions.js';

/** Returns the `dependencies` of a function handler, bound to the emulators, plus `close()`. */
export function connectToEmulators(projectId = EMULATOR_PROJECT_ID) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = getEmulatorAddress('firestore');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = getEmulatorAddress('auth');
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = retryClosedTransactions(getFirestore(app));
  return {
    projectId,
    firestore,
    auth: getAuth(app),
    getNow: () => new Date(),
    sendPush: async () => ({ rejectedTokens: [] }),
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
