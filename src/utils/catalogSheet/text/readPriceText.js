/** Separates a price cell's number from the words around it. */
import { parseDecimal } from '@marmar/domain';
import { getNameKey } from '@marmar/domain/tokenize';

import { isErrorCell } from '../../table';
import { describeText, normalizeText } from './describeText';
import { memoizeText } from './memoizeText';
import { tagTerms } from './tagTerms';
import { NO_PRICE_TEXTS } from './vocabulary';

const NUMBER_PATTERN = /-?\d(?:[\d.,،٫٬ ]*\d)?/;
const VAT_RATE_PATTERN = /\d+ ?[%٪]/;
const PRICE_CELL_KINDS = ['currency', 'unit', 'countUnit', 'per', 'filler', 'price'];
const VAT_KINDS = ['vat', 'inclusion', 'addition'];
// A smaller number in a header row is a thickness.
const MIN_AMOUNT = 61;

const NO_PRICE_REASONS = new Map(
  Object.entries(NO_PRICE_TEXTS).flatMap(([reason, texts]) =>
    texts.split('|').map((text) => [getNameKey(text), reason]),
  ),
);

/** A dash is how price lists mark a missing value. */
export const isBlankCell = (cell) => /^[-–—ـ_]*$/.test(cell);

/**
 * Returns `{ numberText, basisText }` for a number among currency, unit and VAT words,
 * `{ noPriceReason }` ('onRequest' or 'unavailable') for a text in place of a price, and else `{}`.
 */
export const readPriceText = memoizeText((cellText) => {
  // The name key of the formula error #N/A equals that of the typed text "N/A".
  if (isErrorCell(cellText)) return {};
  if (isBlankCell(cellText) || /^[×✗/.…]+$/.test(cellText)) return { noPriceReason: 'unavailable' };
  const text = normalizeText(cellText);
  const numberText = NUMBER_PATTERN.exec(text)?.[0];
  if (!numberText) return { noPriceReason: NO_PRICE_REASONS.get(getNameKey(text)) };
  if (describeText(cellText).hasMeasure) return {};
  const basisText = text.replace(numberText, '/');
  const kinds = tagTerms(basisText.replace(VAT_RATE_PATTERN, '')).map(({ kind }) => kind);
  const hasVat = kinds.includes('vat');
  const isAllowed = (kind) =>
    PRICE_CELL_KINDS.includes(kind) || (hasVat && VAT_KINDS.includes(kind));
  return kinds.every(isAllowed) && (hasVat || !/\d/.test(basisText))
    ? { numberText, basisText }
    : {};
});

export const isPriceCell = (cell) =>
  typeof cell === 'number' || 'numberText' in readPriceText(cell);

/** True for a number that can only be data, and never part of a header. */
export function isAmountCell(cell) {
  if (typeof cell === 'number') return cell >= MIN_AMOUNT;
  const { numberText, basisText } = readPriceText(cell);
  if (!numberText || tagTerms(basisText).some(({ kind }) => kind === 'price')) return false;
  return (parseDecimal(numberText) ?? MIN_AMOUNT) >= MIN_AMOUNT;
}
