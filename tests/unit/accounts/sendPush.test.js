/** The replies are those of gorush 1.23's `handleNotification`. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import appConfig from '../../../app.json';
import { createPushSender } from '../../../functions/src/notifications/createPushSender.js';

const GATEWAY_URL = 'https://gateway.test/api/push';
const TEXT = 'الطلب Q-000123: تم إرسال العرض';
const DATA = { type: 'status_changed', requestId: 'request-1', recipientId: 'user-1' };

let server;
let receivedRequests;
let writeResponse;

const createReplyWriter =
  (errorsByToken = {}, counts = 1) =>
  (response) => {
    const logs = Object.entries(errorsByToken).map(([token, error]) => ({ token, error }));
    response.end(JSON.stringify({ success: 'ok', counts, logs }));
  };

beforeEach(async () => {
  receivedRequests = [];
  writeResponse = createReplyWriter();
  server = createServer(async (request, response) => {
    const { notifications } = await readJson(request);
    const { method, headers } = request;
    receivedRequests.push({ method, authorization: headers.authorization, ...notifications[0] });
    writeResponse(response, notifications[0]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const originalFetch = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      originalFetch(`http://127.0.0.1:${server.address().port}`, options),
    );
});

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

function sendToGateway(tokens, { signal, ...options } = {}) {
  const settings = { gatewayUrl: GATEWAY_URL, getGatewayToken: () => 'secret', ...options };
  return createPushSender(settings)(tokens, TEXT, DATA, signal);
}

test("posts an authorized request per platform, for Apple's production servers", async () => {
  await expect(sendToGateway(['ios:a1', 'android:b1:APA91', 'ios:a2', 'web:c1'])).resolves.toEqual({
    acceptedCount: 3,
    rejectedTokens: [],
    failures: [],
  });
  const common = { method: 'POST', authorization: 'Bearer secret', title: 'مرمر', message: TEXT };
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([GATEWAY_URL, GATEWAY_URL]);
  expect(receivedRequests.sort((first, second) => first.platform - second.platform)).toEqual([
    {
      ...common,
      platform: 1,
      tokens: ['a1', 'a2'],
      topic: appConfig.expo.ios.bundleIdentifier,
      production: true,
      sound: 'default',
      data: { body: DATA },
    },
    { ...common, platform: 2, tokens: ['b1:APA91'], priority: 'high', data: DATA },
  ]);
});

test.each([
  ['ios', 'Unregistered', 'push-token-expired', ['ios:t1']],
  ['android', 'Requested entity was not found.', 'push-token-expired', ['android:t1']],
  ['ios', 'BadDeviceToken', 'push-environment-mismatch', []],
  ['ios', 'ExpiredProviderToken', 'push-provider-failed', []],
  ['ios', 'InvalidProviderToken', 'push-provider-failed', []],
  ['android', 'SenderId mismatch', 'push-provider-failed', []],
])('reads %s "%s" inside a 200 as %s', async (platform, reason, code, rejectedTokens) => {
  writeResponse = createReplyWriter({ t1: reason });
  await expect(sendToGateway([`${platform}:t1`, `${platform}:t2`])).resolves.toEqual({
    acceptedCount: 1,
    rejectedTokens,
    failures: [{ code, platform, reason }],
  });
});

test.each([
  ['a whole batch', '', 0],
  ['a masked token', '**', 1],
])('counts the failure of %s, and rejects no token', async (subject, token, acceptedCount) => {
  writeResponse = createReplyWriter({ [token]: 'Requested entity was not found.' });
  await expect(sendToGateway(['android:b1', 'android:b2'])).resolves.toMatchObject({
    acceptedCount,
    rejectedTokens: [],
    failures: [{ platform: 'android' }],
  });
});

test('reports a platform that the gateway has disabled, beside one that works', async () => {
  writeResponse = (response, { platform }) =>
    createReplyWriter({}, platform === 1 ? 0 : 1)(response);
  await expect(sendToGateway(['ios:a1', 'android:b1'])).resolves.toEqual({
    acceptedCount: 1,
    rejectedTokens: [],
    failures: [{ code: 'push-platform-disabled', platform: 'ios' }],
  });
});

test('keeps a device token out of a reason', async () => {
  writeResponse = createReplyWriter({ a1: 'Post "https://api.push.apple.com/3/device/a1": EOF' });
  const { failures } = await sendToGateway(['ios:a1']);
  expect(failures[0].reason).toBe('Post "https://api.push.apple.com/3/device/***": EOF');
});

test('accepts a success without a body', async () => {
  writeResponse = (response) => response.writeHead(204).end();
  await expect(sendToGateway(['ios:a1'])).resolves.toMatchObject({ acceptedCount: 1 });
});

test.each([
  [401, 'push-gateway-unauthorized'],
  [503, 'push-gateway-failed'],
])('rejects status %i as %s', async (status, code) => {
  writeResponse = (response) => response.writeHead(status).end('refused');
  await expect(sendToGateway(['ios:a1'])).rejects.toMatchObject({ code });
});

test.each([
  ['before the headers', () => {}],
  ['inside the body', (response) => response.write('{')],
])('times out when the gateway hangs %s', async (phase, writePartialResponse) => {
  writeResponse = writePartialResponse;
  await expect(
    sendToGateway(['ios:a1'], { signal: AbortSignal.timeout(300) }),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([undefined, 'http://gateway.test/api/push', 'http://127.0.0.1/api/push'])(
  'sends nothing when gatewayUrl is %s',
  async (gatewayUrl) => {
    await expect(sendToGateway(['ios:a1'], { gatewayUrl })).rejects.toMatchObject({
      code: 'push-gateway-missing',
    });
    expect(fetch).not.toHaveBeenCalled();
  },
);
