/** Reads the sheets of a bill of quantities into rows for review. No row is dropped unreported. */
import { sumValues } from '@marmar/domain/decimal';
import { assertRowCount, MAX_HEADER_ROW_COUNT } from '../table';
import { createBillRow, createIgnoredRow } from './createBillRow';
import { createStoneMatcher } from './createStoneMatcher';
import { readLine } from './lines/readLine';
import { createCell, createCellMention } from './mentions/scanCell';
import { readSheetRows } from './readSheetRows';
import { isStoneNamed, readRecords, splitTables } from './records/readRecords';

export const BILL_LIMITS = {
  maxRowCount: 2000,
  maxHeaderRowCount: MAX_HEADER_ROW_COUNT,
  maxByteCount: 5 * 1024 * 1024,
};

const SUMMARY_SHEET_PATTERN = /ملخص|اجمالي|تجميع|summary|total/;

/** In a bill that has a header, a row outside every table is an item only with a stone and a quantity. */
function markTitle(record) {
  const hasQuantity = record.mentions.some(
    ({ type, unit, isMetres, isColumn }) => type === 'quantity' && (unit || isMetres || isColumn),
  );
  return { ...record, isTitle: !hasQuantity || !isStoneNamed(record.match) };
}

/** A summary sheet repeats the other sheets' quantities, so its name sends its rows to review. */
function flagSummarySheets(sheets) {
  const itemSheets = sheets.filter(({ items }) => items.length > 0);
  for (const { name, items } of itemSheets.length > 1 ? itemSheets : []) {
    const mention = createCellMention(createCell(name), { type: 'unknown' });
    if (SUMMARY_SHEET_PATTERN.test(mention.cell.text))
      items.forEach(({ reading }) => reading.unusedMentions.push(mention));
  }
}

/**
 * Returns `{ rows, ignoredRows, hiddenCounts }`: the rows to review, the titles, sections and
 * totals, and how many hidden sheets, rows and columns were left out.
 */
export function readBill(sheets, searchIndex) {
  const matchStone = createStoneMatcher(searchIndex);
  const visibleSheets = sheets.filter(({ isHidden }) => !isHidden);
  const sheetTables = visibleSheets.map(({ rows }) => splitTables(rows, matchStone));
  const hasHeader = sheetTables.flat().some(({ columns }) => columns);
  const isDataTable = ({ columns }) => !hasHeader || columns !== null;
  assertRowCount(
    sumValues(
      sheetTables
        .flat()
        .filter(isDataTable)
        .map(({ rows }) => rows.length),
    ),
    {
      maxRowCount: BILL_LIMITS.maxRowCount,
    },
  );

  const readSheets = sheetTables.map((tables, sheetIndex) => ({
    name: visibleSheets.length > 1 ? visibleSheets[sheetIndex].name : '',
    ...readSheetRows(
      tables.flatMap((table) => {
        const records = readRecords(table, matchStone);
        return isDataTable(table) ? records : records.map(markTitle);
      }),
    ),
  }));
  flagSummarySheets(readSheets);
  return {
    rows: readSheets
      .flatMap(({ name, items }) => items.map((item) => [name, item]))
      .map(([name, item], id) => createBillRow(id, name, item)),
    ignoredRows: readSheets.flatMap(({ name, ignoredRecords }) =>
      ignoredRecords.map((record) => createIgnoredRow(name, record)),
    ),
    hiddenCounts: {
      sheet: sheets.length - visibleSheets.length,
      row: sumValues(visibleSheets.map(({ hiddenRowCount = 0 }) => hiddenRowCount)),
      column: sumValues(visibleSheets.map(({ hiddenColumnCount = 0 }) => hiddenColumnCount)),
    },
  };
}

/** Returns `bill` with one of its `ignoredRows` read as a sentence and placed among its rows. */
export function restoreIgnoredRow(bill, ignoredRow, searchIndex) {
  const { sheetName, rowNumber, sourceText } = ignoredRow;
  const isOtherRow = (row) => row.sheetName !== sheetName || row.rowNumber !== rowNumber;
  if (bill.ignoredRows.every(isOtherRow)) return bill;
  const [record] = readRecords(
    { rows: [{ rowNumber, cells: sourceText.split('\t') }] },
    createStoneMatcher(searchIndex),
  );
  const id = Math.max(-1, ...bill.rows.map((row) => row.id)) + 1;
  const nextIndex = bill.rows.findIndex(
    (row) => row.sheetName === sheetName && row.rowNumber > rowNumber,
  );
  const rows = [...bill.rows];
  rows.splice(
    nextIndex === -1 ? rows.length : nextIndex,
    0,
    createBillRow(id, sheetName, { record, match: record.match, reading: readLine(record) }),
  );
  return { ...bill, rows, ignoredRows: bill.ignoredRows.filter(isOtherRow) };
}
