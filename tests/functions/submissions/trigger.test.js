/** The client SDK, the rules and the emulated trigger together. */
import { randomUUID } from 'node:crypto';

import { doc, getDoc, setLogLevel } from 'firebase/firestore';

import { getEntryReference } from '../../../functions/src/inbox/inboxEntries.js';
import { numberRequest } from '../../../functions/src/submissions/numberRequest.js';
import { connectToAppBackend } from '../../support/backend.js';
import { createClient } from '../../support/client.js';
import { buildRequestLine, buildSubmission } from '../../support/factories.js';
import { waitForSubmissionResult } from '../../support/waitForSubmissionResult.js';

const backend = connectToAppBackend();
const items = [buildRequestLine({ id: 'galala', nameAr: 'جلالة' })];
let client;

beforeAll(() => setLogLevel('silent'));
afterEach(() => client.close());
afterAll(() => backend.close());

test('gives a guest a number, and keeps it when the request is sent again', async () => {
  client = await createClient();
  const requestId = randomUUID();
  const submission = buildSubmission({ items });

  await client.sendRequest(requestId, submission);
  const result = await waitForSubmissionResult(backend, requestId);

  expect(result).toEqual({ number: expect.stringMatching(/^Q-\d{6}$/) });
  await expect(client.sendRequest(requestId, submission)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await backend.readDocument(`requests/${requestId}`)).toMatchObject({
    ...submission,
    ...result,
  });
});

test('numbers a request whose create event was missed once, when it is resent', async () => {
  client = await createClient();
  const requestId = randomUUID();
  const submission = buildSubmission({ items });
  // Consumes the create event, then restores the state that preceded it.
  await client.sendRequest(requestId, submission);
  const revertedResult = await waitForSubmissionResult(backend, requestId);
  await client.close();
  await getEntryReference(await backend.readDocument(`requests/${requestId}`), backend).delete();
  await backend.firestore
    .doc(`requests/${requestId}`)
    .set({ ...submission, status: 'submitted', createdAt: new Date(), updatedAt: new Date() });
  await backend.firestore.doc(`submissionResults/${requestId}`).delete();

  client = await createClient();
  // The rules deny any resend that arrives after the numbering.
  await Promise.allSettled([1, 2, 3].map(() => client.sendRequest(requestId, submission)));
  const { number } = await waitForSubmissionResult(backend, requestId);

  expect(number).toMatch(/^Q-\d{6}$/);
  expect(number).not.toBe(revertedResult.number);
  expect(await numberRequest(requestId, backend)).toBeNull();
  expect(await backend.readDocument(`requests/${requestId}`)).toMatchObject({ number });
});

test('lets a customer read the numbered request with their contact details', async () => {
  const user = await backend.createUser();
  client = await createClient({ user });
  const requestId = randomUUID();

  await client.sendRequest(requestId, buildSubmission({ user, items }));
  const { number } = await waitForSubmissionResult(backend, requestId);

  const snapshot = await getDoc(doc(client.firestore, 'requests', requestId));
  expect(snapshot.data()).toMatchObject({
    number,
    customerSnapshot: { name: user.name, phone: user.phone, email: user.email },
  });
});

test('deletes a request with malformed items and closes its id', async () => {
  client = await createClient();
  const requestId = randomUUID();

  await client.sendRequest(requestId, buildSubmission({ items: ['not a line'] }));

  expect(await waitForSubmissionResult(backend, requestId)).toEqual({
    errorCode: 'request-invalid',
  });
  expect(await backend.readDocument(`requests/${requestId}`)).toBeUndefined();
  await expect(client.sendRequest(requestId, buildSubmission({ items }))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
