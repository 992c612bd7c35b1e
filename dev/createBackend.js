/** The back end's chunk in the dev entry: the app's Firebase clients, connected to the emulators. */
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend as createFirebaseBackend } from '../src/services/backend/createBackend';
import { emulatorHost, emulatorPorts } from './emulators';

function connectEmulators({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${emulatorHost}:${emulatorPorts.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, emulatorHost, emulatorPorts.firestore);
  connectFunctionsEmulator(functions, emulatorHost, emulatorPorts.functions);
}

export const createBackend = (options) =>
  createFirebaseBackend({ ...options, configureFirebase: connectEmulators });
