/** Reads the sheets of a bill of quantities into rows for review. No row is dropped unreported. */
import { omitUndefined } from '@marmar/domain/objects';

import { tokenizeText } from '../search/tokenize';
import { MAX_HEADER_ROW_COUNT } from '../table/findHeaderRow';
import { assertRowCount } from '../table/rows';
import { createStoneMatcher } from './createStoneMatcher';
import { readHeader } from './findColumns';
import { readColumnRecords, readSentenceRecord } from './readRecords';
import { DITTO_PATTERN, SECTION_TOKENS, TOTAL_TOKENS } from './vocabulary';

export const BILL_LIMITS = {
  maxRowCount: 2000,
  maxHeaderRowCount: MAX_HEADER_ROW_COUNT,
  maxByteCount: 5 * 1024 * 1024,
};

// Twice the longest note, so that a cut cell still fails as too long instead of passing cut.
const MAX_CELL_LENGTH = 2000;
const MAX_SOURCE_TEXT_LENGTH = 240;

const truncateCells = (row) => ({
  ...row,
  cells: row.cells.map((cell) =>
    typeof cell === 'string' ? cell.slice(0, MAX_CELL_LENGTH) : cell,
  ),
});

/** Splits a sheet at each header. The first table holds the rows above any header. */
function splitTables({ name: sheetName, rows }) {
  const tables = [{ sheetName, columns: null, rows: [] }];
  const truncatedRows = rows.map(truncateCells);
  for (let rowIndex = 0; rowIndex < truncatedRows.length;) {
    const header = readHeader(truncatedRows[rowIndex], truncatedRows[rowIndex + 1]);
    if (header) tables.push({ sheetName, columns: header.columns, rows: [] });
    else tables.at(-1).rows.push(truncatedRows[rowIndex]);
    rowIndex += header?.rowCount ?? 1;
  }
  return tables;
}

function describeSource(sheetName, { rowNumber, cells }) {
  return {
    sheetName,
    rowNumber,
    sourceText: cells
      .filter((cell) => cell !== '')
      .join('\t')
      .slice(0, MAX_SOURCE_TEXT_LENGTH),
  };
}

function isTotalRow({ row, nameText, sentence }) {
  const labels = nameText || sentence ? [nameText || sentence] : row.cells;
  return labels.some((label) => TOTAL_TOKENS.has(tokenizeText(String(label))[0]));
}

/** The name columns decide, unless only the sentence names a stone or it names another. */
function matchRecord({ nameText, sentence }, matchStone) {
  if (!nameText || !sentence) return matchStone(nameText || sentence);
  const [nameMatch, sentenceMatch] = [matchStone(nameText), matchStone(sentence)];
  const hasConflict = sentenceMatch.product && sentenceMatch.product !== nameMatch.product;
  return nameMatch.product && !hasConflict ? nameMatch : matchStone(`${nameText};${sentence}`);
}

/** A row without a name takes its heading's stone, or after a ditto mark the previous row's. */
function inheritMatch(record, match, { headingMatch, previousMatch }) {
  if (match.hasName) return match;
  if (previousMatch && DITTO_PATTERN.test(record.nameText || record.sentence)) return previousMatch;
  if (headingMatch) return headingMatch;
  return previousMatch?.product
    ? { errorCode: 'stone-unconfirmed', candidates: [previousMatch.product] }
    : match;
}

function readTable({ sheetName, columns, rows }, matchStone, bill) {
  const records = columns ? readColumnRecords(rows, columns) : rows.map(readSentenceRecord);
  const matches = records.map((record) => matchRecord(record, matchStone));
  const context = { headingMatch: null, previousMatch: null };

  records.forEach((record, index) => {
    const source = describeSource(sheetName, record.row);
    const ownMatch = matches[index];
    const isStoneNamed = Boolean(ownMatch.product) || ownMatch.errorCode !== 'stone-unknown';
    const isHeading =
      !record.hasAmount &&
      (!isStoneNamed ||
        (records[index + 1]?.hasAmount && !matches[index + 1].hasName) ||
        tokenizeText(source.sourceText)
          .slice(0, 2)
          .some((token) => SECTION_TOKENS.has(token)));
    if (isHeading || isTotalRow(record)) {
      context.headingMatch = isHeading && isStoneNamed ? ownMatch : null;
      bill.ignoredRows.push(source);
      return;
    }
    const match = inheritMatch(record, ownMatch, context);
    if (ownMatch.hasName) context.headingMatch = null;
    context.previousMatch = match;
    bill.rows.push({
      ...source,
      id: bill.rows.length,
      productId: match.product?.id ?? null,
      stoneErrorCode: match.errorCode ?? null,
      candidateIds: match.candidates.map((product) => product.id),
      line: omitUndefined(record.line),
      isSizeAmbiguous: record.isSizeAmbiguous,
      decision: 'include',
    });
  });
}

/** Returns `{ rows, ignoredRows }`: the rows to review, and the titles, sections and totals. */
export function readBill(sheets, searchIndex) {
  const tables = sheets.flatMap((sheet) =>
    splitTables(sheets.length > 1 ? sheet : { ...sheet, name: '' }),
  );
  const hasHeader = tables.some((table) => table.columns);
  const isDataTable = (table) => !hasHeader || table.columns !== null;
  assertRowCount(
    tables.filter(isDataTable).reduce((rowCount, table) => rowCount + table.rows.length, 0),
    { maxRowCount: BILL_LIMITS.maxRowCount },
  );

  const matchStone = createStoneMatcher(searchIndex);
  const bill = { rows: [], ignoredRows: [] };
  for (const table of tables) {
    if (isDataTable(table)) readTable(table, matchStone, bill);
    else bill.ignoredRows.push(...table.rows.map((row) => describeSource(table.sheetName, row)));
  }
  return bill;
}
