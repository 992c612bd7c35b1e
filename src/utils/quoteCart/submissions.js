/**
 * Sending moves a list's lines to the `outbox`, where nothing can edit them. A number turns the
 * submission into a receipt, and a refusal moves its lines back.
 */
import { concatenateLines, omitUndefined, selectRequestFields } from '@marmar/domain';

import { getCartList, updateList } from './lists';

const CATALOG_ERROR_CODES = ['product-unavailable', 'thickness-unavailable'];

/** A guest's submission or receipt stays visible after sign-in. */
export const isVisibleTo = (record, userId) => record.userId === null || record.userId === userId;

/** Returns the cart's unsettled submission that `userId` (null for a guest) may see. */
export const findCartSubmission = ({ outbox, cartListId }, userId) =>
  outbox.find((submission) => submission.listId === cartListId && isVisibleTo(submission, userId));

export const findLastReceipt = ({ receipts }, userId) =>
  receipts.findLast((receipt) => isVisibleTo(receipt, userId));

/** `details` is the output of a Checkout schema. `payload` is the document that every attempt writes. */
export function enqueueSubmission(quoteCart, { id, userId, details }) {
  const { id: listId, lines, checkout } = getCartList(quoteCart);
  const payload = omitUndefined({
    userId,
    guest: null,
    ...details,
    items: lines.map(selectRequestFields),
  });
  const values = omitUndefined({ guest: details.guest, ...checkout?.values });
  return {
    ...updateList(quoteCart, listId, () => ({ lines: [], checkout: { values } })),
    outbox: [...quoteCart.outbox, { id, userId, listId, lines, payload }],
    // An earlier number would read as the confirmation of this submission.
    receipts: quoteCart.receipts.filter((receipt) => !isVisibleTo(receipt, userId)),
  };
}

/** Applies the `{ number }` or `{ errorCode }` of submission `id`, unless it is already settled. */
export function settleSubmission(quoteCart, id, { number, errorCode }) {
  const submission = quoteCart.outbox.find((candidate) => candidate.id === id);
  if (!submission) return quoteCart;
  const { userId, listId } = submission;
  const outbox = quoteCart.outbox.filter((candidate) => candidate !== submission);
  if (number) {
    const receipts = [
      ...quoteCart.receipts.filter((receipt) => receipt.userId !== userId),
      { id, userId, number, isSeen: false },
    ];
    return updateList({ ...quoteCart, outbox, receipts }, listId, ({ checkout }) => ({
      checkout: isVisibleTo(submission, quoteCart.userId) ? undefined : checkout,
    }));
  }
  const refusalCode = CATALOG_ERROR_CODES.includes(errorCode) ? 'catalog-changed' : errorCode;
  return updateList({ ...quoteCart, outbox }, listId, ({ lines, checkout }) => ({
    lines: concatenateLines(submission.lines, lines),
    // After the sender's sign-out, `checkout` is absent or another person's.
    checkout:
      checkout && isVisibleTo(submission, quoteCart.userId)
        ? { ...checkout, errorCode: refusalCode }
        : checkout,
  }));
}

export function markReceiptSeen(quoteCart, id) {
  const receipts = quoteCart.receipts.map((receipt) =>
    receipt.id === id ? { ...receipt, isSeen: true } : receipt,
  );
  return { ...quoteCart, receipts };
}
