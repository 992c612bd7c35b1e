/** Reads an XLSX workbook, checking its size before read-excel-file allocates its cell grids. */
import { DomainError } from '@marmar/domain/errors';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { appendRow, assertColumnCount, assertEncodedCellLength, assertRowCount } from './rows';
import { getSegmentRowOffset, writeSheetSegments } from './sheetSegments';

const MAX_UNPACKED_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 2_000_000;
// An empty row's array costs about as much memory as this many cells.
const MIN_ROW_CELL_COUNT = 20;
const ADDRESS_PATTERN = /<(?:\w+:)?(?:c|row)(?=\s)[^<>]*?\sr=["']([A-Za-z]*)([^"'<>]*)/g;
const EMPTY_CELL_PATTERN = /<((?:\w+:)?c)(?=[\s/>])[^<>]*(?:\/>|><\/\1>)/g;
const EMPTY_ROW_PATTERN = /<((?:\w+:)?row)(?=[\s/>])[^<>]*(?:\/>|>\s*<\/\1>)/g;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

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

/**
 * Removes the cells and rows that have only a style, which can reach Excel's last row. Formula
 * errors become text: read-excel-file reads them as empty cells, so #REF! would erase a value.
 */
function normalizeSheetXml(sheetXml) {
  const xml = sheetXml.replace(EMPTY_CELL_PATTERN, '').replace(EMPTY_ROW_PATTERN, '');
  return xml.includes('t="e"') ? xml.replace(ERROR_TYPE_PATTERN, '$1"str"') : xml;
}

/** read-excel-file takes quadratic time on a text node that spans many of its chunks. */
function assertTextNodeLengths(sheetXml) {
  for (let startIndex = 0; startIndex < sheetXml.length;) {
    const endIndex = sheetXml.indexOf('<', startIndex) + 1 || sheetXml.length;
    assertEncodedCellLength(endIndex - startIndex);
    startIndex = endIndex;
  }
}

/** Returns the size of the dense grid that the sheet becomes. Throws past a row or column limit. */
function countGridCells(sheetXml, limits) {
  let rowCount = 0;
  let lastRowNumber = 0;
  let columnCount = MIN_ROW_CELL_COUNT;
  for (const [, letters, digits] of sheetXml.matchAll(ADDRESS_PATTERN)) {
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (Number(digits) > lastRowNumber) {
      lastRowNumber = Number(digits);
      rowCount += 1;
      assertRowCount(rowCount, limits);
    }
  }
  assertColumnCount(columnCount);
  return lastRowNumber * columnCount;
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
    assertTextNodeLengths(xml);
    const sheetXml = normalizeSheetXml(xml);
    gridCellCount += countGridCells(sheetXml, limits);
    if (gridCellCount > MAX_GRID_CELL_COUNT) {
      throw new DomainError(
        'table-range-too-large',
        `used range must be at most ${MAX_GRID_CELL_COUNT} cells, got ${gridCellCount}`,
      );
    }
    writeSheetSegments(parts, name, sheetXml);
  }
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(bytes, limits) {
  try {
    const sheets = [];
    for (const { sheet: name, data } of await readExcelFile(repackWorkbook(bytes, limits))) {
      const rowOffset = getSegmentRowOffset(name);
      if (rowOffset === null) sheets.push({ name, rows: [] });
      const { rows } = sheets.at(-1);
      data.forEach((values, index) =>
        appendRow(rows, (rowOffset ?? 0) + index + 1, values, limits),
      );
    }
    return sheets;
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('table-file-corrupt', `workbook is malformed: ${error.message}`);
  }
}
