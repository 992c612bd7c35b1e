/** The edits that the cart makes to a line in place. Neither merges it with another line. */
import { createLineId, DomainError, lineFormSchema, MAX_CART_LINES } from '@marmar/domain';

/** Returns `{ quantity }` or `{ errorCode }`. */
export function parseQuantity(text, unit) {
  const { data, error } = lineFormSchema.safeParse({ unit, quantity: text });
  return error ? { errorCode: error.issues[0].message } : { quantity: data.quantity };
}

/**
 * An invalid `text` is kept as `quantityText` with a quantity of 0. It then survives a restart and
 * blocks sending, where the last valid keystroke would be sent unnoticed.
 */
export const setTypedQuantity = (lines, lineId, text) =>
  lines.map((line) => {
    if (line.id !== lineId) return line;
    const { quantity = 0, errorCode } = parseQuantity(text, line.unit);
    return { ...line, quantity, quantityText: errorCode && text };
  });

/** Returns the invalid text typed as the quantity of `line`, or undefined. */
export const getInvalidQuantityText = (line) =>
  line.quantity === 0 ? line.quantityText : undefined;

/** The skirting of a floor's rooms stays the original's, so that an edit of the copy leaves it. */
const copyLine = ({ roomPlan, ...line }) => ({
  ...line,
  id: createLineId(),
  roomPlan: roomPlan && { ...roomPlan, skirting: undefined },
});

/** Inserts a copy after the line of `lineId`. Throws a DomainError when `lines` is full. */
export function duplicateLine(lines, lineId) {
  if (lines.length >= MAX_CART_LINES)
    throw new DomainError('cart-full', `lines already has the maximum of ${MAX_CART_LINES}`);
  return lines.flatMap((line) => (line.id === lineId ? [line, copyLine(line)] : [line]));
}
