/** Separates a table's data rows from its headings and notes, and completes abbreviated rows. */
import { omitUndefined } from '@marmar/domain';

import { getCell, isErrorCell } from '../../table';
import { describeText, isQualifier } from '../text/describeText';
import { isBlankCell, isPriceCell, readPriceText } from '../text/readPriceText';
import { findColumn } from './createTable';

const DITTO_PATTERN =
  /^(?:["'〃”“„″]["'〃”“„″ ]*|[,،]{2,}|\/\/|-+ ?(?:do|"|\/\/) ?-+|ditto|do\.?|same(?: as above)?|شرحه|مثله|نفسه|كالسابق|نفس (?:الصنف|الخامة|السعر|السابق))$/i;
const TOTAL_PATTERN =
  /^(?:(?:ال)?(?:[إا]جمال[يى]|مجموع|متوسط)|عدد ال[أا]صناف|(?:grand |sub-? ?)?total|average)(?:[\s:]|$)/i;
const NOTE_START_PATTERN = /^(?:ملاحظ|ملحوظ|ال[أا]سعار|notes?\b|prices\b)/i;
const INHERITED_KINDS = ['category', 'choice', 'country', 'thickness'];

export const joinCells = ({ cells }) => cells.filter((cell) => cell !== '').join(' ');

function copyCells(row, sourceRow, columnPairs) {
  if (columnPairs.length === 0) return row;
  const copy = { ...row, cells: [...row.cells], shownTexts: { ...row.shownTexts } };
  for (const [targetIndex, sourceIndex = targetIndex] of columnPairs) {
    copy.cells[targetIndex] = getCell(sourceRow, sourceIndex);
    copy.shownTexts[targetIndex] = sourceRow.shownTexts?.[sourceIndex];
  }
  return copy;
}

/** A price that is merged across price columns applies to each of them. */
function spreadMergedPrices(row, priceIndexes, merges) {
  const columnPairs = merges
    .filter(
      (merge) => merge.firstRowNumber <= row.rowNumber && row.rowNumber <= merge.lastRowNumber,
    )
    .flatMap(({ firstColumnIndex, lastColumnIndex }) =>
      priceIndexes
        .filter((index) => index > firstColumnIndex && index <= lastColumnIndex)
        .map((index) => [index, firstColumnIndex]),
    );
  return copyCells(row, row, columnPairs);
}

function isDataRow(row, table, catalog) {
  const name = getCell(row, findColumn(table, 'nameAr')?.columnIndex);
  if (table.hasIds || table.columns.length === 1) return true;
  const firstCell = row.cells.find((cell) => cell !== '');
  if (NOTE_START_PATTERN.test(firstCell)) return false;
  const hasPrice = table.priceColumns.some(({ columnIndex }) => {
    const cell = getCell(row, columnIndex);
    return (
      cell !== '' &&
      (isPriceCell(cell) ||
        readPriceText(cell).noPriceReason ||
        isErrorCell(cell) ||
        DITTO_PATTERN.test(cell))
    );
  });
  if (hasPrice) return true;
  if (/:$/.test(firstCell)) return false;
  const ownColumns = table.columns.filter(
    ({ columnIndex }) =>
      getCell(row, columnIndex) !== '' && !row.repeatedIndexes?.includes(columnIndex),
  );
  const hasValue = ownColumns.some(
    ({ role, field, price }) => price || (field && role !== 'nameAr') || table.isPriceColumnUnknown,
  );
  return (
    (hasValue && row.cells.filter((cell) => cell !== '').length > 1) || catalog.hasProductName(name)
  );
}

/** Fills ditto marks and, where the row continues the stone above, its blank descriptive cells. */
function completeRow(row, previousRow, table) {
  const nameIndex = findColumn(table, 'nameAr')?.columnIndex;
  const name = getCell(row, nameIndex);
  const isSameStone =
    name === getCell(previousRow, nameIndex) ||
    DITTO_PATTERN.test(name) ||
    isQualifier(describeText(name));
  const isCopied = ({ columnIndex, role, field }) => {
    const cell = getCell(row, columnIndex);
    if (cell !== '') return DITTO_PATTERN.test(cell);
    if (role === 'section' || role === 'unit') return true;
    return isSameStone && INHERITED_KINDS.includes(field?.kind) && !describeText(name)[role];
  };
  return copyCells(
    row,
    previousRow,
    table.columns.filter(isCopied).map(({ columnIndex }) => [columnIndex]),
  );
}

/** A row without a name continues the stone above only if it says how it differs from it. */
function isContinuation(row, table) {
  const nameCell = getCell(row, findColumn(table, 'nameAr')?.columnIndex);
  if (table.hasIds || !(DITTO_PATTERN.test(nameCell) || isQualifier(describeText(nameCell))))
    return false;
  const isVariant = ({ role, columnIndex }) =>
    ['nameAr', 'thicknessesMm', 'finish', 'details'].includes(role) &&
    !isBlankCell(getCell(row, columnIndex));
  return table.columns.some(isVariant);
}

function extendName(baseName, { text, finish, thicknessesMm }) {
  return { ...baseName, ...omitUndefined({ finish, thicknessesMm }), qualifierText: text };
}

/**
 * Returns the table's entries in order: `{ row, name }` for a data row, where `name` is the result of
 * `describeText`, and `{ row, text }` for a heading or a note. Total rows are dropped.
 */
export function readEntries(table, catalog, merges = []) {
  const nameIndex = findColumn(table, 'nameAr')?.columnIndex;
  const idIndex = findColumn(table, 'id')?.columnIndex;
  const priceIndexes = table.priceColumns.map(({ columnIndex }) => columnIndex);
  const priceMerges = merges.filter(
    (merge) =>
      merge.lastColumnIndex > merge.firstColumnIndex &&
      priceIndexes.includes(merge.firstColumnIndex),
  );
  const rows = table.rows.filter(
    (row) =>
      getCell(row, idIndex) !== '' || !TOTAL_PATTERN.test(row.cells.find((cell) => cell !== '')),
  );
  // A table without names is that of the stone above its header.
  let previous =
    nameIndex === undefined && table.leadRows.length > 0
      ? { name: describeText(joinCells(table.leadRows.at(-1))) }
      : {};
  return rows.flatMap((sheetRow, rowIndex) => {
    const nextRow = rows[rowIndex + 1];
    const isData = isDataRow(sheetRow, table, catalog);
    const isStoneHeading =
      (!isData ||
        table.columns.every(
          ({ role, columnIndex }) =>
            role === 'nameAr' || role === 'ignored' || getCell(sheetRow, columnIndex) === '',
        )) &&
      nextRow &&
      isContinuation(nextRow, table) &&
      isDataRow(nextRow, table, catalog) &&
      !describeText(joinCells(sheetRow)).isPure;
    if (isStoneHeading) {
      previous = { name: describeText(getCell(sheetRow, nameIndex) || joinCells(sheetRow)) };
      return [];
    }
    if (!isData) {
      previous = {};
      return { row: sheetRow, text: joinCells(sheetRow) };
    }
    let row = spreadMergedPrices(sheetRow, priceIndexes, priceMerges);
    if (previous.row && !table.hasIds) row = completeRow(row, previous.row, table);
    const name =
      previous.name && isContinuation(sheetRow, table)
        ? extendName(previous.name, describeText(getCell(sheetRow, nameIndex)))
        : describeText(getCell(row, nameIndex));
    previous = { row, name };
    return previous;
  });
}
