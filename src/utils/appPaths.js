/** In-app paths built from values that arrive in a link or a push. */
const APP_PATH_PATTERN = /^\/(?!\/)[\w/-]*(?:\?[\w%=&+.-]*)?$/;
const CUSTOMER_REQUEST_PATH = '/request/';
const STAFF_REQUEST_PATH = '/admin/requests/';
const INBOX_PATH = '/admin';

/** Returns `returnTo` when it is a path inside the app other than a sign-in screen, else undefined. */
export function parseReturnPath(returnTo) {
  const isAllowed =
    typeof returnTo === 'string' &&
    APP_PATH_PATTERN.test(returnTo) &&
    !/\/(sign-in|register|reset-password)\b/.test(returnTo);
  return isAllowed ? returnTo : undefined;
}

/** The screen that a notification opens: a request, the inbox or the set-up checklist. */
export function getNotificationPath({ type, requestId }) {
  if (type === 'test') return '/admin/setup';
  if (type === 'request_burst') return INBOX_PATH;
  const basePath = type === 'status_changed' ? CUSTOMER_REQUEST_PATH : STAFF_REQUEST_PATH;
  return `${basePath}${encodeURIComponent(requestId)}`;
}

export function isNotificationPath(pathname) {
  if (pathname === INBOX_PATH) return true;
  return pathname.startsWith(CUSTOMER_REQUEST_PATH) || pathname.startsWith(STAFF_REQUEST_PATH);
}

export function createWebUrl(webBaseUrl, path) {
  return `${webBaseUrl.replace(/\/+$/, '')}${path}`;
}
