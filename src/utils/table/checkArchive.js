/** Measures an XLSX or ODS archive before SheetJS, which has no limits, allocates its cells. */
import { DomainError } from '@marmar/domain/errors';
import { strFromU8, unzipSync, zipSync } from 'fflate';

import { readOdsLayout } from './readOdsLayout';
import { assertRowCount } from './rows';

const MAX_UNPACKED_BYTE_COUNT = 32 * 1024 * 1024;
// These two include hidden content, which the limits of an import leave out.
const MAX_ROW_NUMBER = 100_000;
const MAX_CELL_COUNT = 500_000;
const SHEET_TAG_PATTERN = /<(?:\w+:)?(?:row(?=[\s/>])([^<>]*)|(c)[\s/>]|(?:v|f|is)[\s>])/g;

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

/** Counts up to the last value, because rows that have only a style can reach Excel's last row. */
function measureSheet(sheetXml) {
  const size = { rowCount: 0, lastRowNumber: 0, cellCount: 0 };
  let rowNumber = 0;
  let cellCount = 0;
  for (const [, rowAttributes, cellTag] of sheetXml.matchAll(SHEET_TAG_PATTERN)) {
    if (cellTag) cellCount += 1;
    else if (rowAttributes !== undefined)
      rowNumber = Number(/\sr=["'](\d+)/.exec(rowAttributes)?.[1] ?? rowNumber + 1);
    else {
      if (rowNumber > size.lastRowNumber) size.rowCount += 1;
      size.lastRowNumber = Math.max(size.lastRowNumber, rowNumber);
      size.cellCount = cellCount;
    }
  }
  return size;
}

function measureSheets(parts) {
  if (parts['xl/workbook.xml']) {
    return Object.keys(parts)
      .filter((name) => /^xl\/(worksheets\/[^/]+|sheet\d*)\.xml$/i.test(name))
      .map((name) => measureSheet(strFromU8(parts[name], true)));
  }
  const contentXml = parts['content.xml'] ? strFromU8(parts['content.xml'], true) : '';
  if (contentXml.includes('<office:spreadsheet')) return readOdsLayout(contentXml);
  throw new DomainError('table-file-unsupported', 'archive is neither XLSX nor ODS');
}

/**
 * Returns `{ archive, layouts }`: the XML parts as an uncompressed archive, so that nothing
 * unmeasured is inflated, and each worksheet's size. Throws a DomainError past a limit.
 */
export function checkArchive(bytes, limits) {
  const parts = unpackXmlParts(bytes);
  const layouts = measureSheets(parts);
  let totalCellCount = 0;
  for (const { rowCount, lastRowNumber, cellCount } of layouts) {
    totalCellCount += cellCount;
    if (lastRowNumber <= MAX_ROW_NUMBER && totalCellCount <= MAX_CELL_COUNT) continue;
    assertRowCount(rowCount, limits);
    throw new DomainError(
      'table-range-too-large',
      `used range must end by row ${MAX_ROW_NUMBER} with at most ${MAX_CELL_COUNT} cells, ` +
        `got row ${lastRowNumber} and ${totalCellCount} cells`,
    );
  }
  return { archive: zipSync(parts, { level: 0 }), layouts };
}
