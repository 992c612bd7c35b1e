import { GUEST_LIMITS, MAX_REQUESTS_PER_HOUR } from '@marmar/domain';

import { createIsolatedBackend } from '../../support/backend.js';
import { buildRequestLine } from '../../support/factories.js';
import { createSubmitter, runGuestFlood } from '../../support/runGuestFlood.js';

jest.mock('firebase-functions/logger');

const START_MS = Date.parse('2030-01-01T10:00Z');
const GUEST = { name: 'زائر تجريبي', phone: '01000000001', city: 'القاهرة' };

let backend;
let items;

beforeEach(async () => {
  backend = createIsolatedBackend();
  items = [buildRequestLine(await backend.createProduct())];
  await backend.createUser({ role: 'staff', pushTokens: ['ios:staff'] });
});
afterEach(() => backend.close());

const listPushTypes = () => backend.pushMessages.map(({ data }) => data.type);

async function listFlaggedNumbers() {
  const entries = backend.firestore.collection('inboxEntries').where('isInBurst', '==', true);
  return (await entries.get()).docs.map((snapshot) => snapshot.get('sequenceNumber')).reverse();
}

function submitAfter(elapsedSeconds, guestLimits, fields) {
  const getNow = () => new Date(START_MS + elapsedSeconds * 1000);
  return createSubmitter({ ...backend, guestLimits, getNow })({ items, ...fields });
}

test('numbers and flags every guest request of a flood, with one push for the burst', async () => {
  const { customer } = await runGuestFlood(backend, { items, requestCount: 30, durationMs: 0 });

  expect(await backend.readDocument('counters/requests')).toEqual({ lastNumber: 32 });
  expect(await listFlaggedNumbers()).toHaveLength(31);
  expect(listPushTypes().filter((type) => type === 'request_burst')).toHaveLength(1);
  // The requests below the threshold, the burst and the customer.
  expect(listPushTypes().length).toBeLessThanOrEqual(
    GUEST_LIMITS.burstThresholds[0].requestCount + 1,
  );
  expect(backend.pushMessages.map(({ data }) => data.requestId)).toContain(customer.id);
});

test('a burst covers its window, spares a known guest, and ends after a quiet minute', async () => {
  const limits = { burstThresholds: [{ requestCount: 3, windowMs: 10_000 }] };
  await backend.createRequest({
    items,
    guest: GUEST,
    overrides: { statusHistory: [{ status: 'contacted', byStaffId: 'staff' }] },
  });
  for (const elapsedSeconds of [0, 10, 11, 12, 71]) await submitAfter(elapsedSeconds, limits);
  await submitAfter(72, limits, { guest: GUEST });
  await submitAfter(131, limits);

  expect(await listFlaggedNumbers()).toEqual([3, 4, 5, 6]);
  expect(listPushTypes()).toEqual([
    ...Array(3).fill('new_request'),
    'request_burst',
    ...Array(2).fill('new_request'),
  ]);
});

test("refuses guests over the day's limit until midnight in Cairo, but no account", async () => {
  const limits = { maxRequestsPerDay: 1 };
  const midnightSeconds = 12 * 60 * 60;
  await submitAfter(0, limits);

  expect(await submitAfter(midnightSeconds - 1, limits)).toMatchObject({
    errorCode: 'guest-request-limit',
  });
  const user = await backend.createUser();
  expect(await submitAfter(midnightSeconds - 1, limits, { user })).toMatchObject({
    number: 'Q-000002',
  });
  expect(await submitAfter(midnightSeconds, limits)).toMatchObject({ number: 'Q-000003' });
});

test('applies the limit of one phone to requests that arrive together', async () => {
  const submitRequest = createSubmitter(backend);
  const results = await Promise.all(
    Array.from({ length: MAX_REQUESTS_PER_HOUR + 2 }, () => submitRequest({ items, guest: GUEST })),
  );
  expect(results.filter(({ errorCode }) => errorCode === 'rate-limited')).toHaveLength(2);
});
