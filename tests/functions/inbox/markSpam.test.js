import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { markSpam } from '../../../functions/src/inbox/markSpam.js';
import { handleRequestUpdate } from '../../../functions/src/notifications/notifyRequestChange.js';
import { assignRequest } from '../../../functions/src/requests/assignRequest.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';
import { setUpInbox } from './setUpInbox.js';

const inbox = setUpInbox();
const { backend, users, createRequest, changeStatus, listIds } = inbox;
const { firestore } = backend;

const markRequests = (...requests) =>
  backend.callHandler(markSpam, users.staff, { requestIds: requests.map(({ id }) => id) });
const listCounters = (value) =>
  typeof value === 'object'
    ? Object.values(value).flatMap(listCounters)
    : [value].filter(Number.isFinite);

test('cancels requests and removes them from the inbox and every counter, once', async () => {
  const requests = [await createRequest(), await createRequest(), await createRequest()];
  await changeStatus(requests[1], 'offer_sent');
  await changeStatus(requests[2], 'cancelled');

  await markRequests(...requests, requests[0]);
  const markedRequests = await Promise.all(requests.map(inbox.readRequest));
  await markRequests(...requests);

  expect(await Promise.all(requests.map(inbox.readRequest))).toEqual(markedRequests);
  expect(
    markedRequests.map(({ statusHistory }) => statusHistory.map(({ status }) => status)),
  ).toEqual([
    ['submitted', 'cancelled'],
    ['submitted', 'offer_sent', 'cancelled'],
    ['submitted', 'cancelled'],
  ]);
  expect(JSON.stringify(markedRequests)).not.toContain('isSpam');
  const { docs } = await firestore.collection('dailyStats').get();
  expect(new Set(docs.flatMap((snapshot) => listCounters(snapshot.data())))).toEqual(new Set([0]));
  expect(await listIds({ view: 'all' })).toEqual([]);
  expect(await listIds({ view: 'cancelled' })).toEqual([]);
  expect(await inbox.searchIds(users.owner.name)).toEqual([]);
  expect(await inbox.searchIds(users.owner.phone)).toHaveLength(3);
  expect((await inbox.customerApi.fetchHistory(requests[0])).requests).toEqual([]);
});

test("notifies nobody, and the mark outlives the sender's erasure", async () => {
  const request = await createRequest();
  const before = await firestore.doc(`requests/${request.id}`).get();
  await markRequests(request);
  await handleRequestUpdate({ data: { before, after: await before.ref.get() } }, backend);
  await anonymizeRequest(request.id, [], backend);

  const notifications = firestore
    .collectionGroup('notifications')
    .where('requestId', '==', request.id);
  expect((await notifications.get()).size).toBe(0);
  expect(await inbox.readInternal(request)).toMatchObject({ isSpam: true });
  expect(await listIds({ view: 'spam' })).toContain(request.id);
});

test('refuses a closed request and an unknown id, and marks the others', async () => {
  const closedRequest = await createRequest();
  const openRequest = await createRequest();
  await changeStatus(closedRequest, 'closed');

  const { refusals } = await markRequests(closedRequest, { id: 'unknown' }, openRequest);
  expect(refusals.map(({ errorCode }) => errorCode).sort()).toEqual(['not-found', 'request-final']);
  expect(await listIds({ view: 'all' })).toEqual([closedRequest.id]);
  expect(await getRefusalCode(markRequests(closedRequest))).toBe('request-final');
});

test('refuses a request that was assigned or advanced after its selection', async () => {
  const requests = [];
  while (requests.length < 4) requests.push(await createRequest());
  const requestIds = requests.map(({ id }) => id);
  await backend.callHandler(assignRequest, users.staff, {
    requestId: requestIds[0],
    assigneeId: users.staff.uid,
  });
  await changeStatus(requests[1], 'contacted');
  await changeStatus(requests[2], 'contacted');

  const data = { requestIds, handledRequestIds: [requestIds[2]] };
  const { refusals } = await backend.callHandler(markSpam, users.staff, data);

  expect(refusals.map(({ errorCode }) => errorCode)).toEqual(['stale-revision', 'stale-revision']);
  const storedRequests = await Promise.all(requests.map(inbox.readRequest));
  expect(storedRequests.map(({ status }) => status)).toEqual([
    'submitted',
    'contacted',
    'cancelled',
    'cancelled',
  ]);
});
