import { assignLineIds } from '@marmar/domain';

import { EMPTY_QUOTE_CART, updateCartLines } from '../../src/utils/quoteCart/lists.js';

/** Returns the storage `[key, text]` of a cart that holds `lines`. */
export function buildQuoteCartEntry(lines) {
  const value = updateCartLines(EMPTY_QUOTE_CART, () => assignLineIds(lines));
  return ['marmar.quoteCart', JSON.stringify({ version: 2, value })];
}
