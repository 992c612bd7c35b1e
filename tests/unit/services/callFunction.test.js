/** Runs the real Functions client, on whose message format `callFunction` depends. */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteApp } from 'firebase/app';

import { createFirebaseClient } from '../../../src/services/backend/firebaseClient.js';

jest.mock('../../../src/services/backend/authPersistence.js', () => ({ authPersistence: [] }));

const createResponder = (status, body) => (response) =>
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify({ error: body }));

let writeResponse;
let client;
const server = createServer((request, response) => writeResponse(response));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createFirebaseClient({
    firebaseOptions: { projectId: 'demo-calls', apiKey: 'test' },
    functionsBaseUrl: `http://127.0.0.1:${server.address().port}`,
  });
});
afterAll(async () => {
  await deleteApp(client.auth.app);
  server.close().closeAllConnections();
});

test.each([
  [
    'an exception in the function',
    'server-error',
    createResponder(500, { status: 'INTERNAL', message: 'INTERNAL' }),
  ],
  ['a crashed instance', 'server-error', createResponder(503, 'Service Unavailable')],
  ['an undeployed function', 'server-error', createResponder(404, 'Not Found')],
  ['an invalid token', 'unauthenticated', createResponder(401, { status: 'UNAUTHENTICATED' })],
  ['a refusal', 'stale-revision', createResponder(409, { details: { code: 'stale-revision' } })],
  ['a dropped connection', 'unreachable', (response) => response.destroy()],
  ['a truncated reply', 'unreachable', createResponder(200, '{"result":')],
])('rejects %s with %s', async (description, code, responder) => {
  writeResponse = responder;
  await expect(client.callFunction('saveProduct', {})).rejects.toMatchObject({ code });
});

test('rejects with unreachable after timeoutMs', async () => {
  writeResponse = () => {};
  await expect(client.callFunction('saveProduct', {}, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});
