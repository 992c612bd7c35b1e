/** Lengths whose unit is in the cell or in the column's header. */
import { DomainError, normalizeCharacters, parseDecimal, roundToHundredths } from '@marmar/domain';
import { tokenizeText } from '@marmar/domain/tokenize';

import { MM_PER_UNIT, UNIT_MM_BY_TOKEN } from '../../table';

const INCH_PATTERN =
  /(?:\d\s*|\()(?:["″”]|''|in\b)|inch|بوص[ةه]|(?<![\u0621-\u064A])(?:بال)?[إا]نش(?![\u0621-\u064A])|\bin\.?$/i;
const FOOT_PATTERN = /(?<![a-z])(?:ft|feet|foot)\b|(?<![\u0621-\u064A])(?:بال)?قدم|\d\s*['′]/i;
// Without a unit, no slab is 5 mm thin or 11 cm thick. A number between the two can be either.
const MAX_UNITLESS_THICKNESS_CM = 5;
const MIN_UNITLESS_THICKNESS_MM = 11;
const MAX_UNITLESS_SLAB_SIDE_M = 4;
const LENGTH_PATTERN = /(\d+(?:[.٫]\d+)?)\s*([a-z\u0621-\u0647\u0649\u064A]*)\.?/gi;
const LIST_SEPARATOR_PATTERN = /^[\s,،;؛/\\|&+\-–و]*$/;

export const isImperialUnit = (unitMm) =>
  unitMm === MM_PER_UNIT.inch || unitMm === MM_PER_UNIT.foot;

/** Returns the millimetres in the unit that `text` names, or undefined. */
export function findUnitMm(text) {
  if (INCH_PATTERN.test(text)) return MM_PER_UNIT.inch;
  if (FOOT_PATTERN.test(text)) return MM_PER_UNIT.foot;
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
  if (unitMm !== 1)
    text = text.replace(/(?<![\d,])(\d,5|1,[2-9])0?(?!,?\d)/g, (number) =>
      number.replace(',', '.'),
    );
  const ambiguousPattern = unitMm > 1 ? /(^|[^\d,])\d+,\d+(?!,?\d)/ : /\d,\d(?!\d)/;
  if (ambiguousPattern.test(text)) throw createAmbiguityError(text);
  return text;
}

function inferThicknessUnitMm(values, text) {
  const isCentimetres = (value) => value <= MAX_UNITLESS_THICKNESS_CM;
  if (values.every(isCentimetres)) return MM_PER_UNIT.cm;
  if (!values.some(isCentimetres) && Math.max(...values) >= MIN_UNITLESS_THICKNESS_MM) return 1;
  throw createAmbiguityError(text);
}

/** Returns the millimetres of a list such as "20, 30" or «2 و 3 سم». */
export function parseThicknesses(cell, headerUnitMm) {
  const cellText = normalizeCharacters(String(cell));
  const listUnitMm = findUnitMm(cellText) ?? headerUnitMm;
  // The trade calls both 19 mm and 20 mm 3/4 inch.
  if (isImperialUnit(listUnitMm)) throw createAmbiguityError(cellText);
  const text = resolveDecimalCommas(
    cellText.replace(/\band\b/gi, '&').replace(/(?<=\d)،(?=\d)/g, ','),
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
  const values = matches.map(([, digits]) => Number(digits.replace('٫', '.')));
  const defaultUnitMm = listUnitMm ?? inferThicknessUnitMm(values, text);
  return matches.map(([, , unit], index) =>
    roundToHundredths(values[index] * (findUnitMm(unit) ?? defaultUnitMm)),
  );
}

/** Returns a slab dimension in centimetres, or `cell` itself when it is not a length. */
export function parseDimensionCm(cell, headerUnitMm) {
  const text = normalizeCharacters(String(cell));
  const unit = /[a-z\u0621-\u064A"″”'′]{0,8}$/i.exec(text)[0];
  const value =
    typeof cell === 'number' ? cell : parseDecimal(text.slice(0, text.length - unit.length));
  const defaultUnitMm =
    headerUnitMm ?? (value <= MAX_UNITLESS_SLAB_SIDE_M ? MM_PER_UNIT.m : MM_PER_UNIT.cm);
  const unitMm = unit ? findUnitMm(text) : defaultUnitMm;
  if (value === null || !unitMm) return cell;
  const lengthCm = (value * unitMm) / MM_PER_UNIT.cm;
  return isImperialUnit(unitMm) ? Math.round(lengthCm) : roundToHundredths(lengthCm);
}

/** Returns the two dimensions of a size such as "280 × 180 cm" in centimetres, the longer first. */
export function parseSlabSize(cell, headerUnitMm) {
  const text = normalizeCharacters(String(cell));
  const dimensionsCm = text
    .split(/[x×*]|في/i)
    .map((side) => parseDimensionCm(side.trim(), findUnitMm(text) ?? headerUnitMm));
  if (dimensionsCm.length !== 2 || !dimensionsCm.every(Number.isFinite))
    throw new DomainError('sheet-size-invalid', `size "${text}" is not two lengths`);
  return dimensionsCm.sort((first, second) => second - first);
}
