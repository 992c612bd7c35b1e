/** Maps the cells of a header to column keys. */

import { tokenizeText } from '@marmar/domain/tokenize';

import { UNIT_MM_BY_TOKEN } from './lengthUnits';

const MAX_HEADER_LENGTH = 80;
const MAX_EXTRA_TOKEN_COUNT = 3;
const BRACKETED_TEXT_PATTERN = /[([].*?[)\]]/g;
const UNIT_TOKENS = new Set([...UNIT_MM_BY_TOKEN.keys(), '2', '3', 'in', 'kg', 'كجم']);
// These words name another column: «رقم البند» is not «البند», and "Unit price" is not "Unit".
const QUALIFIER_TOKENS = new Set(
  tokenizeText(
    'رقم كود رمز مسلسل سعر فئة قيمة تكلفة وزن مشروع عميل مورد شركة ' +
      'no number num code id ref price rate cost weight project client supplier company',
  ),
);
const MATCH_RANKS = { exact: 0, withoutUnit: 1, partial: 2 };

const joinTokens = (tokens) => tokens.join('');

function parseHeader(cell) {
  if (typeof cell !== 'string' || cell.length > MAX_HEADER_LENGTH) return null;
  const text = cell.replace(/#/g, ' no ');
  const labelTokens = tokenizeText(text.replace(BRACKETED_TEXT_PATTERN, ' '));
  return {
    tokens: tokenizeText(text),
    label: joinTokens(labelTokens.filter((token) => !UNIT_TOKENS.has(token))),
  };
}

function getMatchRank({ tokens, label }, aliasTokens) {
  const alias = joinTokens(aliasTokens);
  if (alias === '') return Infinity;
  if (alias === joinTokens(tokens)) return MATCH_RANKS.exact;
  if (alias === label) return MATCH_RANKS.withoutUnit;
  if (!aliasTokens.every((token) => tokens.includes(token))) return Infinity;
  const extraTokens = tokens.filter((token) => !aliasTokens.includes(token));
  const isOtherColumn =
    extraTokens.length > MAX_EXTRA_TOKEN_COUNT ||
    extraTokens.some((token) => QUALIFIER_TOKENS.has(token));
  return isOtherColumn ? Infinity : MATCH_RANKS.partial;
}

/** `columnAliases` maps each column key to its header texts, the preferred one first. */
export const tokenizeAliases = (columnAliases) =>
  Object.entries(columnAliases).flatMap(([key, texts]) =>
    texts.map((text, aliasIndex) => ({ key, aliasIndex, tokens: tokenizeText(text) })),
  );

/**
 * Returns the column index of each key of `aliases` (see `tokenizeAliases`). A key takes one column:
 * the header that equals an alias, else equals it apart from a unit, else contains it.
 */
export function matchColumns(cells, aliases) {
  const matches = cells.map(parseHeader).flatMap((header, columnIndex) =>
    (header ? aliases : []).flatMap((alias) => {
      const rank = getMatchRank(header, alias.tokens);
      return rank < Infinity ? [{ ...alias, rank, columnIndex }] : [];
    }),
  );
  matches.sort(
    (first, second) =>
      first.rank - second.rank ||
      first.aliasIndex - second.aliasIndex ||
      first.columnIndex - second.columnIndex,
  );
  const columnIndexes = {};
  for (const { key, columnIndex } of matches) {
    if (!Object.values(columnIndexes).includes(columnIndex)) columnIndexes[key] ??= columnIndex;
  }
  return columnIndexes;
}
