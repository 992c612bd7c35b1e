/** In-app paths built from values that arrive in a link or a push. */
const APP_PATH_PATTERN = /^\/(?!\/)[\w/-]*(?:\?[\w%=&+.-]*)?$/;

/** Returns `returnTo` when it is a path inside the app other than a sign-in screen, else undefined. */
export function parseReturnPath(returnTo) {
  const isAllowed =
    typeof returnTo === 'string' &&
    APP_PATH_PATTERN.test(returnTo) &&
    !/\/(sign-in|register|reset-password)\b/.test(returnTo);
  return isAllowed ? returnTo : undefined;
}

/** The screen that a notification opens: the customer's view of the request, or the staff's. */
export function getNotificationPath({ type, requestId }) {
  const basePath = type === 'status_changed' ? '/request' : '/admin/requests';
  return `${basePath}/${encodeURIComponent(requestId)}`;
}
