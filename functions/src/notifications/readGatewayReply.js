/** Interprets gorush's reply, whose status is 200 and whose `success` is "ok" whatever happened. */

// BadDeviceToken is absent: APNs also gives it for a valid token of its other environment.
const EXPIRED_TOKEN_PATTERN =
  /ExpiredToken|Unregistered|not.?registered|not a valid FCM registration token|entity was not found/i;

function getFailureCode(reason) {
  if (EXPIRED_TOKEN_PATTERN.test(reason)) return 'push-token-expired';
  return reason === 'BadDeviceToken' ? 'push-environment-mismatch' : 'push-provider-failed';
}

/**
 * Returns the outcome for one platform's `deviceTokens`. `logs` lists only failures, each with its
 * token, which may be masked, or with an empty one when the whole batch failed.
 */
export function readGatewayReply({ counts, logs }, platform, deviceTokens) {
  // gorush drops a disabled platform's notification without a log entry.
  if (counts === 0) {
    const failures = [{ code: 'push-platform-disabled', platform }];
    return { acceptedCount: 0, rejectedTokens: [], failures };
  }
  const entries = (logs ?? []).filter(({ error }) => error);
  const failedTokens = new Set(entries.map(({ token }) => token));
  return {
    acceptedCount: failedTokens.has('') ? 0 : deviceTokens.length - failedTokens.size,
    rejectedTokens: entries
      .filter(
        ({ token, error }) => deviceTokens.includes(token) && EXPIRED_TOKEN_PATTERN.test(error),
      )
      .map(({ token }) => `${platform}:${token}`),
    failures: entries.map(({ error }) => ({
      code: getFailureCode(error),
      platform,
      // A connection error quotes the APNs URL, which ends in the token.
      reason: error.replace(/(?<=\/3\/device\/)\w+/, '***'),
    })),
  };
}
