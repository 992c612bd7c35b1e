/**
 * Sending moves a list's lines to the `outbox`, where nothing can edit them. A number turns the
 * submission into that list's receipt, and a refusal moves its lines back.
 */
import {
  concatenateLines,
  hashClaimToken,
  omitUndefined,
  selectRequestFields,
} from '@marmar/domain';

import { listAttachmentIds, restoreAttachments } from './attachments';
import { addGuestRequest } from './guestRequests';
import { getCartList, isListEmpty, updateList } from './lists';

const CATALOG_ERROR_CODES = ['product-unavailable', 'thickness-unavailable'];

/** A guest's submission or receipt stays visible after sign-in. */
export const isVisibleTo = (record, userId) => record.userId === null || record.userId === userId;

const isListRecord = (record, listId, userId) =>
  record.listId === listId && isVisibleTo(record, userId);

/** Returns the list's last submission or receipt that `userId` (null for a guest) may see. */
export const findListRecord = (records, listId, userId) =>
  records.findLast((record) => isListRecord(record, listId, userId));

export const findCartSubmission = ({ outbox, cartListId }, userId) =>
  findListRecord(outbox, cartListId, userId);

export const findLastReceipt = ({ receipts, cartListId }, userId) =>
  findListRecord(receipts, cartListId, userId);

/**
 * `details` is the output of a Checkout schema, and only a guest has a `claimToken`. `payload` is
 * the document that every attempt writes.
 */
export function enqueueSubmission(quoteCart, { id, userId, details, sentAt, claimToken }) {
  const { id: listId, lines, attachments, checkout } = getCartList(quoteCart);
  const payload = omitUndefined({
    userId,
    guest: null,
    ...details,
    claimTokenHash: claimToken && hashClaimToken(claimToken),
    items: lines.map(selectRequestFields),
    attachmentIds: listAttachmentIds(attachments),
  });
  return {
    ...updateList(quoteCart, listId, () => ({
      lines: [],
      attachments: undefined,
      checkout: { values: { ...checkout?.values } },
    })),
    guest: quoteCart.guest ?? details.guest,
    outbox: [
      ...quoteCart.outbox,
      { id, userId, listId, lines, attachments, payload, sentAt, claimToken },
    ],
    // An earlier number would read as the confirmation of this submission.
    receipts: quoteCart.receipts.filter((receipt) => !isListRecord(receipt, listId, userId)),
  };
}

function applyNumber(quoteCart, submission, number) {
  const { id, userId, listId } = submission;
  const { lists, outbox, receipts, guest, guestRequests } = quoteCart;
  const numberedCart = {
    ...quoteCart,
    receipts: [...receipts, { id, userId, listId, number, isSeen: false }],
    guestRequests: userId ? guestRequests : addGuestRequest(guestRequests, submission, number),
  };
  // After the sender's sign-out, whatever is typed is another person's.
  if (!isVisibleTo(submission, quoteCart.userId)) return numberedCart;
  const hasUnsentList = outbox.length > 0 || !lists.every(isListEmpty);
  return {
    ...updateList(numberedCart, listId, () => ({ checkout: undefined })),
    guest: !userId && hasUnsentList ? guest : undefined,
  };
}

function applyRefusal(quoteCart, submission, { errorCode, expiredAttachmentIds }) {
  const refusalCode = CATALOG_ERROR_CODES.includes(errorCode) ? 'catalog-changed' : errorCode;
  return updateList(quoteCart, submission.listId, ({ lines, checkout, ...list }) => ({
    lines: concatenateLines(submission.lines, lines),
    attachments: restoreAttachments(list, submission, expiredAttachmentIds),
    // After the sender's sign-out, `checkout` is absent or another person's.
    checkout:
      checkout && isVisibleTo(submission, quoteCart.userId)
        ? { ...checkout, errorCode: refusalCode }
        : checkout,
  }));
}

/** Applies the `{ number }` or `{ errorCode }` of submission `id`, unless it is already settled. */
export function settleSubmission(quoteCart, id, { number, ...refusal }) {
  const submission = quoteCart.outbox.find((candidate) => candidate.id === id);
  if (!submission) return quoteCart;
  const outbox = quoteCart.outbox.filter((candidate) => candidate !== submission);
  return number
    ? applyNumber({ ...quoteCart, outbox }, submission, number)
    : applyRefusal({ ...quoteCart, outbox }, submission, refusal);
}

export function markReceiptSeen(quoteCart, id) {
  const receipts = quoteCart.receipts.map((receipt) =>
    receipt.id === id ? { ...receipt, isSeen: true } : receipt,
  );
  return { ...quoteCart, receipts };
}
