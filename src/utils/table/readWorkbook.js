/** Reads an XLSX workbook, checking its size before read-excel-file allocates its cell grids. */
import { DomainError } from '@marmar/domain/errors';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { appendRow, assertColumnCount, assertRowCount } from './rows';

const MAX_UNPACKED_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 2_000_000;
// An empty row's array costs about as much memory as this many cells.
const MIN_ROW_CELL_COUNT = 20;
// The address of a cell with content. A cell that has only a style is a self-closing element.
const FILLED_CELL_PATTERN = /<(?:\w+:)?c(?=\s)[^<>]*[^/<>]>(?!<\/)/g;
const CELL_ADDRESS_PATTERN = /\sr=["']([A-Z]+)(\d+)["']/;
const ROW_NUMBER_PATTERN = /<(?:\w+:)?row(?=\s)[^<>]*?\sr=["']([^"'<>]*)/g;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;

function unpackXmlParts(bytes) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount <= MAX_UNPACKED_BYTE_COUNT) return true;
      throw new DomainError(
        'table-workbook-too-large',
        `workbook unpacks to more than ${MAX_UNPACKED_BYTE_COUNT} bytes`,
        { maxByteCount: MAX_UNPACKED_BYTE_COUNT },
      );
    },
  });
}

const getColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Returns the size of the dense grid that the sheet becomes. Throws past a row or column limit. */
function countGridCells(sheetXml, limits) {
  let rowCount = 0;
  let lastFilledRowNumber = 0;
  let columnCount = MIN_ROW_CELL_COUNT;
  for (const [cellTag] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    const [, letters, digits] = CELL_ADDRESS_PATTERN.exec(cellTag);
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (Number(digits) <= lastFilledRowNumber) continue;
    lastFilledRowNumber = Number(digits);
    rowCount += 1;
    assertRowCount(rowCount, limits);
  }
  assertColumnCount(columnCount);
  let lastRowNumber = 0;
  for (const [, rowNumber] of sheetXml.matchAll(ROW_NUMBER_PATTERN)) {
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  if (!(lastRowNumber <= MAX_EXCEL_ROW_NUMBER)) return Infinity;
  return lastFilledRowNumber * columnCount + lastRowNumber;
}

/**
 * Returns the checked workbook as an uncompressed archive. read-excel-file inflates a part over
 * 512 KB in a Worker, which Hermes lacks, and reads a stored part on the calling thread.
 */
function repackWorkbook(bytes, limits) {
  const parts = unpackXmlParts(bytes);
  if (!parts['xl/workbook.xml']) {
    throw new DomainError('table-file-unsupported', 'archive has no xl/workbook.xml');
  }
  let gridCellCount = 0;
  for (const [name, partBytes] of Object.entries(parts)) {
    const xml = strFromU8(partBytes);
    if (!/<(\w+:)?sheetData[\s>]/.test(xml)) continue;
    gridCellCount += countGridCells(xml, limits);
    if (gridCellCount > MAX_GRID_CELL_COUNT) {
      throw new DomainError(
        'table-range-too-large',
        `used range must be at most ${MAX_GRID_CELL_COUNT} cells, got ${gridCellCount}`,
      );
    }
    // read-excel-file reads a formula error as an empty cell, so #REF! would erase a value.
    if (xml.includes('t="e"')) parts[name] = strToU8(xml.replace(ERROR_TYPE_PATTERN, '$1"str"'));
  }
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(bytes, limits) {
  try {
    const sheets = await readExcelFile(repackWorkbook(bytes, limits));
    return sheets.map(({ sheet, data }) => {
      const rows = [];
      data.forEach((values, index) => appendRow(rows, index + 1, values, limits));
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('table-file-corrupt', `workbook is malformed: ${error.message}`);
  }
}
