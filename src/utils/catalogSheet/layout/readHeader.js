/** Reads the role that a header's text gives its column. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { strings } from '../../../i18n';
import { UNIT_MM_BY_TOKEN } from '../../table';
import { COLUMN_FIELDS } from '../sheetFields';
import { describeText, normalizeText, readThicknesses } from '../text/describeText';
import { findUnitMm } from '../text/lengths';
import { memoizeText } from '../text/memoizeText';
import { hasKind } from '../text/tagTerms';
import { HEADER_ALIASES } from '../text/vocabulary';

const MAX_HEADER_LENGTH = 160;
const BRACKETED_TEXT_PATTERN = /[([].*?[)\]]/g;
const UNIT_TOKENS = new Set([
  ...UNIT_MM_BY_TOKEN.keys(),
  ...tokenizeText('3 in inch inches ft kg كجم بوصة بالبوصة'),
]);
const YEAR_PATTERN = /^20\d\d$/;
const DATE_PATTERN = /(?:\d{1,2}[-/]){1,2}(20\d\d)|(20\d\d)(?:[-/]\d{1,2}){1,2}(?!\d)/;
// An undated price is later than that of any year, and a "new price" later still.
const UNDATED_RECENCY = 9999;

const ROLES_BY_KEY = new Map(
  [
    ...COLUMN_FIELDS.map(({ name, header }) => [
      name,
      `${name}|${header.replace(BRACKETED_TEXT_PATTERN, '')}`,
    ]),
    ...Object.entries(HEADER_ALIASES),
    ['baseline', strings.catalogSheet.baselineHeader],
  ].flatMap(([role, texts]) => texts.split('|').map((text) => [tokenizeText(text).join(''), role])),
);

/** Tries the whole text, then without its unit, then each language of a bilingual header. */
function findRole(text) {
  const tokens = tokenizeText(text.replace(BRACKETED_TEXT_PATTERN, ' ')).filter(
    (token) => !UNIT_TOKENS.has(token),
  );
  const isLatin = (token) => /[a-z]/.test(token);
  return [
    tokenizeText(text),
    tokens,
    tokens.filter((token) => !isLatin(token)),
    tokens.filter(isLatin),
  ]
    .map((keyTokens) => ROLES_BY_KEY.get(keyTokens.join('')))
    .find(Boolean);
}

/** Returns null unless every word fits a list price. A cost or a wholesale price has others. */
function readPriceHeader(text) {
  const { terms, isPure, finish, ...description } = describeText(
    text.replace(DATE_PATTERN, '$1$2'),
  );
  const hasVat = hasKind(terms, 'vat');
  if (!isPure || hasKind(terms, 'otherAmount', 'alternative', 'exchange')) return null;
  if (!hasVat && hasKind(terms, 'addition', 'percent')) return null;
  if (hasKind(terms, 'service') && terms.some(({ value }) => value === 'included')) return null;
  const numbers = terms
    .filter(({ kind }, index) => kind === 'number' && terms[index + 1]?.kind !== 'percent')
    .map(({ tokens }) => tokens[0]);
  const bareNumber = numbers.filter((number) => !YEAR_PATTERN.test(number)).join('.');
  // Two numbers are a thickness only as the parts of a decimal.
  if (
    bareNumber &&
    (description.thicknessesMm || !normalizeText(text).replace(/[,٫]/g, '.').includes(bareNumber))
  )
    return null;
  const thicknessesMm = bareNumber
    ? readThicknesses([bareNumber], findThicknessUnitMm(text))
    : description.thicknessesMm;
  if (thicknessesMm && thicknessesMm.length !== 1) return null;
  const isExplicit = hasKind(terms, 'price', 'currency') || (hasVat && hasKind(terms, 'inclusion'));
  if (!isExplicit && (hasVat || !(thicknessesMm || finish))) return null;
  const year = numbers.findLast((number) => YEAR_PATTERN.test(number));
  const recency = hasKind(terms, 'latest') ? UNDATED_RECENCY + 1 : Number(year ?? UNDATED_RECENCY);
  return { thicknessMm: thicknessesMm?.[0], finish, isExplicit, recency };
}

/** The metre of «سعر المتر 20» is not the unit of the thickness. */
function findThicknessUnitMm(text) {
  return findUnitMm(text.replace(/\S*متر|(?<![a-z\u0621-\u064A])[mم](?![a-z\u0621-\u064A])/gi, ''));
}

/**
 * Returns `{ role, price }`, where `role` may be undefined and `price` is `{ thicknessMm, finish,
 * isExplicit, recency }` for the role 'price'. The lines of `text` are the rows of a stacked header.
 */
export const readHeader = memoizeText((text) => {
  if (text === '' || text.length > MAX_HEADER_LENGTH) return {};
  const price = readPriceHeader(text);
  if (price) return { role: 'price', price };
  return { role: [text, ...text.split('\n').reverse()].map(findRole).find(Boolean) };
});

/** The roles whose column can hold the stone's name, the likeliest first. */
export const NAME_ROLES = ['nameAr', 'type', 'details', 'description', 'aliases'];

export const isNameHeader = (cell) => [...NAME_ROLES, 'id'].includes(readHeader(cell).role);
