import { assignLineIds } from '@marmar/domain';

/** Returns the storage `[key, text]` of a cart that holds `lines`. Playwright cannot import src/. */
export function buildQuoteCartEntry(lines) {
  const lists = [{ id: 'first', lines: assignLineIds(lines) }];
  const value = { userId: null, cartListId: 'first', lists, outbox: [], receipts: [] };
  return ['marmar.quoteCart', JSON.stringify({ version: 2, value })];
}
