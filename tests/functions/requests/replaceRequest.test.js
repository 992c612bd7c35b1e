import { randomUUID } from 'node:crypto';

import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { saveInternalNote } from '../../../functions/src/requests/internalEdits.js';
import { getRefusalCode, PLAIN_OFFER, setUpWorkflow } from './setUpWorkflow.js';

const {
  backend,
  users,
  createRequest,
  readRequest,
  readInternal,
  callAction,
  changeStatus,
  sendResponse,
} = setUpWorkflow();

async function copyRequest(source, options, id = randomUUID()) {
  const data = { sourceRequestId: source.id, ...options };
  return { id, ...(await callAction(createStaffRequest, { id }, data)) };
}

test('links both requests, carries the note and responses, and counts them as one', async () => {
  const now = new Date('2026-05-05T10:00Z');
  const source = await createRequest({ now });
  await changeStatus(source, 'offer_sent');
  await sendResponse(source, { comment: 'موافق' });
  for (const status of ['contacted', 'offer_sent']) await changeStatus(source, status);
  await callAction(saveInternalNote, source, { internalNote: 'يريد معاينة الألواح' });

  const copy = await copyRequest(source, { dependencies: { getNow: () => now } });
  expect(await readRequest(source)).toMatchObject({
    status: 'cancelled',
    replacedByRequestId: copy.id,
    replacedByNumber: copy.number,
  });
  expect(await readRequest(copy)).toMatchObject({
    replacesRequestId: source.id,
    replacesNumber: source.number,
    offerResponses: [{ requestNumber: source.number, decision: 'accepted', comment: 'موافق' }],
  });
  expect((await readInternal(copy)).internalNote).toBe('يريد معاينة الألواح');
  expect((await backend.readDocument(`users/${users.owner.uid}`)).latestNotification.text).toBe(
    `الطلب ${source.number}: حلّ محله ${copy.number}`,
  );

  await changeStatus(copy, 'offer_sent', { offer: { ...PLAIN_OFFER, total: 40_000 } });
  expect(await getRefusalCode(sendResponse(source, { offerVersion: 2 }))).toBe('request-replaced');
  await sendResponse(copy, { comment: 'موافق' });
  expect((await readRequest(copy)).offerResponses).toMatchObject([
    { total: 45_000 },
    { total: 40_000 },
  ]);
  const stats = await backend.readDocument('dailyStats/2026-05-05');
  expect(stats.statusCounts).toEqual({ submitted: 0, contacted: 0, offer_sent: 1 });
  expect(Object.values(stats.productCounts)).toEqual([1]);
  expect(stats).toMatchObject({
    requestCount: 1,
    respondedCount: 1,
    offeredCount: 1,
    offeredPiastres: 4_000_000,
  });
});

test('replaces a request once, and answers a retry with the same copy', async () => {
  const source = await createRequest();
  const copy = await copyRequest(source, { expectedRevision: 1 });
  expect(await copyRequest(source, { expectedRevision: 1 }, copy.id)).toEqual(copy);
  expect(await getRefusalCode(copyRequest(source, { caller: users.admin }))).toBe(
    'request-replaced',
  );
});

test('refuses to replace a request that was accepted during the confirmation', async () => {
  const source = await createRequest();
  const { revision: expectedRevision } = await changeStatus(source, 'offer_sent');
  await sendResponse(source);
  expect(await getRefusalCode(copyRequest(source, { expectedRevision }))).toBe('stale-revision');
});

test('the copy of a closed request is a new sale and leaves it unchanged', async () => {
  const source = await createRequest();
  await changeStatus(source, 'offer_sent');
  await sendResponse(source);
  await changeStatus(source, 'closed', { saleOutcome: { result: 'won' } });
  const expectedSource = await readRequest(source);
  const copy = await readRequest(await copyRequest(source));
  expect(await readRequest(source)).toEqual(expectedSource);
  expect([copy.replacesRequestId, copy.offerResponses]).toEqual([undefined, undefined]);
});
