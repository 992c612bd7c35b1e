import { Timestamp } from 'firebase-admin/firestore';

import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { syncRequestContacts } from '../../../functions/src/accounts/syncRequestContacts.js';
import { assignRequests } from '../../../functions/src/inbox/assignRequests.js';
import { migrateStoredData } from '../../../functions/src/requests/migrateStoredData.js';
import { REQUESTS_PER_TRANSACTION } from '../../../functions/src/requests/requestDocuments.js';
import { assignRole } from '../../../functions/src/staff/assignRole.js';
import { claimRequests } from '../../../functions/src/submissions/claimRequests.js';
import { buildRequestLine } from '../../support/factories.js';
import { readFirestoreFixture, writeFirestoreFixture } from '../../support/storedFixtures.js';
import { createClaim } from '../submissions/createClaim.js';
import { setUpInbox } from './setUpInbox.js';

const inbox = setUpInbox();
const { backend, users, createRequest, readEntry, listIds, searchIds } = inbox;

test('the migration lists, estimates and indexes every request of version 1.1.0', async () => {
  await writeFirestoreFixture(backend.firestore);
  while (!(await backend.callHandler(migrateStoredData, users.staff, {})).isComplete);

  const storedDocuments = readFirestoreFixture();
  const requests = Object.values(storedDocuments).filter(({ sequenceNumber }) => sequenceNumber);
  const request = storedDocuments['requests/guest-submitted'];
  expect(await listIds({ view: 'all' })).toHaveLength(requests.length);
  expect(await searchIds(`${request.guest.name} ${request.guest.phone.slice(-4)}`)).toContain(
    'guest-submitted',
  );
  expect((await readEntry(request)).estimate.amount).toBeGreaterThan(0);
});

test('stores the main stone, the area and an estimate that counts its unpriced lines', async () => {
  const pricedProduct = await backend.createProduct({ pricesPerM2: { 20: 650 } });
  const request = await createRequest({
    neededByDate: '2099-02-01',
    items: [
      buildRequestLine(inbox.product, { quantity: 30 }),
      buildRequestLine(pricedProduct, { quantity: 3000 }),
      buildRequestLine(pricedProduct, { unit: 'piece', lengthCm: undefined }),
    ],
  });
  await inbox.changeStatus(request, 'contacted');

  expect(await readEntry(request)).toMatchObject({
    status: 'contacted',
    neededByDate: '2099-02-01',
    stones: {
      productId: pricedProduct.id,
      hasOtherStones: true,
      areaM2: 3030,
      unmeasuredLineCount: 1,
    },
    estimate: { amount: 1_950_000, unpricedLineCount: 2 },
  });
  expect(JSON.stringify(await inbox.readRequest(request))).not.toMatch(
    /estimate|searchKeys|staffMarks/,
  );
});

test('search follows a claim and a profile edit, and finds nothing after deletion', async () => {
  const user = await backend.createUser({ name: 'اسم سابق' });
  const claim = await createClaim({ ...inbox, users: { owner: user } });
  await backend.callHandler(claimRequests, user, { claims: [claim] });
  expect(await searchIds('اسم سابق')).toEqual([claim.requestId]);

  const after = { ...user, name: 'اسم لاحق' };
  await backend.firestore.doc(`users/${user.uid}`).update({ name: after.name });
  await syncRequestContacts(
    { uid: user.uid, before: user, after, changedAt: Timestamp.now() },
    backend,
  );
  expect([await searchIds('سابق'), await searchIds('لاحق')]).toEqual([[], [claim.requestId]]);

  await eraseAccount(user, backend);
  const { searchKeys, customerName } = await readEntry(
    await inbox.readRequest({ id: claim.requestId }),
  );
  expect([searchKeys, customerName]).toEqual([{}, null]);
});

test("assigns the open ones of several requests, and a member's removal unassigns them", async () => {
  const member = await backend.createUser({ role: 'staff' });
  const openIds = [];
  while (openIds.length <= 2 * REQUESTS_PER_TRANSACTION)
    openIds.unshift((await createRequest()).id);
  const closedRequest = await createRequest({ overrides: { status: 'closed' } });
  const selector = { view: 'all', assigneeId: member.uid };

  expect(
    await backend.callHandler(assignRequests, users.staff, {
      requestIds: [...openIds, closedRequest.id],
      assigneeId: member.uid,
    }),
  ).toEqual({ refusals: [{ requestId: closedRequest.id, errorCode: 'request-final' }] });
  expect(await listIds(selector)).toEqual(openIds);

  await assignRole({ email: member.email, role: 'customer' }, backend);
  expect(await listIds(selector)).toEqual([]);
});

test("a history has the phone's and the account's other requests, with their outcomes", async () => {
  const user = await backend.createUser();
  const guest = { name: 'زائر تجريبي', phone: `+2${user.phone}`, city: 'طنطا' };
  const wonRequest = await createRequest({ user: null, guest });
  const saleOutcome = { result: 'won', amount: 38_000 };
  await inbox.changeStatus(wonRequest, 'closed', { saleOutcome });
  const otherPhoneRequest = await createRequest({
    user,
    contactOverrides: { phone: '01200000009' },
  });
  const { id, phoneKey, userId } = await createRequest({ user });

  expect(await inbox.customerApi.fetchHistory({ phoneKey, userId, excludedId: id })).toMatchObject({
    requests: [{ id: otherPhoneRequest.id }, { id: wonRequest.id, saleOutcome }],
    hasMore: false,
  });
});
