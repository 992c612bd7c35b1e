import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { EMULATOR_HOST, getEmulatorPort } from '../../../dev/emulatorSettings.js';
import { createInboxApi } from '../../../src/services/backend/inboxApi.js';
import { createIsolatedBackend } from '../../support/backend.js';

const CLOSED_REQUEST_COUNT = 1001;

const backend = createIsolatedBackend();
let app;
let inboxApi;

beforeAll(async () => {
  const staff = await backend.createUser({ role: 'staff' });
  const batch = backend.firestore.batch();
  const addRequest = (fields) =>
    batch.create(backend.firestore.collection('requests').doc(), fields);
  for (let index = 0; index < CLOSED_REQUEST_COUNT; index += 1)
    addRequest({ status: 'closed', sequenceNumber: index + 1 });
  addRequest({ status: 'submitted', sequenceNumber: CLOSED_REQUEST_COUNT + 1 });
  addRequest({ status: 'submitted' });
  await batch.commit();

  app = initializeApp({ projectId: backend.firestore.projectId });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, EMULATOR_HOST, getEmulatorPort('firestore'), {
    mockUserToken: { sub: staff.uid, role: 'staff' },
  });
  inboxApi = createInboxApi({ firestore });
});

afterAll(() => Promise.all([deleteApp(app), backend.close()]));

test('counts only numbered requests, and stops at the 1,000 that cost one read', async () => {
  let unsubscribe;
  const counts = await new Promise((resolve, reject) => {
    unsubscribe = inboxApi.watchStatusCounts(undefined, resolve, reject);
  });
  unsubscribe();
  expect(counts).toMatchObject({
    submitted: { count: 1, isCapped: false },
    closed: { count: 1000, isCapped: true },
  });
});

test('fetches every request of a filter once for the export, newest first', async () => {
  const requests = await inboxApi.fetchRequests({ status: 'closed' });
  expect(requests.map((request) => request.sequenceNumber)).toEqual(
    Array.from({ length: CLOSED_REQUEST_COUNT }, (_, index) => CLOSED_REQUEST_COUNT - index),
  );
});
