/**
 * The device's `quoteCart`. Its parts share one stored entry, so that a line moves between them in
 * one atomic write:
 * - `lists`: `{ id, lines, checkout? }`, one of them the cart. `checkout` holds the `values` typed
 *   at Checkout and the `errorCode` of a refused send.
 * - `outbox` and `receipts`: see submissions.js.
 * - `userId`: who was last signed in, and so owns what was typed.
 */
export const EMPTY_QUOTE_CART = {
  userId: null,
  cartListId: 'first',
  lists: [{ id: 'first', lines: [] }],
  outbox: [],
  receipts: [],
};

export const getCartList = ({ lists, cartListId }) => lists.find(({ id }) => id === cartListId);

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

/** Merges `getChanges(values)` into the values typed at Checkout. */
export const updateCheckoutValues = (quoteCart, getChanges) =>
  updateList(quoteCart, quoteCart.cartListId, ({ checkout = { values: {} } }) => ({
    checkout: { ...checkout, values: { ...checkout.values, ...getChanges(checkout.values) } },
  }));

/** Signing in keeps everything. After a sign-out only the lines and unsettled submissions stay. */
export function switchUser(quoteCart, userId) {
  if ([null, userId].includes(quoteCart.userId)) return { ...quoteCart, userId };
  const lists = quoteCart.lists.map(({ checkout, ...list }) => list);
  return { ...quoteCart, userId, lists, receipts: [] };
}
