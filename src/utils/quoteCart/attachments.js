/** A list's `attachments`, which move to the outbox and back with its lines. */
import { updateList } from './lists';

/** A refusal describes the files that were sent, so it ends with any change to them. */
export const updateListAttachments = (quoteCart, listId, updateAttachments) =>
  updateList(quoteCart, listId, ({ attachments = [], checkout }) => ({
    attachments: updateAttachments(attachments),
    checkout: checkout && { values: checkout.values },
  }));

/** The request's `attachmentIds`, which are absent without a file. */
export const listAttachmentIds = (attachments) =>
  attachments?.length > 0 ? attachments.map(({ attachmentId }) => attachmentId) : undefined;

export const listUnsentAttachmentIds = ({ lists }) =>
  lists.flatMap((list) => listAttachmentIds(list.attachments)).filter(Boolean);

/** Returns the `attachments` of `list` once a refused `submission` has given its own back. */
export function restoreAttachments(list, submission, expiredAttachmentIds = []) {
  if (!submission.attachments) return list.attachments;
  const sentAttachments = submission.attachments.map((attachment) =>
    expiredAttachmentIds.includes(attachment.attachmentId)
      ? { ...attachment, expiresAt: 0 }
      : attachment,
  );
  return [...sentAttachments, ...(list.attachments ?? [])];
}
