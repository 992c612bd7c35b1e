/** The callable over the production sender, with `fetch` answering as gorush does. */
import * as logger from 'firebase-functions/logger';

import { createPushSender } from '../../../functions/src/notifications/createPushSender.js';
import { sendTestNotification } from '../../../functions/src/notifications/sendTestNotification.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const backend = createIsolatedBackend();
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const sendPush = createPushSender({
  gatewayUrl: 'https://gateway.test',
  getGatewayToken: () => '',
});

async function sendTest(createResponse, fields) {
  fetchSpy.mockImplementation(async (url, { body }) =>
    createResponse(JSON.parse(body).notifications[0]),
  );
  const admin = await backend.createUser({ role: 'admin', pushTokens: ['ios:good'], ...fields });
  return backend.callHandler(sendTestNotification, admin, {}, { sendPush });
}

function replySynchronously({ tokens }) {
  const logs = tokens
    .filter((token) => token !== 'good')
    .map((token) => ({ token, error: 'InvalidProviderToken' }));
  return Response.json({ counts: tokens.length, logs });
}

afterAll(() => backend.close());

test('reports and logs a refusal beside an accepted push', async () => {
  const failure = { code: 'push-provider-failed', platform: 'ios', reason: 'InvalidProviderToken' };
  const pushTokens = ['android:good', 'ios:other'];
  expect(await sendTest(replySynchronously, { pushTokens })).toEqual({
    acceptedCount: 1,
    failures: [failure],
  });
  expect(logger.warn.mock.calls).toEqual([['push failed', failure]]);
});

test.each([
  ['replies before it sends', () => Response.json({ counts: 1, logs: [] }), 'push-unconfirmed'],
  ['refuses the secret', () => new Response('', { status: 401 }), 'push-gateway-unauthorized'],
  ['answers with a web page', () => new Response('<html>'), 'push-gateway-failed'],
  ['is unreachable', () => Promise.reject(new TypeError('fetch failed')), 'push-gateway-failed'],
])('reports no success when the gateway %s', async (condition, createResponse, code) => {
  expect(await sendTest(createResponse)).toMatchObject({ acceptedCount: 0, failures: [{ code }] });
});

test.each([
  [{ pushTokens: [] }, 'push-device-missing'],
  [{ notifyEnabled: false }, 'push-disabled'],
])('refuses a profile with %j as %s', async (fields, expectedCode) => {
  expect(await getRefusalCode(sendTest(replySynchronously, fields))).toBe(expectedCode);
});
