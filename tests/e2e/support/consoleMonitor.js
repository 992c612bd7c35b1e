/** Collects the uncaught errors, console errors and console warnings of browser contexts. */

const THIRD_PARTY_PATTERNS = [
  // Chromium logs this when Firestore's long-lived channel is closed under it.
  /Failed to load resource.*google\.firestore\.v1\.Firestore/,
  /Service Worker registration blocked by Playwright/,
];

const NETWORK_FAILURE_PATTERNS = [
  /Failed to load resource/,
  /net::ERR_/,
  /Could not reach Cloud Firestore backend/,
  /WebChannelConnection RPC .* transport errored/,
  /RestConnection RPC .* failed/,
];

export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [...THIRD_PARTY_PATTERNS];
  return {
    watchContext(context) {
      context.on('weberror', (webError) => {
        const error = webError.error();
        messages.push(`uncaught: ${error.stack || error.message}`);
      });
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      });
    },
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    /** For a test that goes offline or expects an HTTP error, such as a refused callable. */
    allowNetworkFailures: () => allowedPatterns.push(...NETWORK_FAILURE_PATTERNS),
    getUnexpectedMessages: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
