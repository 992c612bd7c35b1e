/** Writes right-to-left XLSX workbooks. */
import { utils, writeXLSX } from '@e965/xlsx';

// XLSX reads `_x0041_` as a character escape, and SheetJS does not escape a literal one.
const ESCAPE_START_PATTERN = /_(?=x[\da-f]{4}_)/gi;

function createCell(value) {
  if (value === undefined || value === null || value === '') return null;
  if (typeof value === 'number') return { t: 'n', v: value };
  if (value instanceof Date) return { t: 'd', v: value, z: 'yyyy-mm-dd hh:mm' };
  // The Text format keeps a leading 0, + or = literal, also after the user edits the cell.
  return { t: 's', v: value.replace(ESCAPE_START_PATTERN, '_x005F_'), z: '@' };
}

/** Returns the bytes of `sheets`; see `writeWorkbook`. */
export function encodeWorkbook(sheets) {
  const workbook = { ...utils.book_new(), Workbook: { Views: [{ RTL: true }] } };
  for (const { name, columns, records } of sheets) {
    const worksheet = utils.aoa_to_sheet(
      [
        columns.map(({ header }) => createCell(header)),
        ...records.map((record) => columns.map(({ getValue }) => createCell(getValue(record)))),
      ],
      { dense: true },
    );
    worksheet['!cols'] = columns.map(({ width, isHidden }) => ({ width, hidden: isHidden }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return new Uint8Array(writeXLSX(workbook, { type: 'array', bookSST: true, compression: true }));
}
