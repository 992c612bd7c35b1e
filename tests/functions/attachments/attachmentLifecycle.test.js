import { randomUUID } from 'node:crypto';

import { UNSENT_ATTACHMENT_RETENTION_MS } from '@marmar/domain';

import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { endChunkExpiry } from '../../../functions/src/attachments/attachmentStorage.js';
import { claimAttachment } from '../../../functions/src/attachments/claimAttachment.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { numberRequest } from '../../../functions/src/submissions/numberRequest.js';
import { buildSubmission } from '../../support/factories.js';
import { getRefusalCode, PLAIN_OFFER } from '../requests/setUpWorkflow.js';
import { createLargePdf, setUpAttachments } from './setUpAttachments.js';

jest.mock('firebase-functions/logger');

const { backend, users, uploadFile, downloadFile, listExpiryTimes, ...workflow } =
  setUpAttachments();

async function writeSubmission(attachmentIds, user) {
  const id = randomUUID();
  await backend.firestore
    .doc(`requests/${id}`)
    .set(buildSubmission({ user, items: [], attachmentIds }));
  return { id };
}

async function submitFiles(attachmentIds, user) {
  const { id } = await writeSubmission(attachmentIds, user);
  await numberRequest(id, backend);
  return { id, ...(await backend.readDocument(`submissionResults/${id}`)) };
}

test('a request of files alone is numbered, ends their expiry and takes a plain offer', async () => {
  const upload = { uploadId: randomUUID(), bytes: createLargePdf(1_000_001) };
  const attachmentId = await uploadFile(upload);
  const [expiryTime, ...chunkExpiryTimes] = await listExpiryTimes(attachmentId);
  expect(expiryTime).toBeGreaterThan(Date.now());
  expect(Math.min(...chunkExpiryTimes)).toBeGreaterThan(expiryTime);

  const request = await submitFiles([attachmentId], users.owner);
  await Promise.all([endChunkExpiry(attachmentId, backend), endChunkExpiry(attachmentId, backend)]);
  await uploadFile(upload);
  expect(await listExpiryTimes(attachmentId)).toEqual([null, null, null]);

  await workflow.changeStatus(request, 'offer_sent');
  expect(await workflow.readRequest(request)).toMatchObject({
    items: [],
    attachments: [{ id: attachmentId, mimeType: 'application/pdf', byteCount: 1_000_001 }],
    offer: { total: PLAIN_OFFER.total },
  });
});

test("names each expired, unknown or other account's file in the refusal, and binds none", async () => {
  const validId = await uploadFile();
  const expiredAttachmentIds = [
    await uploadFile({}, { getNow: () => new Date(Date.now() - UNSENT_ATTACHMENT_RETENTION_MS) }),
    'unknown',
    await uploadFile({ user: users.otherCustomer }),
  ];
  expect(await submitFiles([validId, ...expiredAttachmentIds])).toMatchObject({
    errorCode: 'attachment-expired',
    expiredAttachmentIds,
  });
  expect(await submitFiles([validId])).toHaveProperty('number');
});

test('refuses a request with neither a line nor a file, or with a repeated id', async () => {
  const attachmentId = await uploadFile();
  for (const attachmentIds of [[], [attachmentId, attachmentId]])
    expect((await submitFiles(attachmentIds)).errorCode).toBe('request-invalid');
});

test('binds a file to one of two concurrent requests', async () => {
  const attachmentIds = [await uploadFile()];
  const results = await Promise.all([submitFiles(attachmentIds), submitFiles(attachmentIds)]);
  expect(results.map(({ errorCode }) => errorCode).sort()).toEqual([
    'attachment-expired',
    undefined,
  ]);
});

test("listing another request's file in an unnumbered request gives no access to it", async () => {
  const attachmentId = await uploadFile();
  await submitFiles([attachmentId]);
  const request = await writeSubmission([attachmentId], users.otherCustomer);
  expect(await getRefusalCode(downloadFile(request, attachmentId, users.otherCustomer))).toBe(
    'not-found',
  );
});

test("a phone request binds staff's uploads, which outlast their account", async () => {
  const caller = await backend.createUser({ role: 'staff' });
  const [attachmentId, laterId] = [
    await uploadFile({ user: caller }),
    await uploadFile({ user: caller }),
  ];
  const request = { id: randomUUID() };
  const data = { caller, checkout: buildSubmission({}), items: [] };
  const createRequest = (attachmentIds) =>
    workflow.callAction(createStaffRequest, request, { ...data, attachmentIds });

  expect(await createRequest([attachmentId])).toEqual(await createRequest([attachmentId]));
  expect(await getRefusalCode(createRequest([attachmentId, laterId]))).toBe(
    'request-already-created',
  );
  await eraseAccount(caller, backend);
  expect(await listExpiryTimes(attachmentId)).toEqual([null, expect.any(Number)]);
});

test("account deletion removes sent, unsent and staff's files, and their names", async () => {
  const user = await backend.createUser();
  const [sentId, unsentId] = [await uploadFile(), await uploadFile({ user })];
  const request = await submitFiles([sentId], user);
  const staffFileId = await uploadFile({ user: users.staff, requestId: request.id });

  await eraseAccount(user, backend);
  expect(await Promise.all([sentId, unsentId, staffFileId].map(listExpiryTimes))).toEqual([
    [],
    [],
    [],
  ]);
  expect(JSON.stringify(await workflow.readRequest(request))).not.toMatch(/attachment|\.pdf/);
  expect(await backend.firestore.doc(`users/${user.uid}`).listCollections()).toEqual([]);
});

test("account deletion removes a claimed guest upload, but no sent or other account's file", async () => {
  const user = await backend.createUser();
  const attachmentIds = [
    await uploadFile(),
    await uploadFile(),
    await uploadFile({ user: users.otherCustomer }),
    'unknown',
  ];
  await submitFiles([attachmentIds[1]]);
  for (const attachmentId of attachmentIds)
    await backend.callHandler(claimAttachment, user, { attachmentId });

  await eraseAccount(user, backend);
  const expiryTimes = await Promise.all(attachmentIds.map(listExpiryTimes));
  expect(expiryTimes.map((times) => times.length)).toEqual([0, 2, 2, 0]);
});
