/** The production `sendPush`: one POST per platform to a gateway with gorush's API. */
import { DomainError } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { readGatewayReply } from './readGatewayReply.js';

const PUSH_TITLE = 'مرمر';
const IOS_BUNDLE_ID = 'com.marmar.app';

const PLATFORM_FIELD_BUILDERS = {
  ios: (data) => ({
    platform: 1,
    topic: IOS_BUNDLE_ID,
    // Store and TestFlight builds have production tokens, and gorush defaults to the sandbox.
    production: true,
    sound: 'default',
    // expo-notifications reads the data from the payload's top-level `body` key.
    data: { body: data },
  }),
  android: (data) => ({ platform: 2, priority: 'high', data }),
};

/**
 * Returns `sendPush(tokens, text, data, signal)`. It rejects when the gateway is missing or fails,
 * or `signal` aborts. Otherwise it resolves to `{ acceptedCount, rejectedTokens, failures }`, where
 * a failure is `{ code, platform, reason? }` and a rejected token will never work again.
 */
export function createPushSender({ gatewayUrl, getGatewayToken }) {
  async function postNotification(notification, signal) {
    if (!gatewayUrl?.startsWith('https://'))
      throw new DomainError('push-gateway-missing', 'PUSH_GATEWAY_URL is not an https: URL');
    const response = await fetch(gatewayUrl, {
      method: 'POST',
      headers: { Authorization: `Bearer ${getGatewayToken()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: [notification] }),
      redirect: 'error',
      signal,
    });
    const responseText = await response.text();
    if (response.ok) return JSON.parse(responseText || '{}');
    throw new DomainError(
      [401, 403].includes(response.status) ? 'push-gateway-unauthorized' : 'push-gateway-failed',
      `push gateway responded with status ${response.status}`,
    );
  }

  return async function sendPush(tokens, text, data = {}, signal) {
    async function sendToPlatform([platform, buildFields]) {
      const deviceTokens = tokens
        .filter((token) => token.startsWith(`${platform}:`))
        .map((token) => token.slice(platform.length + 1));
      if (deviceTokens.length === 0) return [];
      const content = { tokens: deviceTokens, title: PUSH_TITLE, message: text };
      const reply = await postNotification({ ...content, ...buildFields(data) }, signal);
      return [readGatewayReply(reply, platform, deviceTokens)];
    }

    const platforms = Object.entries(PLATFORM_FIELD_BUILDERS);
    const outcomes = (await awaitAll(platforms.map(sendToPlatform))).flat();
    return {
      acceptedCount: outcomes.reduce((sum, { acceptedCount }) => sum + acceptedCount, 0),
      rejectedTokens: outcomes.flatMap(({ rejectedTokens }) => rejectedTokens),
      failures: outcomes.flatMap(({ failures }) => failures),
    };
  };
}
