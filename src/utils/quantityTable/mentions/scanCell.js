/**
 * Splits a cell into mentions. Each rule claims its text, which no later rule sees, and the last
 * rules claim every remaining number and unit, so that nothing is skipped unnoticed.
 */
import { isErrorCell, parseNumber } from '../../table';
import { LEADING_RULES, REMAINDER_RULES, TRAILING_RULES } from './contextRules';
import { DIMENSION_RULES, QUANTITY_RULES, UNIT_RULE, UNLABELLED_RULES } from './measureRules';
import { normalizeText } from './normalizeText';
import { markExponents } from './units';

const RULES = [
  ...LEADING_RULES,
  ...DIMENSION_RULES,
  ...QUANTITY_RULES,
  ...TRAILING_RULES,
  ...UNLABELLED_RULES,
  UNIT_RULE,
  ...REMAINDER_RULES,
];
// Twice the longest note, so that a cut cell still fails as too long instead of passing cut.
const MAX_CELL_LENGTH = 2000;

/** Returns `{ source, text }`: the cell as it is displayed, and as the rules read it. */
export function createCell(value) {
  const source = String(value)
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[^\S\n]+/g, ' ');
  // The Arabic decimal separator keeps a stored 1.125 from being ambiguous.
  const text = typeof value === 'number' ? source.replace('.', '٫') : normalizeText(source);
  return { source, text: markExponents(text), isStoredNumber: typeof value === 'number' };
}

/** A mention is `{ type, cell, startIndex, endIndex }`, and the values that its type has. */
export const createCellMention = (cell, fields) => ({
  ...fields,
  cell,
  startIndex: 0,
  endIndex: cell.text.length,
});

const maskMention = (text, { startIndex, endIndex }) =>
  text.slice(0, startIndex) + ';'.repeat(endIndex - startIndex) + text.slice(endIndex);

/** Returns the text of `cell` with a run of `;` in place of each of its `mentions`. */
export const maskMentions = (cell, mentions) =>
  mentions.filter((mention) => mention.cell === cell).reduce(maskMention, cell.text);

/** Returns the mentions of `cell` in the order of its text. */
export function scanCell(cell, decimalSeparator) {
  if (cell.text === '') return [];
  if (isErrorCell(cell.source) || cell.source.length === MAX_CELL_LENGTH)
    return [createCellMention(cell, { type: 'unknown' })];
  const value = parseNumber(cell.text, decimalSeparator);
  if (value !== null)
    return [createCellMention(cell, { type: 'number', numberText: cell.text, value })];

  const mentions = [];
  let { text } = cell;
  for (const { pattern, readMention } of RULES) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const fields = readMention(match.slice(1), decimalSeparator);
      if (!fields) continue;
      mentions.push({ ...fields, cell, startIndex: match.index, endIndex: pattern.lastIndex });
      text = maskMention(text, mentions.at(-1));
    }
  }
  return mentions.sort((first, second) => first.startIndex - second.startIndex);
}
