/**
 * The row format of every table reader: `{ rowNumber, cells }`. A cell is trimmed text, or a number
 * where a workbook stored one; a date is `YYYY-MM-DD`. Empty rows and trailing empty cells are
 * omitted. A workbook's row may also have:
 * - `shownTexts`: by column index, a number as its format displays it, where that differs;
 * - `repeatedIndexes`: the columns whose cell repeats a merged cell of a row above;
 * - `hiddenCells`: by column index, the values of hidden columns, which are '' in `cells`.
 */
import { parseDecimal } from '@marmar/domain/decimal';
import { DomainError } from '@marmar/domain/errors';
import { stripInvisibleControls } from '@marmar/domain/text';

export const MAX_HEADER_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 256;
// Excel's limit of 32,767 characters, with room for CSV or XML escapes.
const MAX_ENCODED_CELL_LENGTH = 100_000;
// Excel displays 15 significant digits; the rest of a computed value is floating-point error.
const SIGNIFICANT_DIGIT_COUNT = 15;
const ERROR_CELL_PATTERN = /^#(?:[A-Z_]+[!?]|DIV\/0!|N\/A)$/;

/** The cell of a formula that was saved without its result. */
export const UNCOMPUTED_FORMULA = '#FORMULA!';

/** True for a formula's error value, such as #REF!, and for UNCOMPUTED_FORMULA. */
export const isErrorCell = (cell) => ERROR_CELL_PATTERN.test(cell);

export function normalizeCell(value) {
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  return stripInvisibleControls(String(value ?? ''))
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function assertEncodedCellLength(length) {
  if (length <= MAX_ENCODED_CELL_LENGTH) return;
  throw new DomainError(
    'table-cell-too-long',
    `cell length must be at most ${MAX_ENCODED_CELL_LENGTH}, got ${length}`,
  );
}

function assertColumnCount(columnCount) {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new DomainError(
    'table-too-many-columns',
    `columnCount must be at most ${MAX_COLUMN_COUNT}, got ${columnCount}`,
    { maxColumnCount: MAX_COLUMN_COUNT },
  );
}

/** `maxHeaderRowCount` allows that many title and header rows on top of `maxRowCount`. */
export function assertRowCount(rowCount, { maxRowCount = Infinity, maxHeaderRowCount = 0 }) {
  if (rowCount <= maxRowCount + maxHeaderRowCount) return;
  throw new DomainError('table-too-many-rows', `table has more than ${maxRowCount} rows`, {
    maxRowCount,
  });
}

/** Appends `values` to `rows` unless all are empty. Throws past the row or the column limit. */
export function appendRow(rows, rowNumber, values, limits) {
  let columnCount = values.length;
  while (columnCount > 0 && normalizeCell(values[columnCount - 1]) === '') columnCount -= 1;
  if (columnCount === 0) return;
  assertColumnCount(columnCount);
  assertRowCount(rows.length + 1, limits);
  rows.push({ rowNumber, cells: Array.from(values.slice(0, columnCount), normalizeCell) });
}

/** Returns '' for an undefined `columnIndex` or one past the row's last cell. */
export function getCell(row, columnIndex) {
  return row.cells[columnIndex] ?? '';
}

export function isNumericCell(cell) {
  return typeof cell === 'number' || parseDecimal(cell) !== null;
}
