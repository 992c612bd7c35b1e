import { importChunk } from '../importChunk';

/**
 * Resolves to the bytes of `sheets`: `[{ name, columns, records }]`, where a column is
 * `{ header, width, isHidden, getValue(record) }` and `width` is in characters.
 */
export async function writeWorkbook(sheets) {
  const { encodeWorkbook } = await importChunk(() => import('./spreadsheets'));
  return encodeWorkbook(sheets);
}
