/** Writes right-to-left XLSX workbooks. This entry needs no Worker or Blob, so it runs on Hermes. */
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { LIGHT_THEME } from '../../theme/tokens';

const HEADER_STYLE = {
  fontWeight: 'bold',
  align: 'center',
  alignVertical: 'center',
  height: 26,
  backgroundColor: LIGHT_THEME.colors.tint,
  textColor: LIGHT_THEME.colors.primary,
};

function createCell(value) {
  if (value === undefined || value === null || value === '') return null;
  if (typeof value === 'number') return { value, type: Number };
  if (value instanceof Date) return { value, type: Date, format: 'yyyy-mm-dd hh:mm' };
  // The Text format keeps a leading 0, + or = literal, also after the user edits the cell.
  return { value, type: String, format: '@', align: 'right' };
}

/**
 * Resolves to the bytes of `sheets`: `[{ name, columns, records }]`, where a column is
 * `{ header, width, getValue(record) }` and `width` is in characters.
 */
export async function writeWorkbook(sheets) {
  const workbook = writeExcelFile(
    sheets.map(({ name, columns, records }) => ({
      sheet: name,
      rightToLeft: true,
      stickyRowsCount: 1,
      columns: columns.map(({ width }) => ({ width })),
      data: [
        columns.map(({ header }) => ({ value: header, ...HEADER_STYLE })),
        ...records.map((record) => columns.map(({ getValue }) => createCell(getValue(record)))),
      ],
    })),
  );
  return new Uint8Array(await workbook.toArrayBuffer());
}
