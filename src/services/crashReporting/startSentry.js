import { captureException, init } from '@sentry/react-native';

import { sanitizeEvent } from './sanitizeEvent';

/** Initializes Sentry, with its handlers for uncaught errors, and returns `captureError(error)`. */
export function startSentry(dsn) {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs carry console text, URLs and touch labels, and native crashes skip `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: sanitizeEvent,
  });
  return (error) => captureException(error);
}
