import { getRefusalCode, setUpWorkflow } from './setUpWorkflow.js';

const { backend, users, createRequest, readRequest, changeStatus, sendResponse } = setUpWorkflow();

let request;
beforeEach(async () => {
  request = await createRequest();
  await changeStatus(request, 'offer_sent');
});

const getResponseCode = (options) => getRefusalCode(sendResponse(request, options));
const readDecisions = async () =>
  (await readRequest(request)).offerResponses.map(({ decision }) => decision);

test('takes a response from the owner alone', async () => {
  for (const caller of [users.otherCustomer, users.staff])
    expect(await getResponseCode({ caller })).toBe('permission-denied');
});

test('keeps every response through a revision, and changes no status', async () => {
  await sendResponse(request, { decision: 'declined', comment: '<b>x</b>' });
  expect(await sendResponse(request)).toEqual({ revision: 4 });
  expect((await readRequest(request)).status).toBe('offer_sent');
  await changeStatus(request, 'contacted');
  await changeStatus(request, 'offer_sent');
  await sendResponse(request, { offerVersion: 2, decision: 'change_requested' });

  const at = expect.anything();
  expect((await readRequest(request)).offerResponses).toEqual([
    { offerVersion: 1, decision: 'declined', comment: '<b>x</b>', at },
    { offerVersion: 1, decision: 'accepted', total: 45000, at },
    { offerVersion: 2, decision: 'change_requested', at },
  ]);
});

test('refuses to reverse an acceptance', async () => {
  await sendResponse(request);
  expect(await getResponseCode({ decision: 'declined' })).toBe('offer-accepted');
  expect(await readDecisions()).toEqual(['accepted']);
});

test('stores and announces 10 responses to an offer, and allows more to its revision', async () => {
  const codes = [];
  for (let index = 0; index < 12; index += 1)
    codes.push(await getResponseCode({ decision: 'change_requested', comment: `تعليق ${index}` }));
  expect(codes).toEqual([...Array(10).fill(null), 'response-limit', 'response-limit']);
  const notifications = await backend.firestore
    .collection(`users/${users.staff.uid}/notifications`)
    .where('requestId', '==', request.id)
    .get();
  expect(notifications.size).toBe(10);

  await changeStatus(request, 'contacted');
  await changeStatus(request, 'offer_sent');
  expect(await getResponseCode({ offerVersion: 2 })).toBeNull();
});

test('a retry adds nothing, even after a later response and the closure', async () => {
  const responses = [{ responseId: 'first', decision: 'declined' }, { responseId: 'second' }];
  for (const response of responses) await sendResponse(request, response);
  await changeStatus(request, 'closed');
  for (const response of responses) expect(await getResponseCode(response)).toBeNull();
  expect(await readDecisions()).toEqual(['declined', 'accepted']);
});

test('records a response that was edited after its reply was lost', async () => {
  await sendResponse(request, { responseId: 'first', decision: 'declined' });
  await sendResponse(request, { responseId: 'first' });
  expect(await readDecisions()).toEqual(['declined', 'accepted']);
});

test('refuses an expired, withdrawn or superseded offer and a closed request', async () => {
  const dependencies = { getNow: () => new Date('2099-01-02T00:00Z') };
  expect(await getResponseCode({ dependencies })).toBe('offer-expired');
  await changeStatus(request, 'contacted');
  expect(await getResponseCode()).toBe('offer-withdrawn');
  await changeStatus(request, 'offer_sent');
  expect(await getResponseCode()).toBe('offer-superseded');
  await changeStatus(request, 'closed');
  expect(await getResponseCode({ offerVersion: 2 })).toBe('request-final');
});
