import { migrateInternal } from '@marmar/domain';

import { storedFormats } from '../../../src/services/storage/storedFormats.js';
import { getCartList } from '../../../src/utils/quoteCart/lists.js';
import { settleSubmission } from '../../../src/utils/quoteCart/submissions.js';
import { readDeviceFixture, readFirestoreFixture } from '../../support/storedFixtures.js';

function openEntry(scenario, name = 'quoteCart') {
  const entry = JSON.parse(readDeviceFixture(scenario)[`marmar.${name}`]);
  return { storedValue: entry.value, value: storedFormats[name].parseEntry(entry) };
}

const renameSnapshot = ({ snapshotName, ...line }) => ({ ...line, productName: snapshotName });

test.each([
  ['guestPending', 'billImport'],
  ['guestPending', 'compareSelection'],
  ['guestPending', 'favorites'],
  ['guestPending', 'recentSearches'],
  ['customerSent', 'account'],
  ['customerSent', 'push'],
])('%s keeps all of %s', (scenario, name) => {
  const { storedValue, value } = openEntry(scenario, name);
  expect(value).toMatchObject(storedValue);
});

test.each(['guestPending', 'customerPending'])(
  '%s keeps each line once, and its submission unchanged for a resend',
  (scenario) => {
    const { storedValue, value } = openEntry(scenario);
    const { id, userId, payload } = storedValue.submissions.at(-1);
    expect(value.outbox).toEqual([expect.objectContaining({ id, userId, payload })]);
    expect([...value.outbox[0].lines, ...getCartList(value).lines]).toMatchObject(
      storedValue.items.map(renameSnapshot),
    );
  },
);

test.each(['guestPending', 'customerPending'])(
  '%s keeps the typed values and shows the error when it is refused after the upgrade',
  (scenario) => {
    const { value } = openEntry(scenario);
    const [{ id, payload }] = value.outbox;
    const refusedCart = settleSubmission(value, id, { errorCode: 'rate-limited' });
    const { checkout } = getCartList(refusedCart);
    expect(checkout).toMatchObject({ errorCode: 'rate-limited', values: { notes: payload.notes } });
    expect(refusedCart.guest?.phone).toBe(payload.guest?.phone);
    expect(value.userId).toBe(payload.userId);
  },
);

test('edits made during a send stay in the cart', () => {
  const { value } = openEntry('guestPendingEdited');
  expect(value.outbox[0].lines.map(({ quantity }) => quantity)).toEqual([500, 12, 35.5, 18]);
  expect(getCartList(value).lines).toMatchObject([
    { productId: 'galala', quantity: 50 },
    { productId: 'red-aswan', quantity: 3 },
  ]);
});

test('a refused submission becomes the Checkout values and their error', () => {
  const { storedValue, value } = openEntry('guestRejected');
  const { guest, projectName, notes } = storedValue.submissions[0].payload;
  expect(getCartList(value)).toMatchObject({
    lines: storedValue.items.map(renameSnapshot),
    checkout: { errorCode: 'catalog-changed', values: { projectName, notes } },
  });
  expect(value.guest).toEqual(guest);
});

test.each([
  ['guestNumbered', false],
  ['customerSent', true],
])('%s keeps its request number', (scenario, isSeen) => {
  const { storedValue, value } = openEntry(scenario);
  const [{ id, userId, number }] = storedValue.submissions;
  expect(value.receipts).toMatchObject([{ id, userId, number, isSeen }]);
});

test("a guest's receipt is listed among the device's requests, and a customer's is not", () => {
  expect(openEntry('guestNumbered').value.guestRequests).toEqual([
    { id: expect.any(String), number: 'Q-000021', lines: [] },
  ]);
  expect(openEntry('customerSent').value.guestRequests).toEqual([]);
});

test("a guest's pending submission is listed once it is numbered, without a claim token", () => {
  const { value } = openEntry('guestPending');
  const [{ id, lines }] = value.outbox;
  const [guestRequest] = settleSubmission(value, id, { number: 'Q-000022' }).guestRequests;
  expect(guestRequest).toMatchObject({ id, number: 'Q-000022', claimToken: undefined });
  expect(guestRequest.lines).toHaveLength(lines.length);
});

test('an invalid line costs none of the others, and is kept too', () => {
  const { items } = openEntry('guestRejected').storedValue;
  const value = storedFormats.quoteCart.parseEntry({
    version: 1,
    value: { items: [items[0], { ...items[1], quantity: 20_000 }, null], submissions: [] },
  });
  expect(getCartList(value).lines.map(({ quantity }) => quantity)).toEqual([
    500,
    20_000,
    undefined,
  ]);
});

test("an unsaved draft keeps its values, and its base still equals the server's draft", () => {
  const { storedValue, value } = openEntry('staffEdits', 'requestEdits');
  const [storedEdits] = Object.values(storedValue);
  const [edits] = Object.values(value);
  const internal = migrateInternal(readFirestoreFixture()['requests/saved-draft/internal/staff']);
  expect(edits.internalNote).toEqual(storedEdits.internalNote);
  expect(edits.offerDraft.baseValue).toEqual(internal.offerDraft);
  expect(edits.offerDraft.value.lines).toMatchObject(
    storedEdits.offerDraft.value.lines.map(({ itemIndex, ...line }) => line),
  );
});
