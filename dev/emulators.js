/** The addresses of the emulators, which run on the machine that serves the app. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri } = Constants.expoConfig;

export const { emulatorPorts } = extra;
export const emulatorHost =
  Platform.OS === 'web' ? window.location.hostname : hostUri.split(':')[0];

export const functionsBaseUrl = `http://${emulatorHost}:${emulatorPorts.functions}/${extra.firebase.projectId}/us-central1`;
