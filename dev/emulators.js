/** Connects the Firebase clients to the emulators on the machine that serves the app. */
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

const { extra, hostUri } = Constants.expoConfig;
const host = Platform.OS === 'web' ? window.location.hostname : hostUri.split(':')[0];

export const functionsBaseUrl = `http://${host}:${extra.emulatorPorts.functions}/${extra.firebase.projectId}/us-central1`;

export function connectEmulators({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${host}:${extra.emulatorPorts.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, extra.emulatorPorts.firestore);
  connectFunctionsEmulator(functions, host, extra.emulatorPorts.functions);
}
