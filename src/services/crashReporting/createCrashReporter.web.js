/**
 * Crash reporter in a browser. Sentry is its own chunk, fetched by `loadClient` after the first
 * render or by the first error; errors wait in a buffer until then. Without `dsn` it is inert.
 */
const MAX_BUFFERED_ERROR_COUNT = 20;
const ERROR_EVENT_TYPES = ['error', 'unhandledrejection'];

export function createCrashReporter(dsn) {
  const bufferedErrors = [];
  let sendError = null;
  let loadPromise = null;

  const handleErrorEvent = (event) => captureError(event.error ?? event.reason ?? event.message);

  async function loadClient() {
    if (!dsn) return;
    loadPromise ??= import('./startSentry')
      .then(({ startSentry }) => {
        sendError = startSentry(dsn);
        ERROR_EVENT_TYPES.forEach((type) => window.removeEventListener(type, handleErrorEvent));
        bufferedErrors.splice(0).forEach(sendError);
      })
      .catch(() => {
        // The next error repeats the download.
        loadPromise = null;
      });
    await loadPromise;
  }

  function captureError(error) {
    if (sendError) {
      sendError(error);
      return;
    }
    if (bufferedErrors.length < MAX_BUFFERED_ERROR_COUNT) bufferedErrors.push(error);
    loadClient();
  }

  if (dsn) ERROR_EVENT_TYPES.forEach((type) => window.addEventListener(type, handleErrorEvent));
  return { captureError, loadClient };
}
