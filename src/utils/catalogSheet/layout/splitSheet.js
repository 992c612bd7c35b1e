/** Splits a sheet into its tables, stacked or side by side. */
import { describeText } from '../text/describeText';
import { isAmountCell, isPriceCell } from '../text/readPriceText';
import { findColumnGroups } from './findColumnGroups';
import { findHeaderRows } from './findHeaderRows';
import { isNameHeader, readHeader } from './readHeader';

const TRAILING_PRICE_PATTERN =
  /^(.{2,120}?\S)[\s:=.…–-]*[\s:=…]([\d٠-٩][\d٠-٩.,٫٬]{2,12}\D{0,24}[2٢]?)$/;

const countCells = ({ cells }) => cells.filter((cell) => cell !== '').length;
const isDataRow = (row) => countCells(row) > 1 && row.cells.some(isAmountCell);

/** Blanks the cells of the other columns, so that column indexes stay those of the sheet. */
function selectColumns(rows, includesColumn) {
  return rows
    .map((row) => ({
      ...row,
      cells: row.cells
        .slice(
          0,
          row.cells.findLastIndex((cell, index) => cell !== '' && includesColumn(index)) + 1,
        )
        .map((cell, index) => (includesColumn(index) ? cell : '')),
    }))
    .filter((row) => countCells(row) > 0);
}

function splitSideBySide(block, headerRows) {
  const columnGroups = findColumnGroups(block.headers);
  if (columnGroups.length === 0) return [block];
  const rows = [...block.leadRows, ...headerRows, ...block.rows];
  return columnGroups.flatMap((includesColumn) =>
    splitRows(selectColumns(rows, includesColumn)).map((innerBlock) => ({
      ...innerBlock,
      sharedRows: block.leadRows.filter((row) => countCells(row) === 1),
    })),
  );
}

/** The lines after a table's last data row lead the next table. */
function findLeadIndex(rows, startIndex, endIndex) {
  let index = endIndex;
  while (
    index > startIndex &&
    !(countCells(rows[index - 1]) > 1 && rows[index - 1].cells.some(isPriceCell)) &&
    countCells(rows[index - 1]) < 3
  )
    index -= 1;
  return index === startIndex && endIndex - startIndex > 3 ? endIndex : index;
}

function splitRows(rows) {
  const ranges = findHeaderRows(rows);
  let leadIndex = 0;
  let previousHeaders = [];
  return ranges.flatMap(({ startIndex, endIndex, headers }, rangeIndex) => {
    const nextRange = ranges[rangeIndex + 1];
    const nextLeadIndex = nextRange
      ? findLeadIndex(rows, endIndex, nextRange.startIndex)
      : rows.length;
    // A header without rows is a title that resembles one.
    if (nextRange && nextLeadIndex === endIndex) return [];
    // A row that only renames the price columns keeps the other headers.
    const inheritedHeaders = headers.some(isNameHeader)
      ? []
      : previousHeaders.map((header) => (readHeader(header).price ? '' : header));
    const block = {
      rowNumber: rows[startIndex].rowNumber,
      headers: Array.from(
        { length: Math.max(headers.length, inheritedHeaders.length) },
        (_, index) => headers[index] || inheritedHeaders[index] || '',
      ),
      leadRows: rows.slice(leadIndex, startIndex),
      rows: rows.slice(endIndex, nextLeadIndex),
    };
    leadIndex = nextLeadIndex;
    previousHeaders = block.headers;
    return splitSideBySide(block, rows.slice(startIndex, endIndex));
  });
}

/** A list typed as lines has each price at the end of its only cell. */
function splitTrailingPrice(row) {
  const [, name, price] =
    (row.cells.length === 1 && TRAILING_PRICE_PATTERN.exec(row.cells[0])) || [];
  const isPriced = price && isAmountCell(price) && describeText(name).hasMeasure;
  return isPriced ? { ...row, cells: [name, price] } : row;
}

/** Without a known header, the row above the data is the header if it has as many cells. */
function createFallbackBlock(sheetRows) {
  const rows = sheetRows.map(splitTrailingPrice);
  const headerIndex = rows.findIndex(({ cells }) =>
    cells.some((cell) => ['nameAr', 'id'].includes(readHeader(cell).role)),
  );
  const dataIndex = headerIndex >= 0 ? headerIndex + 1 : rows.findIndex(isDataRow);
  if (dataIndex < 0) return [];
  const hasHeader = headerIndex >= 0 || (dataIndex > 0 && countCells(rows[dataIndex - 1]) > 1);
  const startIndex = dataIndex - Number(hasHeader);
  return {
    rowNumber: rows[startIndex].rowNumber,
    headers: hasHeader ? rows[startIndex].cells.map(String) : [],
    leadRows: rows.slice(0, startIndex),
    rows: rows.slice(dataIndex),
    isInferred: headerIndex < 0,
  };
}

/**
 * Returns `[{ rowNumber, headers, leadRows, rows, sharedRows?, isInferred? }]`. `leadRows` are the
 * lines above the header, and `sharedRows` those above all the tables that stand side by side.
 */
export function splitSheet(rows) {
  const blocks = splitRows(rows);
  return blocks.length > 0 ? blocks : [createFallbackBlock(rows)].flat();
}
