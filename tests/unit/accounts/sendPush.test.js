import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import appConfig from '../../../app.json';
import { createPushSender } from '../../../functions/src/notifications/createPushSender.js';

const TEXT = 'الطلب Q-000123: تم إرسال العرض';
const DATA = { type: 'status_changed', requestId: 'request-1', recipientId: 'user-1' };

let server;
let receivedRequests;
let writeResponse;

beforeEach(async () => {
  receivedRequests = [];
  writeResponse = (response) => response.end('{"success":"ok","logs":[]}');
  server = createServer(async (request, response) => {
    receivedRequests.push({
      method: request.method,
      authorization: request.headers.authorization,
      body: await readJson(request),
    });
    writeResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function sendToGateway(tokens, { signal, ...options } = {}) {
  const gatewayUrl = `http://127.0.0.1:${server.address().port}/api/push`;
  return createPushSender({ gatewayUrl, getGatewayToken: () => 'secret', ...options })(
    tokens,
    TEXT,
    DATA,
    signal,
  );
}

test('posts one authorized request with a notification per platform', async () => {
  await expect(sendToGateway(['ios:a1', 'android:b1:APA91', 'ios:a2'])).resolves.toEqual({
    rejectedTokens: [],
  });
  const content = { title: 'مرمر', message: TEXT };
  expect(receivedRequests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer secret',
      body: {
        notifications: [
          {
            ...content,
            platform: 1,
            tokens: ['a1', 'a2'],
            topic: appConfig.expo.ios.bundleIdentifier,
            sound: 'default',
            data: { body: DATA },
          },
          { ...content, platform: 2, tokens: ['b1:APA91'], priority: 'high', data: DATA },
        ],
      },
    },
  ]);
});

test('reports invalid tokens as rejected, and not those that failed for another cause', async () => {
  const logs = [
    { type: 'failed-push', platform: 'ios', token: 'a1', error: 'Unregistered' },
    { type: 'failed-push', platform: 'ios', token: 'a2', error: 'ExpiredProviderToken' },
    {
      type: 'failed-push',
      platform: 'android',
      token: 'b1',
      error: 'Requested entity was not found.',
    },
    { type: 'failed-push', platform: 'android', token: 'b2', error: 'service unavailable' },
  ];
  writeResponse = (response) => response.end(JSON.stringify({ logs }));
  await expect(sendToGateway(['ios:a1', 'ios:a2', 'android:b1', 'android:b2'])).resolves.toEqual({
    rejectedTokens: ['ios:a1', 'android:b1'],
  });
});

test('accepts a success without a body', async () => {
  writeResponse = (response) => response.writeHead(204).end();
  await expect(sendToGateway(['ios:a1'])).resolves.toEqual({ rejectedTokens: [] });
});

test('rejects when the gateway fails', async () => {
  writeResponse = (response) => response.writeHead(503).end('unavailable');
  await expect(sendToGateway(['ios:a1'])).rejects.toThrow('status 503');
});

test.each([
  ['before the headers', () => {}],
  ['inside the body', (response) => response.write('{')],
])('times out when the gateway hangs %s', async (phase, writePartialResponse) => {
  writeResponse = writePartialResponse;
  await expect(
    sendToGateway(['ios:a1'], { signal: AbortSignal.timeout(300) }),
  ).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test.each([
  ['no gateway is configured', ['ios:a1'], { gatewayUrl: undefined }],
  ['no token has a known platform', ['web:c1'], {}],
])('sends nothing when %s', async (condition, tokens, options) => {
  await expect(sendToGateway(tokens, options)).resolves.toEqual({ rejectedTokens: [] });
  expect(receivedRequests).toEqual([]);
});

test('refuses to send the secret to a named host without TLS', async () => {
  const gatewayUrl = `http://localhost:${server.address().port}`;
  await expect(sendToGateway(['ios:a1'], { gatewayUrl })).rejects.toThrow('must use https:');
  expect(receivedRequests).toEqual([]);
});
