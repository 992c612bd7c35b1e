/**
 * Turns a sheet into records. A record is a row, or the lines of one item, as
 * `{ rowNumber, cells, mentions, nameCells, sentenceCells, noteCells, hasAmount, match }`.
 */
import { getCell } from '../../table';
import { createCell, maskMentions } from '../mentions/scanCell';
import { readUnit } from '../mentions/units';
import { readHeader } from './findColumns';
import { groupDetailLines } from './groupDetailLines';
import { readColumnRecords } from './readColumnRecords';
import { readSentenceRecords } from './readSentenceRecords';
import { splitJoinedItems } from './splitJoinedItems';

// A stone's name can contain a number or a code.
const NAME_TYPES = ['number', 'irrelevant'];

export const isStoneNamed = (match) => match.errorCode !== 'stone-unknown';

/** An item without a quantity, such as «رخام أبيض | م2», consists of header words. */
function hasUnitValue(row, columns) {
  const unitIndex = columns?.findIndex(({ role }) => role === 'unit');
  const unit = readUnit(createCell(getCell(row, unitIndex)).text);
  return Boolean(unit?.unit) && !unit.isCount;
}

/** Splits `rows` at each header. The first table holds the rows above any header. */
export function splitTables(rows, matchStone) {
  const namesStone = ({ cells }) => cells.some((cell) => matchStone(createCell(cell).text).product);
  const tables = [{ columns: null, rows: [] }];
  for (let rowIndex = 0; rowIndex < rows.length;) {
    const row = rows[rowIndex];
    const header = hasUnitValue(row, tables.at(-1).columns)
      ? null
      : readHeader(row, rows[rowIndex + 1], namesStone);
    if (header) tables.push({ columns: header.columns, rows: [] });
    else tables.at(-1).rows.push(row);
    rowIndex += header?.rowCount ?? 1;
  }
  return tables;
}

/** The name columns decide, unless only the sentence names a stone or it names another. */
function matchRecord({ cells: rowCells, nameCells, sentenceCells, mentions }, matchStone) {
  const measures = mentions.filter(({ type }) => !NAME_TYPES.includes(type));
  const joinCells = (cells, separator) =>
    cells.map((cell) => maskMentions(cell, measures).replace(/;+/g, ';')).join(separator);
  const [nameText, sentence] = [joinCells(nameCells, ' '), joinCells(sentenceCells, '\n')];
  // The stone can stand in any column of a row that would otherwise take its heading's.
  if (!matchStone(nameText).hasName && !matchStone(sentence).hasName) {
    const rowMatch = matchStone(joinCells(rowCells, ';'));
    if (isStoneNamed(rowMatch) || rowMatch.isOtherMaterial) return rowMatch;
  }
  if (!nameText || !sentence) return matchStone(nameText || sentence);
  const [nameMatch, sentenceMatch] = [matchStone(nameText), matchStone(sentence)];
  const hasConflict = sentenceMatch.product && sentenceMatch.product !== nameMatch.product;
  return nameMatch.product && !hasConflict ? nameMatch : matchStone(`${nameText};${sentence}`);
}

export function readRecords({ columns, rows }, matchStone) {
  const namesStone = (text) => isStoneNamed(matchStone(text));
  const records = columns
    ? readColumnRecords(rows, columns)
    : groupDetailLines(readSentenceRecords(rows), namesStone).flatMap((record) =>
        splitJoinedItems(record, matchStone, namesStone),
      );
  return records.map((record) => ({ ...record, match: matchRecord(record, matchStone) }));
}
