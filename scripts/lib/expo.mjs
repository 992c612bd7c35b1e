import { startPackageBinary } from './processes.mjs';

// Stops Expo's account and version requests, its telemetry and its DevTools download.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startExpo(args, { env, ...options } = {}) {
  return startPackageBinary('expo', args, { ...options, env: { ...EXPO_ENVIRONMENT, ...env } });
}
