import { randomUUID } from 'node:crypto';

import { MAX_ATTACHMENT_BYTE_COUNT, MAX_ATTACHMENT_COUNT } from '@marmar/domain';

import { createPlanPdf } from '../../../dev/seed/createPlanPdf.js';
import { removeAttachment } from '../../../functions/src/attachments/removeAttachment.js';
import { DAILY_QUOTAS } from '../../../functions/src/attachments/reserveUploadQuota.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';
import { createLargePdf, setUpAttachments } from './setUpAttachments.js';

const PLAN = createPlanPdf();

const { backend, users, uploadFile, downloadFile, listExpiryTimes, ...workflow } =
  setUpAttachments();

const createClock = (isoTime) => ({ getNow: () => new Date(isoTime) });

test('returns a file of the maximum size unchanged', async () => {
  const bytes = createLargePdf(MAX_ATTACHMENT_BYTE_COUNT);
  const attachmentId = await uploadFile({ bytes });
  const request = await workflow.createRequest({ attachmentIds: [attachmentId] });
  expect((await downloadFile(request, attachmentId, users.owner)).equals(bytes)).toBe(true);
});

test('a retry stores and counts one file, and completes an interrupted call', async () => {
  const clock = createClock('2030-01-01T10:00Z');
  const upload = { uploadId: randomUUID() };
  const attachmentId = await uploadFile(upload, clock);
  expect(await uploadFile(upload, clock)).toBe(attachmentId);

  await backend.firestore.doc(`attachments/${attachmentId}`).update({ isComplete: false });
  await backend.firestore.doc(`attachments/${attachmentId}/chunks/0`).delete();
  const sendFile = () => workflow.createRequest({ attachmentIds: [attachmentId] });
  await expect(sendFile()).rejects.toMatchObject({ code: 'attachment-expired' });
  await uploadFile(upload, clock);

  expect(await downloadFile(await sendFile(), attachmentId)).toEqual(PLAN);
  expect((await backend.readDocument('uploadUsage/2030-01-01')).byteCount).toBe(PLAN.length);
});

describe('daily quotas', () => {
  const lateEvening = createClock('2030-02-01T21:59Z');

  test("concurrent guests stay within theirs, which spares accounts and ends at Cairo's midnight", async () => {
    const usage = backend.firestore.doc('uploadUsage/2030-02-01');
    await usage.set({ byteCount: DAILY_QUOTAS.guest.maxByteCount - 2 * PLAN.length });
    const uploads = Array.from({ length: 3 }, () => getRefusalCode(uploadFile({}, lateEvening)));
    expect((await Promise.all(uploads)).sort()).toEqual(['guest-upload-limit', null, null]);
    expect((await usage.get()).get('byteCount')).toBe(DAILY_QUOTAS.guest.maxByteCount);

    expect(await getRefusalCode(uploadFile({ user: users.owner }, lateEvening))).toBeNull();
    expect(await getRefusalCode(uploadFile({}, createClock('2030-02-01T22:00Z')))).toBeNull();
  });

  test('each customer has their own', async () => {
    const user = users.otherCustomer;
    await backend.firestore
      .doc(`users/${user.uid}/uploadUsage/2030-02-01`)
      .set({ byteCount: DAILY_QUOTAS.customer.maxByteCount });
    expect(await getRefusalCode(uploadFile({ user }, lateEvening))).toBe('account-upload-limit');
  });
});

describe('on a numbered request', () => {
  const attachFile = (request, fields) =>
    uploadFile({ user: users.staff, requestId: request.id, ...fields });

  test('staff add files up to the limit, a retry adds none, and the owner can open them', async () => {
    const request = await workflow.createRequest();
    const uploadIds = Array.from({ length: MAX_ATTACHMENT_COUNT }, () => randomUUID());
    const attachmentIds = [];
    for (const uploadId of uploadIds) attachmentIds.push(await attachFile(request, { uploadId }));
    await attachFile(request, { uploadId: uploadIds[0] });

    expect(await getRefusalCode(attachFile(request))).toBe('attachment-count');
    expect((await workflow.readRequest(request)).attachmentIds).toEqual(attachmentIds);
    expect(await downloadFile(request, attachmentIds[0], users.owner)).toEqual(PLAN);
  });

  test('a guest and the owner add none, and nobody does once it is final', async () => {
    const request = await workflow.createRequest();
    for (const user of [users.guest, users.owner])
      expect(await getRefusalCode(attachFile(request, { user }))).toBe('permission-denied');
    await workflow.changeStatus(request, 'cancelled');
    expect(await getRefusalCode(attachFile(request))).toBe('request-final');
  });

  test("staff remove their own file but not the customer's, and a copy keeps both", async () => {
    const customerFileId = await uploadFile();
    const source = await workflow.createRequest({ attachmentIds: [customerFileId] });
    const staffFileId = await attachFile(source);
    const copy = { id: randomUUID() };
    await workflow.changeStatus(source, 'cancelled');
    await workflow.callAction(createStaffRequest, copy, { sourceRequestId: source.id });
    const removeFile = (request, attachmentId) =>
      workflow.callAction(removeAttachment, request, { attachmentId });

    expect(await getRefusalCode(removeFile(source, customerFileId))).toBe('permission-denied');
    await removeFile(source, staffFileId);
    expect(await getRefusalCode(downloadFile(source, staffFileId))).toBe('not-found');
    for (const attachmentId of [customerFileId, staffFileId])
      expect(await downloadFile(copy, attachmentId, users.owner)).toEqual(PLAN);

    await removeFile(copy, staffFileId);
    expect(await listExpiryTimes(staffFileId)).toEqual([]);
  });
});
