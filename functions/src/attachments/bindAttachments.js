/** Gives uploaded files to one request, in its transaction. No chunk is read or written. */
import { DomainError } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { getAttachmentReference } from './attachmentStorage.js';

/** `senderId` may send their own uploads, and those of a guest, made before signing in. */
function isBindable(attachment, senderId, now) {
  return (
    attachment?.isComplete &&
    attachment.requestId === null &&
    attachment.expiresAt.toDate() > now &&
    [null, senderId].includes(attachment.uploaderId)
  );
}

/**
 * Returns a request's `attachments`, as `[{ id, fileName, mimeType, byteCount }]`, or undefined
 * without any. Throws unless every file can be bound. Only reads.
 */
export async function resolveAttachments(transaction, { attachmentIds, senderId }, dependencies) {
  if (!attachmentIds?.length) return undefined;
  const snapshots = await transaction.getAll(
    ...attachmentIds.map((attachmentId) => getAttachmentReference(attachmentId, dependencies)),
  );
  const expiredAttachmentIds = snapshots
    .filter((snapshot) => !isBindable(snapshot.data(), senderId, dependencies.getNow()))
    .map(({ id }) => id);
  if (expiredAttachmentIds.length > 0) {
    throw new DomainError(
      'attachment-expired',
      `attachments [${expiredAttachmentIds}] are unknown, expired, bound or another user's`,
      { expiredAttachmentIds },
    );
  }
  return snapshots.map((snapshot) => {
    const { fileName, mimeType, byteCount } = snapshot.data();
    return { id: snapshot.id, fileName, mimeType, byteCount };
  });
}

/** Only writes. Each update triggers `endChunkExpiry`. */
export function bindAttachments(transaction, { id, attachmentIds = [] }, dependencies) {
  for (const attachmentId of attachmentIds) {
    transaction.update(getAttachmentReference(attachmentId, dependencies), {
      requestId: id,
      uploaderId: null,
      expiresAt: FieldValue.delete(),
    });
  }
}
