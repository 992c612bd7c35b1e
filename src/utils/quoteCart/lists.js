/**
 * The device's `quoteCart`. Its parts share one stored entry, so that a line moves between them in
 * one atomic write:
 * - `lists`: `{ id, name?, lines, checkout? }`, one for each project, and one of them the cart.
 *   `checkout` holds the `values` typed at Checkout and the `errorCode` of a refused send.
 *   A list may also have `attachments`: see attachments.js.
 * - `guest`: the contact details typed at Checkout, which every list shares.
 * - `outbox` and `receipts`: see submissions.js. `guestRequests`: see guestRequests.js.
 * - `userId`: who was last signed in, and so owns what was typed.
 */
export const EMPTY_QUOTE_CART = {
  userId: null,
  cartListId: 'first',
  lists: [{ id: 'first', lines: [] }],
  outbox: [],
  receipts: [],
  guestRequests: [],
};

export const getCartList = ({ lists, cartListId }) => lists.find(({ id }) => id === cartListId);

/** True when `list` holds nothing to send. */
export const isListEmpty = ({ lines, attachments }) => lines.length === 0 && !attachments?.length;

/** Merges `getChanges(list)` into the list of `listId`. */
export function updateList(quoteCart, listId, getChanges) {
  const lists = quoteCart.lists.map((list) =>
    list.id === listId ? { ...list, ...getChanges(list) } : list,
  );
  return { ...quoteCart, lists };
}

/** A refusal describes the lines that were sent, so it ends with any change to them. */
export const updateCartLines = (quoteCart, updateLines) =>
  updateList(quoteCart, quoteCart.cartListId, ({ lines, checkout }) => ({
    lines: updateLines(lines),
    checkout: checkout && { values: checkout.values },
  }));

/** Merges `getChanges(values)` into the values typed at Checkout, which include `guest`. */
export function updateCheckoutValues(quoteCart, getChanges) {
  const { id, checkout } = getCartList(quoteCart);
  const typedValues = { ...checkout?.values, guest: quoteCart.guest };
  const { guest, ...values } = { ...typedValues, ...getChanges(typedValues) };
  return updateList({ ...quoteCart, guest }, id, () => ({ checkout: { ...checkout, values } }));
}

/**
 * Signing in keeps everything. After a sign-out only the lists and unsettled submissions stay, both
 * without their files.
 */
export function switchUser(quoteCart, userId) {
  if ([null, userId].includes(quoteCart.userId)) return { ...quoteCart, userId };
  const { cartListId } = quoteCart;
  const outbox = quoteCart.outbox.map(({ attachments, ...submission }) => submission);
  const lists = quoteCart.lists.map(({ checkout, attachments, ...list }) => list);
  return { ...EMPTY_QUOTE_CART, userId, cartListId, lists, outbox };
}
