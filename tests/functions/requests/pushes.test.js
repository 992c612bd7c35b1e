import { notifyNewRequest } from '../../../functions/src/submissions/notifyNewRequest.js';
import { setUpWorkflow } from './setUpWorkflow.js';

jest.mock('firebase-functions/logger');

const { backend, users, createRequest, readRequest, changeStatus, sendResponse } = setUpWorkflow();

const OWNER_TOKEN = 'android:owner';
const STAFF_TOKEN = 'ios:staff';

const listPushTexts = (request, token) =>
  backend.pushMessages
    .filter(
      ({ tokens, data }) => data.requestId === request.id && (!token || tokens.includes(token)),
    )
    .map(({ text }) => text);

beforeAll(async () => {
  await backend.firestore.doc(`users/${users.owner.uid}`).update({ pushTokens: [OWNER_TOKEN] });
  await backend.firestore.doc(`users/${users.staff.uid}`).update({ pushTokens: [STAFF_TOKEN] });
});

test('pushes every committed status change to the customer', async () => {
  const request = await createRequest();
  for (const status of ['under_review', 'offer_sent', 'contacted', 'offer_sent', 'closed'])
    await changeStatus(request, status);
  await expect(changeStatus(request, 'cancelled')).rejects.toThrow('final status');
  expect(listPushTexts(request, OWNER_TOKEN)).toEqual(
    ['قيد المراجعة', 'تم إرسال العرض', 'سُحب العرض لتعديله', 'تم إرسال العرض المعدّل', 'مغلق'].map(
      (label) => `الطلب ${request.number}: ${label}`,
    ),
  );
});

test('pushes nothing to a guest or to a customer with notifications off', async () => {
  const mutedUser = await backend.createUser({ pushTokens: ['ios:muted'], notifyEnabled: false });
  for (const user of [null, mutedUser]) {
    const request = await createRequest({ user });
    await changeStatus(request, 'offer_sent');
    expect(listPushTexts(request)).toEqual([]);
  }
});

test.each([
  ['fails', () => Promise.reject(new Error('gateway is unavailable'))],
  ['never settles', () => new Promise(() => {})],
])('changes the status when sendPush %s', async (_, implementation) => {
  const request = await createRequest();
  const sendPush = jest.fn(implementation);
  expect(await changeStatus(request, 'contacted', { dependencies: { sendPush } })).toMatchObject({
    revision: 2,
  });
  expect(sendPush).toHaveBeenCalledTimes(1);
  expect((await readRequest(request)).status).toBe('contacted');
});

test('tells staff of a new request, outside its numbering, and of its cancellation', async () => {
  const request = await createRequest();
  expect(listPushTexts(request)).toEqual([]);
  await notifyNewRequest(request.id, backend);
  await changeStatus(request, 'cancelled', { caller: users.owner });
  expect(listPushTexts(request, STAFF_TOKEN)).toEqual([
    `الطلب ${request.number}: طلب جديد`,
    `الطلب ${request.number}: ألغاه العميل`,
  ]);
});

test('tells staff of neither a refused request nor one that staff entered', async () => {
  const staffRequest = await createRequest({
    overrides: { statusHistory: [{ status: 'submitted', byStaffId: users.admin.uid }] },
  });
  for (const request of [{ id: 'refused' }, staffRequest]) {
    await notifyNewRequest(request.id, backend);
    expect(listPushTexts(request)).toEqual([]);
  }
});

test('tells staff once of a response that is sent twice', async () => {
  const request = await createRequest();
  await changeStatus(request, 'offer_sent');
  await sendResponse(request);
  await sendResponse(request);
  expect(listPushTexts(request, STAFF_TOKEN)).toEqual([
    `الطلب ${request.number}: قبل العميل العرض`,
  ]);
});
