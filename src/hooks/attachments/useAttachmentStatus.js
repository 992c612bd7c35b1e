import { MAX_ATTACHMENT_COUNT } from '@marmar/domain';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../state/useStoreSelector';

function describeAttachment(attachment, entries, nowMs) {
  if (attachment.attachmentId) {
    const error = attachment.expiresAt <= nowMs ? { code: 'attachment-expired' } : undefined;
    return { attachment, error };
  }
  const entry = entries.find(({ file }) => file.uploadId === attachment.uploadId);
  if (!entry) return { attachment, error: { code: 'attachment-interrupted' } };
  return { attachment, ...entry, isUploading: !entry.error };
}

function getBlockingErrorCode(rows) {
  if (rows.length > MAX_ATTACHMENT_COUNT) return 'attachment-count';
  if (rows.some(({ error }) => error)) return 'attachments-failed';
  return rows.some(({ isUploading }) => isUploading) ? 'attachments-uploading' : null;
}

/**
 * An unsent attachment is `{ uploadId, fileName, byteCount?, source }`, with `attachmentId` and
 * `expiresAt` once uploaded. Returns `rows` of `{ attachment, file?, isUploading?, error? }`, and
 * the `errorCode` that prevents sending them.
 */
export function useAttachmentStatus(attachments) {
  const { queue } = useServices().attachmentUploader;
  const entries = useStoreSelector(queue, (state) => state.entries);
  // A file that expires while the screen is open is marked by the server's refusal.
  const [nowMs] = useState(Date.now);
  const rows = attachments.map((attachment) => describeAttachment(attachment, entries, nowMs));
  return { rows, errorCode: getBlockingErrorCode(rows) };
}
