import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { handleRequestUpdate } from '../../../functions/src/notifications/notifyRequestChange.js';
import { notifyNewRequest } from '../../../functions/src/submissions/notifyNewRequest.js';
import { setUpWorkflow } from './setUpWorkflow.js';

jest.mock('firebase-functions/logger');

const { backend, users, createRequest, changeStatus, sendResponse } = setUpWorkflow();
const { firestore } = backend;
const USER_NAMES = ['admin', 'owner', 'staff'];

beforeAll(() =>
  Promise.all(
    USER_NAMES.map((name) =>
      firestore.doc(`users/${users[name].uid}`).update({ pushTokens: [`ios:${name}`] }),
    ),
  ),
);

const listUserNames = (uids) =>
  uids.map((uid) => USER_NAMES.find((name) => users[name].uid === uid)).sort();

const findNotifications = async ({ id }) =>
  (await firestore.collectionGroup('notifications').where('requestId', '==', id).get()).docs;

async function expectRecipients(request, expectedNames) {
  const snapshots = await findNotifications(request);
  const pushes = backend.pushMessages.filter(({ data }) => data.requestId === request.id);
  expect(listUserNames(snapshots.map(({ ref }) => ref.parent.parent.id))).toEqual(expectedNames);
  expect(listUserNames(pushes.map(({ data }) => data.recipientId))).toEqual(expectedNames);
}

/** Runs `callHandler` with nothing stored after its commit, and returns the trigger's event. */
async function commitWithoutDelivery({ id }, callHandler) {
  const before = await firestore.doc(`requests/${id}`).get();
  const { runTransaction } = Object.getPrototypeOf(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementation(async (update) => {
    const result = await runTransaction.call(firestore, update);
    jest.spyOn(firestore, 'batch').mockImplementation(() => {
      throw new Error('worker terminated');
    });
    return result;
  });
  await callHandler().finally(() => jest.restoreAllMocks());
  return { data: { before, after: await before.ref.get() } };
}

test('a repeated event of a new request notifies each staff member once', async () => {
  const request = await createRequest();
  await Promise.all([1, 2].map(() => notifyNewRequest(request.id, backend)));
  await notifyNewRequest(request.id, backend);
  await expectRecipients(request, ['admin', 'staff']);
});

test('the trigger delivers once what a terminated callable did not, to either side', async () => {
  const request = await createRequest();
  const events = [
    await commitWithoutDelivery(request, () => changeStatus(request, 'offer_sent')),
    await commitWithoutDelivery(request, () => sendResponse(request)),
  ];
  await expectRecipients(request, []);
  await Promise.all([...events, ...events].map((event) => handleRequestUpdate(event, backend)));
  await expectRecipients(request, ['owner', 'staff']);
});

test('a redelivery sends a push that a terminated worker left pending, and keeps the read mark', async () => {
  const request = await createRequest();
  await notifyNewRequest(request.id, {
    ...backend,
    sendPush: async () => ({ rejectedTokens: [] }),
  });
  const readAt = request.createdAt;
  for (const { ref } of await findNotifications(request))
    await ref.update({ isPushPending: true, readAt });

  await notifyNewRequest(request.id, backend);
  await expectRecipients(request, ['admin', 'staff']);
  expect((await findNotifications(request)).map((snapshot) => snapshot.data())).toMatchObject(
    Array(2).fill({ isPushPending: false, readAt }),
  );
});

test.each([
  ['staff', ['staff']],
  ['demotedStaff', ['admin', 'staff']],
])('a response to a request assigned to %s goes to %j', async (assigneeName, expectedNames) => {
  const request = await createRequest({ overrides: { assigneeId: users[assigneeName].uid } });
  await commitWithoutDelivery(request, () => changeStatus(request, 'offer_sent'));
  await sendResponse(request);
  await expectRecipients(request, expectedNames);
});

test("erasure removes the project's name from notifications, also those of a late event", async () => {
  const request = await createRequest({ projectName: 'فيلا تجريبية' });
  const readProjectNames = async () =>
    (await findNotifications(request)).map((snapshot) => snapshot.get('projectName') ?? null);
  await notifyNewRequest(request.id, backend);
  const event = await commitWithoutDelivery(request, () => changeStatus(request, 'offer_sent'));
  expect(await readProjectNames()).toEqual(Array(2).fill('فيلا تجريبية'));

  await anonymizeRequest(request.id, [], backend);
  expect(await readProjectNames()).toEqual([null, null]);
  await handleRequestUpdate(event, backend);
  expect(await readProjectNames()).toEqual([null, null, null]);
});

test('a notification expires after 90 days', async () => {
  const request = await createRequest({ now: new Date('2027-01-01T10:00Z') });
  await notifyNewRequest(request.id, backend);
  const [snapshot] = await findNotifications(request);
  expect(snapshot.get('expiresAt').toMillis()).toBe(Date.parse('2027-04-01T10:00Z'));
});
