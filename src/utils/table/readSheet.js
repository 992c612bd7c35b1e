/** Turns a SheetJS worksheet into the rows that its user sees. See rows.js for their format. */
import { appendRow, assertEncodedCellLength, normalizeCell, UNCOMPUTED_FORMULA } from './rows';

function readValue(cell) {
  if (!cell) return '';
  if (cell.t === 'z') return cell.f || cell.F ? UNCOMPUTED_FORMULA : '';
  if (cell.t === 'e' || Number.isNaN(cell.v)) return cell.w?.startsWith('#') ? cell.w : '#VALUE!';
  if (cell.t === 's') assertEncodedCellLength(cell.v.length);
  return normalizeCell(cell.v);
}

function findVisibleIndex(firstIndex, lastIndex, isHidden) {
  for (let index = firstIndex; index <= lastIndex; index += 1) if (!isHidden(index)) return index;
  return firstIndex;
}

/** Moves each merged cell to its first visible position, and repeats it in the rows below. */
function fillMergedCells(grid, merges, { isRowHidden, isColumnHidden }) {
  for (const { s: start, e: end } of merges) {
    const cell = grid[start.r]?.[start.c];
    const firstRowIndex = findVisibleIndex(start.r, end.r, isRowHidden);
    const columnIndex = findVisibleIndex(start.c, end.c, isColumnHidden);
    for (let rowIndex = start.r; rowIndex <= Math.min(end.r, grid.length - 1); rowIndex += 1) {
      // A covered cell can keep a value that no one sees.
      grid[rowIndex] = (grid[rowIndex] ?? []).fill(undefined, start.c, end.c + 1);
      if (cell && rowIndex >= firstRowIndex)
        grid[rowIndex][columnIndex] = { ...cell, isRepeated: rowIndex > firstRowIndex };
    }
  }
}

function readRow(gridCells, isColumnHidden) {
  const values = [];
  const details = {};
  let hasOwnValue = false;
  gridCells.forEach((cell, columnIndex) => {
    const value = readValue(cell);
    if (value === '') return;
    if (isColumnHidden(columnIndex)) {
      (details.hiddenCells ??= {})[columnIndex] = value;
      return;
    }
    values[columnIndex] = value;
    if (cell.isRepeated) (details.repeatedIndexes ??= []).push(columnIndex);
    else hasOwnValue = true;
    if (typeof value === 'number' && cell.w && cell.w !== String(value))
      (details.shownTexts ??= {})[columnIndex] = normalizeCell(cell.w);
  });
  return hasOwnValue ? { values, details } : null;
}

/**
 * `visibility` is `{ isRowHidden(index), isColumnHidden(index) }`. Returns
 * `{ rows, merges, hiddenRowCount, hiddenColumnCount }`, counting only what has content.
 */
export function readSheet(worksheet, visibility, limits) {
  const { '!data': grid = [], '!merges': merges = [] } = worksheet;
  fillMergedCells(grid, merges, visibility);
  const rows = [];
  const hiddenColumnIndexes = new Set();
  let hiddenRowCount = 0;
  grid.forEach((gridCells, rowIndex) => {
    const row = gridCells && readRow(gridCells, visibility.isColumnHidden);
    if (!row) return;
    if (visibility.isRowHidden(rowIndex)) {
      hiddenRowCount += 1;
      return;
    }
    appendRow(rows, rowIndex + 1, row.values, limits);
    Object.assign(rows.at(-1), row.details);
    Object.keys(row.details.hiddenCells ?? {}).forEach((index) => hiddenColumnIndexes.add(index));
  });
  return {
    rows,
    merges: merges.map(({ s: start, e: end }) => ({
      firstRowNumber: start.r + 1,
      lastRowNumber: end.r + 1,
      firstColumnIndex: start.c,
      lastColumnIndex: end.c,
    })),
    hiddenRowCount,
    hiddenColumnCount: hiddenColumnIndexes.size,
  };
}
