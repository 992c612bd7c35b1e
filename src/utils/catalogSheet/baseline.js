/**
 * An exported row's baseline holds a hash of each of its cells. On import it tells the cells that
 * the user edited from those that a colleague changed in the catalog since the export.
 */
import { parseDecimal } from '@marmar/domain';

import { hashText } from '../hashText';
import { normalizeCell } from '../table';

/** `key` is a field's name, or the thickness of a price. A number is equal in every notation. */
function hashCell(productId, key, cell) {
  const text = String(normalizeCell(cell)).replace(/\s+/g, ' ');
  return hashText(
    `${productId}|${key}|${(/^[\d٠-٩]/.test(text) && parseDecimal(text)) || text}`,
  ).toString(36);
}

/** `cellEntries` is `[[key, cell]]`. */
export function createBaseline(productId, cellEntries) {
  return cellEntries.map(([key, cell]) => hashCell(productId, key, cell)).join(' ');
}

/** Returns `wasExported(key, cell)`. */
export function readBaseline(productId, baseline) {
  const hashes = new Set(String(baseline).split(' '));
  return (key, cell) => hashes.has(hashCell(productId, key, cell));
}
