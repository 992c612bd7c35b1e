/** Stores a file as an unsent attachment. A repeated call continues where the last one stopped. */
import { createHmac } from 'node:crypto';

import { UNSENT_ATTACHMENT_RETENTION_MS } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getAttachmentReference, writeChunks } from './attachmentStorage.js';
import { prepareFile } from './prepareFile.js';
import { reserveUploadQuota } from './reserveUploadQuota.js';

const ATTACHMENT_ID_LENGTH = 32;

/** As random as `uploadId`. It covers the content, so no call can change a checked file's bytes. */
export const deriveAttachmentId = (uploadId, bytes) =>
  createHmac('sha256', uploadId).update(bytes).digest('hex').slice(0, ATTACHMENT_ID_LENGTH);

/** Returns the attachment's document. Only the call that creates it uses up quota. */
function createAttachment(reference, { caller, file }, dependencies) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) return snapshot.data();
    const attachment = {
      fileName: file.fileName,
      mimeType: file.mimeType,
      byteCount: file.bytes.length,
      uploaderId: caller.uid,
      requestId: null,
      isComplete: false,
      expiresAt: Timestamp.fromMillis(
        dependencies.getNow().getTime() + UNSENT_ATTACHMENT_RETENTION_MS,
      ),
    };
    await reserveUploadQuota(transaction, { caller, ...attachment }, dependencies);
    transaction.create(reference, attachment);
    return attachment;
  });
}

export async function storeAttachment(attachmentId, { caller, fileName, bytes }, dependencies) {
  const reference = getAttachmentReference(attachmentId, dependencies);
  const file = await prepareFile(fileName, bytes);
  const { isComplete, expiresAt } = await createAttachment(
    reference,
    { caller, file },
    dependencies,
  );
  if (isComplete) return;
  await writeChunks(attachmentId, { bytes: file.bytes, expiresAt }, dependencies);
  await reference.update({ isComplete: true });
}
