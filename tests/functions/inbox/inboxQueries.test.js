import { formatRequestNumber, MAX_HISTORY_REQUEST_COUNT } from '@marmar/domain';

import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { writeRequest } from '../../../functions/src/requests/requestDocuments.js';
import { readFirstValue, setUpInbox } from './setUpInbox.js';

const REQUEST_COUNT = 1001;
const DUE_HOUR = '2099-01-01T00';

const inbox = setUpInbox();
const { backend } = inbox;
const listNumbers = (items) => items.map(({ sequenceNumber }) => sequenceNumber);
let firstRequest;

beforeAll(async () => {
  firstRequest = await inbox.createRequest({ user: null });
  const batch = backend.firestore.batch();
  for (let sequenceNumber = 2; sequenceNumber <= REQUEST_COUNT + 1; sequenceNumber += 1) {
    const number = formatRequestNumber(sequenceNumber);
    const status = sequenceNumber > REQUEST_COUNT ? 'contacted' : 'submitted';
    writeRequest(batch, { ...firstRequest, id: number, number, sequenceNumber, status }, backend);
  }
  await batch.set(backend.firestore.doc('requests/unnumbered'), { status: 'contacted' }).commit();
});

test.each([true, false])(
  'counts only numbered requests, up to the 1,000 that cost one read (isMigrated: %s)',
  async (isMigrated) => {
    const options = { isMigrated, dueHour: DUE_HOUR };
    expect(await readFirstValue(inbox.entryApi.watchViewCounts, options)).toMatchObject({
      contacted: { count: 1, isCapped: false },
      submitted: { count: 1000, isCapped: true },
      followUp: { count: 1000, isCapped: true },
    });
  },
);

test.each([
  [{ view: 'submitted' }, 'sequenceNumber', 1001],
  [{ view: 'followUp', dueHour: DUE_HOUR }, 'dueKey', 1001],
  [{ searchKeys: ['زا', 'تجريبي'] }, 'sequenceNumber', 1002],
])('reads one page of %j at a time, newest first', async (selector, cursorField, firstNumber) => {
  const readPage = (afterCursor) =>
    readFirstValue(inbox.entryApi.watchEntryPage, selector, { afterCursor, maxCount: 2 });
  const firstPage = await readPage();
  const secondPage = await readPage(firstPage.at(-1)[cursorField]);
  expect(listNumbers([...firstPage, ...secondPage])).toEqual(
    [0, 1, 2, 3].map((offset) => firstNumber - offset),
  );
});

test("limits a customer's history, and says that more requests exist", async () => {
  const { requests, hasMore } = await inbox.customerApi.fetchHistory(firstRequest);
  expect([requests.length, hasMore]).toEqual([MAX_HISTORY_REQUEST_COUNT, true]);
});

test('fetches every request of a filter once for the export, newest first', async () => {
  expect(listNumbers(await inbox.inboxApi.fetchRequests({ status: 'submitted' }))).toEqual(
    Array.from({ length: REQUEST_COUNT }, (_, index) => REQUEST_COUNT - index),
  );
});

test("leaves the request that a copy replaces out of the customer's history", async () => {
  const user = await backend.createUser();
  const { id: sourceRequestId, phoneKey } = await backend.createRequest({ user });
  await backend.callHandler(createStaffRequest, inbox.users.staff, {
    requestId: 'copy',
    sourceRequestId,
  });
  expect((await inbox.customerApi.fetchHistory({ phoneKey })).requests).toMatchObject([
    { id: 'copy' },
  ]);
});
