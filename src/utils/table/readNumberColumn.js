/** Reads a column of numbers, resolving `2,500` and `2.500` by the column's other cells. */
import { normalizeNumberText, parseDecimal } from '@marmar/domain/decimal';

export const AMBIGUOUS_PATTERN = /^(-?[1-9]\d{0,2})([.,])(\d{3})$/;

/** Returns the decimal separator that `text` proves its writer uses, or null. */
export function inferDecimalSeparator(text) {
  if (AMBIGUOUS_PATTERN.test(text) || parseDecimal(text) === null) return null;
  const [lastSeparator = null, previousSeparator] = (text.match(/[.,٫]/g) ?? []).reverse();
  if (lastSeparator === '٫') return null;
  if (lastSeparator !== previousSeparator) return lastSeparator;
  return lastSeparator === ',' ? '.' : ',';
}

/** Returns a number per cell, or null where the cell is empty, malformed or still ambiguous. */
export function readNumberColumn(cells) {
  const texts = cells.map((cell) => (typeof cell === 'string' ? normalizeNumberText(cell) : ''));
  const decimalSeparators = new Set(texts.map(inferDecimalSeparator).filter(Boolean));
  return cells.map((cell, index) => {
    if (typeof cell === 'number') return cell;
    const match = AMBIGUOUS_PATTERN.exec(texts[index]);
    if (!match || decimalSeparators.size === 0) return parseDecimal(texts[index]);
    if (decimalSeparators.size > 1) return null;
    const [, leadingDigits, separator, trailingDigits] = match;
    return Number(leadingDigits + (decimalSeparators.has(separator) ? '.' : '') + trailingDigits);
  });
}
