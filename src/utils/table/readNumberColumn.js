/** Reads a column of numbers, resolving `2,500` and `2.500` by the column's other cells. */
import { normalizeNumberText, parseDecimal } from '@marmar/domain/decimal';

const AMBIGUOUS_PATTERN = /^(-?[1-9]\d{0,2})([.,])(\d{3})$/;

/** Returns the decimal separator that `text` proves its writer uses, or null. */
function inferDecimalSeparator(text) {
  if (AMBIGUOUS_PATTERN.test(text) || parseDecimal(text) === null) return null;
  const [lastSeparator = null, previousSeparator] = (text.match(/[.,٫]/g) ?? []).reverse();
  if (lastSeparator === '٫') return null;
  if (lastSeparator !== previousSeparator) return lastSeparator;
  return lastSeparator === ',' ? '.' : ',';
}

/** Returns the decimal separator that `numberTexts` prove: '.', ',', 'mixed', or undefined for none. */
export function findCommonSeparator(numberTexts) {
  const separators = new Set(
    numberTexts.flatMap((text) => inferDecimalSeparator(normalizeNumberText(text)) ?? []),
  );
  return separators.size > 1 ? 'mixed' : [...separators][0];
}

/** Returns null for a number that is malformed, or ambiguous under `decimalSeparator`. */
export function parseNumber(numberText, decimalSeparator) {
  const match = AMBIGUOUS_PATTERN.exec(normalizeNumberText(numberText));
  if (!match || !decimalSeparator) return parseDecimal(numberText);
  if (decimalSeparator === 'mixed') return null;
  const [, leadingDigits, separator, trailingDigits] = match;
  return Number(leadingDigits + (separator === decimalSeparator ? '.' : '') + trailingDigits);
}

/** Returns a number per cell, or null where the cell is empty, malformed or still ambiguous. */
export function readNumberColumn(cells) {
  const decimalSeparator = findCommonSeparator(cells.filter((cell) => typeof cell === 'string'));
  return cells.map((cell) =>
    typeof cell === 'number' ? cell : parseNumber(cell ?? '', decimalSeparator),
  );
}
