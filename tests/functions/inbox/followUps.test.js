import { setFollowUpDate } from '../../../functions/src/inbox/setFollowUpDate.js';
import { extendOffer } from '../../../functions/src/requests/extendOffer.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';
import { setUpInbox } from './setUpInbox.js';

const inbox = setUpInbox();

/** `time` is a day of January 2030 and a Cairo time, such as 01T09:30. */
const parseTime = (time) => new Date(`2030-01-${time}+02:00`);
const createClock = (time) => ({ getNow: () => parseTime(time) });
const createRequest = () => inbox.createRequest({ now: parseTime('01T09:30') });
const setDate = (request, followUpDate, time) =>
  inbox.callAction(setFollowUpDate, request, { followUpDate, dependencies: createClock(time) });
const sendResponse = (request, decision, time) =>
  inbox.sendResponse(request, { decision, dependencies: createClock(time) });

/** Resolves to why `request` is listed at each of `times`, or to null where it is not. */
const listReasons = (request, ...times) =>
  Promise.all(
    times.map(async (time) => {
      const entries = await inbox.listDueEntries(parseTime(time));
      return entries.find(({ id }) => id === request.id)?.dueReason ?? null;
    }),
  );

async function createOfferedRequest() {
  const request = await createRequest();
  await inbox.changeStatus(request, 'offer_sent', {
    offer: { total: 1000, validUntil: '2030-01-15' },
    dependencies: createClock('01T10:00'),
  });
  return request;
}

test('lists a new request after more than 2 hours, until its status changes', async () => {
  const request = await createRequest();
  expect(await listReasons(request, '01T11:59', '01T12:00')).toEqual([null, 'waiting']);
  await inbox.changeStatus(request, 'contacted');
  expect(await listReasons(request, '20T12:00')).toEqual([null]);
});

test('lists an offer from 2 days before its last day, by its extended date too', async () => {
  const request = await createOfferedRequest();
  expect(await listReasons(request, '12T23:59', '13T00:00', '16T09:00')).toEqual([
    null,
    'expiry',
    'expiry',
  ]);
  await inbox.callAction(extendOffer, request, {
    validUntil: '2030-01-25',
    dependencies: createClock('16T09:00'),
  });
  expect(await listReasons(request, '16T09:00', '23T09:00')).toEqual([null, 'expiry']);
});

test('a date postpones a reply, a later reply returns at once, and closing ends both', async () => {
  const request = await createOfferedRequest();
  await sendResponse(request, 'change_requested', '02T10:30');
  expect(await listReasons(request, '02T10:30')).toEqual(['reply']);

  await setDate(request, '2030-01-05', '02T11:00');
  expect(await listReasons(request, '04T23:59', '05T00:00')).toEqual([null, 'date']);

  await sendResponse(request, 'accepted', '03T08:00');
  expect(await listReasons(request, '03T08:00')).toEqual(['reply']);

  await inbox.changeStatus(request, 'closed');
  expect(await listReasons(request, '30T08:00')).toEqual([null]);
});

test("a later date does not hide an offer's expiry", async () => {
  const request = await createOfferedRequest();
  await setDate(request, '2030-01-20', '02T11:00');
  expect(await listReasons(request, '13T09:00')).toEqual(['expiry']);
});

test('a status change keeps a future date, and completes one that has arrived', async () => {
  const request = await createRequest();
  await setDate(request, '2030-01-05', '01T10:00');
  await inbox.changeStatus(request, 'under_review', { dependencies: createClock('02T10:00') });
  expect(await listReasons(request, '05T09:00')).toEqual(['date']);
  expect(JSON.stringify(await inbox.readRequest(request))).not.toContain('2030-01-05');

  await inbox.changeStatus(request, 'contacted', { dependencies: createClock('05T10:00') });
  expect(await listReasons(request, '05T11:00')).toEqual([null]);
});

test('removing the date restores the reason that it postponed', async () => {
  const request = await createRequest();
  await setDate(request, '2030-01-05', '01T10:00');
  await setDate(request, null, '01T10:05');
  expect(await listReasons(request, '02T09:00')).toEqual(['waiting']);
});

test.each(['2030-01-01', '2031-01-03', '2030-02-30'])('refuses the date %s', async (date) => {
  expect(await getRefusalCode(setDate(await createRequest(), date, '02T00:30'))).toBe(
    'follow-up-range',
  );
});
