/** Crash reporter on a phone: Sentry starts before the first render. Without `dsn` it is inert. */
import { startSentry } from './startSentry';

export function createCrashReporter(dsn) {
  return { captureError: dsn ? startSentry(dsn) : () => {}, loadClient: async () => {} };
}
