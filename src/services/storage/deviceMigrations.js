/** Migrations of the entries that earlier releases stored on a device. */
import {
  assignLineIds,
  canMergeLines,
  deriveLineId,
  migrateDraftToVersion2,
  omitUndefined,
  roundToHundredths,
} from '@marmar/domain';

import { EMPTY_QUOTE_CART } from '../../utils/quoteCart/lists';

/**
 * Version 1 leaves the lines being sent in the cart, where they can be edited. Returns what was
 * added to `line` since, or all of it when it was edited in another way.
 */
function subtractSentLine(line, sentLines) {
  const sentLine = sentLines.find((candidate) => canMergeLines(candidate, line));
  if (!sentLine || line.quantity < sentLine.quantity) return [line];
  const quantity = roundToHundredths(line.quantity - sentLine.quantity);
  if (quantity > 0) return [{ ...line, quantity }];
  return line.note === sentLine.note ? [] : [line];
}

function convertToCheckout({ errorCode, payload: { userId, items, guest, ...values } }) {
  return { errorCode, values };
}

/** Version 1 is `{ items, submissions }`, where a submission has a `phase`. */
export function migrateQuoteCartToVersion2({ items, submissions }) {
  const { cartListId } = EMPTY_QUOTE_CART;
  const cartLines = items.map((storedLine, index) => {
    const { snapshotName, ...line } = { ...storedLine };
    return { ...line, id: deriveLineId(index), productName: snapshotName };
  });
  const outbox = submissions
    .filter(({ phase }) => phase === 'pending')
    .map(({ id, userId, payload }) => ({
      id,
      userId,
      payload,
      listId: cartListId,
      lines: assignLineIds(payload.items).map((line) => ({
        ...line,
        snapshotImageKey:
          cartLines.find(({ productId }) => productId === line.productId)?.snapshotImageKey ?? '',
      })),
    }));
  const sentLines = outbox.flatMap(({ lines }) => lines);
  const unnumberedSubmission = submissions.findLast(({ number }) => !number);
  const receipts = submissions
    .filter(({ number }) => number)
    .map(({ phase, ...receipt }) => ({
      ...receipt,
      listId: cartListId,
      isSeen: phase === 'acknowledged',
    }));
  return {
    userId: unnumberedSubmission?.userId ?? null,
    guest: unnumberedSubmission?.payload.guest ?? undefined,
    cartListId,
    lists: [
      {
        id: cartListId,
        lines: cartLines.flatMap((line) => subtractSentLine(line, sentLines)),
        checkout: unnumberedSubmission && convertToCheckout(unnumberedSubmission),
      },
    ],
    outbox,
    receipts,
    guestRequests: receipts
      .filter(({ userId }) => userId === null)
      .map(({ id, number }) => ({ id, number, lines: [] })),
  };
}

export function migrateRequestEditsToVersion2(editsByKey) {
  const migrateEdit = ({ value, baseValue, sentValue }) =>
    omitUndefined({
      value: migrateDraftToVersion2(value),
      baseValue: migrateDraftToVersion2(baseValue),
      sentValue: migrateDraftToVersion2(sentValue),
    });
  return Object.fromEntries(
    Object.entries(editsByKey).map(([key, edits]) => [
      key,
      edits.offerDraft ? { ...edits, offerDraft: migrateEdit(edits.offerDraft) } : edits,
    ]),
  );
}
