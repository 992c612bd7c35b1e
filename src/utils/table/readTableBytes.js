/** Reads an XLSX or CSV file. The content decides the format, since file names are unreliable. */
import { Buffer } from 'buffer';
import { DomainError } from '@marmar/domain/errors';
import * as chardet from 'chardet';
import iconv from 'iconv-lite';

import { parseTableText } from './parseTableText';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
// The container of both .xls files and password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
// PDF, PNG, JPEG, GIF, WebP, TIFF, HEIC and RTF.
const UNSUPPORTED_SIGNATURE_PATTERN =
  /^(%PDF|\x89PNG|\xFF\xD8\xFF|GIF8|RIFF|II\*\0|MM\0\*|\0\0\0[^]ftyp|\{\\rtf)/;

export function assertByteCount(byteCount, { maxByteCount = Infinity }) {
  if (byteCount <= maxByteCount) return;
  throw new DomainError(
    'table-file-too-large',
    `byteCount must be at most ${maxByteCount}, got ${byteCount}`,
    { maxByteCount },
  );
}

/**
 * Resolves to the sheets of `fileBytes` (a Uint8Array) as `[{ name, rows }]`; a CSV file is one sheet
 * with an empty name. `limits` is `{ maxRowCount, maxByteCount }`, with rows counted per sheet.
 */
export async function readTableBytes(fileBytes, limits = {}) {
  assertByteCount(fileBytes.length, limits);
  const bytes = Buffer.from(fileBytes.buffer, fileBytes.byteOffset, fileBytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  if (signature.startsWith(ZIP_SIGNATURE)) return readWorkbook(bytes, limits);
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw new DomainError('table-file-legacy', 'file is an .xls or an encrypted workbook');
  }
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) {
    throw new DomainError('table-file-unsupported', 'file is a document or an image');
  }
  const text = iconv.decode(bytes, chardet.detect(bytes));
  return [{ name: '', rows: parseTableText(text, limits) }];
}
