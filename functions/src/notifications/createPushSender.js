/** The production `sendPush`: one POST to a gateway that accepts the gorush request format. */
const PUSH_TITLE = 'مرمر';
const IOS_BUNDLE_ID = 'com.marmar.app';
// APNs and FCM reasons for an invalid token, as opposed to an outage or a bad credential.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|not.?registered|InvalidRegistration|not a valid FCM registration token|entity was not found/i;

const PLATFORM_FIELD_BUILDERS = {
  // On iOS, expo-notifications reads the data from the payload's top-level `body` key.
  ios: (data) => ({ platform: 1, topic: IOS_BUNDLE_ID, sound: 'default', data: { body: data } }),
  android: (data) => ({ platform: 2, priority: 'high', data }),
};

function buildNotifications(tokens, text, data) {
  return Object.entries(PLATFORM_FIELD_BUILDERS)
    .map(([platform, buildFields]) => ({
      tokens: tokens
        .filter((token) => token.startsWith(`${platform}:`))
        .map((token) => token.slice(platform.length + 1)),
      title: PUSH_TITLE,
      message: text,
      ...buildFields(data),
    }))
    .filter((notification) => notification.tokens.length > 0);
}

/**
 * Returns `sendPush(tokens, text, data, signal)`, which resolves to `{ rejectedTokens }` and rejects
 * when the gateway fails or `signal` aborts. Without `gatewayUrl` it sends nothing.
 */
export function createPushSender({ gatewayUrl, getGatewayToken }) {
  return async function sendPush(tokens, text, data = {}, signal) {
    const notifications = buildNotifications(tokens, text, data);
    if (!gatewayUrl || notifications.length === 0) return { rejectedTokens: [] };
    const { protocol, hostname } = new URL(gatewayUrl);
    if (protocol !== 'https:' && hostname !== '127.0.0.1')
      throw new RangeError(`gatewayUrl must use https:, got ${protocol}`);

    const response = await fetch(gatewayUrl, {
      method: 'POST',
      headers: { Authorization: `Bearer ${getGatewayToken()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      redirect: 'error',
      signal,
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`push gateway responded with status ${response.status}`);

    const invalidTokens = (JSON.parse(responseText || '{}').logs ?? [])
      .filter((entry) => INVALID_TOKEN_PATTERN.test(entry.error))
      .map((entry) => `${entry.platform}:${entry.token}`);
    return { rejectedTokens: tokens.filter((token) => invalidTokens.includes(token)) };
  };
}
