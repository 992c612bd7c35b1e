/** Lengths whose unit is in the cell or in the column's header. */
import { DomainError, normalizeCharacters, parseDecimal, roundToHundredths } from '@marmar/domain';

import { tokenizeText } from '../search/tokenize';
import { UNIT_MM_BY_TOKEN } from '../table';

// Without a unit, a smaller thickness probably means centimetres.
const MIN_UNITLESS_THICKNESS_MM = 6;
const LENGTH_PATTERN = /(\d+(?:[.٫]\d+)?)\s*([a-z\u0621-\u0647\u0649\u064A]*)/gi;
const LIST_SEPARATOR_PATTERN = /^[\s,،;؛/\\|&+\-–و]*$/;

/** Returns the millimetres in the last unit that `text` names, or undefined. */
export function findUnitMm(text) {
  return UNIT_MM_BY_TOKEN.get(tokenizeText(text).findLast((token) => UNIT_MM_BY_TOKEN.has(token)));
}

function createAmbiguityError(text) {
  return new DomainError(
    'sheet-thickness-ambiguous',
    `thickness "${text}" has an ambiguous unit or comma`,
  );
}

/** Rewrites the commas that are decimal separators, so that the remaining ones separate values. */
function resolveDecimalCommas(listText, unitMm) {
  let text = listText.replace(/,00?(?!\d)/g, '');
  if (unitMm > 1) text = text.replace(/(^|[^\d,])(\d),50?(?!,?\d)/g, '$1$2.5');
  const ambiguousPattern = unitMm > 1 ? /(^|[^\d,])\d+,\d+(?!,?\d)/ : /\d,\d(?!\d)/;
  if (ambiguousPattern.test(text)) throw createAmbiguityError(text);
  return text;
}

/** Returns the millimetres of a list such as "20, 30" or «2 و 3 سم». */
export function parseThicknesses(cell, headerUnitMm) {
  const listUnitMm = findUnitMm(String(cell)) ?? headerUnitMm;
  const text = resolveDecimalCommas(
    normalizeCharacters(String(cell)).replace(/\band\b/gi, '&'),
    listUnitMm,
  );
  const matches = [...text.matchAll(LENGTH_PATTERN)];
  if (
    text.startsWith('-') ||
    !LIST_SEPARATOR_PATTERN.test(text.replace(LENGTH_PATTERN, '')) ||
    matches.some(([, , unit]) => unit && !findUnitMm(unit))
  ) {
    throw new DomainError('thickness-range', `thickness "${text}" is not a list of lengths`);
  }
  return matches.map(([, digits, unit]) => {
    const value = Number(digits.replace('٫', '.'));
    if (!listUnitMm && value < MIN_UNITLESS_THICKNESS_MM) throw createAmbiguityError(text);
    return roundToHundredths(value * (findUnitMm(unit) ?? listUnitMm ?? 1));
  });
}

/** Returns a slab dimension in centimetres, or `cell` itself when it is not a length. */
export function parseDimensionCm(cell, headerUnitMm = 10) {
  const unit = /[a-z\u0621-\u064A]{0,8}$/i.exec(cell)[0];
  const value =
    typeof cell === 'number' ? cell : parseDecimal(cell.slice(0, cell.length - unit.length));
  const unitMm = unit ? findUnitMm(unit) : headerUnitMm;
  return value === null || !unitMm ? cell : roundToHundredths((value * unitMm) / 10);
}
