import { REQUEST_STATUSES } from '@marmar/domain';

import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { getRefusalCode, setUpWorkflow } from './setUpWorkflow.js';

const { backend, users, createRequest, readRequest, readInternal, changeStatus } = setUpWorkflow();

const STAFF_TRANSITIONS = {
  submitted: ['under_review', 'contacted', 'offer_sent', 'closed', 'cancelled'],
  under_review: ['contacted', 'offer_sent', 'closed', 'cancelled'],
  contacted: ['offer_sent', 'closed', 'cancelled'],
  offer_sent: ['contacted', 'closed', 'cancelled'],
};
const TRANSITIONS_BY_CALLER = {
  owner: { submitted: ['cancelled'], under_review: [], contacted: [], offer_sent: [] },
  staff: STAFF_TRANSITIONS,
  admin: STAFF_TRANSITIONS,
};

function getExpectedCode(callerName, fromStatus, toStatus) {
  const transitions = TRANSITIONS_BY_CALLER[callerName];
  if (!transitions) return callerName === 'guest' ? 'unauthenticated' : 'permission-denied';
  if (!transitions[fromStatus]) return 'request-final';
  return transitions[fromStatus].includes(toStatus) ? null : 'status-not-allowed';
}

describe.each(REQUEST_STATUSES)('from %s', (fromStatus) => {
  let request;
  let initialDocument;

  beforeAll(async () => {
    request = await createRequest();
    if (fromStatus !== 'submitted') await changeStatus(request, fromStatus);
    initialDocument = await readRequest(request);
  });

  const cases = ['guest', 'otherCustomer', 'demotedStaff', 'owner', 'staff', 'admin'].flatMap(
    (callerName) =>
      REQUEST_STATUSES.map((status) => [
        status,
        callerName,
        getExpectedCode(callerName, fromStatus, status),
      ]),
  );

  test.each(cases)(
    'to %s as %s has the refusal code %s',
    async (status, callerName, expectedCode) => {
      const caller = users[callerName];
      const code = await getRefusalCode(changeStatus(request, status, { caller }));
      const document = await readRequest(request);
      if (!code) await backend.firestore.doc(`requests/${request.id}`).set(initialDocument);

      expect(code).toBe(expectedCode);
      if (expectedCode) {
        expect(document).toEqual(initialDocument);
        return;
      }
      expect(document).toMatchObject({ status, revision: initialDocument.revision + 1 });
      expect(document.statusHistory).toEqual([
        ...initialDocument.statusHistory,
        {
          status,
          at: expect.anything(),
          byStaffId: callerName === 'owner' ? undefined : caller.uid,
        },
      ]);
    },
  );
});

test('commits exactly one of a cancel and a staff change that race', async () => {
  const request = await createRequest();
  const [cancelCode, staffCode] = await Promise.all([
    getRefusalCode(changeStatus(request, 'cancelled', { caller: users.owner })),
    getRefusalCode(changeStatus(request, 'under_review')),
  ]);
  const { status, statusHistory } = await readRequest(request);
  expect([
    ['cancelled', null, 'request-final'],
    ['under_review', 'status-not-allowed', null],
  ]).toContainEqual([status, cancelCode, staffCode]);
  expect(statusHistory.map((entry) => entry.status)).toEqual(['submitted', status]);
});

test('refuses the second of two changes based on one revision', async () => {
  const request = await createRequest();
  expect(await changeStatus(request, 'contacted', { expectedRevision: 1 })).toEqual({
    revision: 2,
    internalRevision: 0,
  });
  await expect(
    changeStatus(request, 'closed', { caller: users.admin, expectedRevision: 1 }),
  ).rejects.toMatchObject({
    code: 'aborted',
    details: { code: 'stale-revision', currentRevision: 2 },
  });
});

test('treats an unnumbered request as missing', async () => {
  await backend.firestore.doc('requests/unnumbered').set({ status: 'submitted' });
  expect(await getRefusalCode(changeStatus({ id: 'unnumbered' }, 'closed'))).toBe('not-found');
  expect(await getRefusalCode(changeStatus({ id: 'missing' }, 'closed'))).toBe('not-found');
});

test("refuses an offer for a deleted account's request, which can still be closed", async () => {
  const request = await createRequest();
  await anonymizeRequest(request.id, [users.owner], backend);
  expect(await getRefusalCode(changeStatus(request, 'offer_sent'))).toBe('status-not-allowed');
  await changeStatus(request, 'closed');
  expect((await readRequest(request)).status).toBe('closed');
});

test('stores a loss with its reason outside the document that the customer reads', async () => {
  const request = await createRequest();
  expect(
    await getRefusalCode(changeStatus(request, 'closed', { saleOutcome: { result: 'lost' } })),
  ).toBe('loss-reason-required');

  const saleOutcome = { result: 'lost', reason: 'competitor' };
  await changeStatus(request, 'closed', { saleOutcome });
  expect(await readInternal(request)).toEqual({ saleOutcome, revision: 1, formatVersion: 2 });
  expect(JSON.stringify(await readRequest(request))).not.toContain('competitor');
});
