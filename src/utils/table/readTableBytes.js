/** Reads a workbook or a CSV file. The content decides the format, since file names are unreliable. */
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { DomainError } from '@marmar/domain/errors';
import isUtf8 from 'isutf8';

import { importChunk } from '../importChunk';
import { parseTableText } from './parseTableText';

const ZIP_SIGNATURE = 'PK\x03\x04';
// The container of both .xls files and password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
// PDF, PNG, JPEG, GIF, WebP, TIFF, HEIC and RTF.
const UNSUPPORTED_SIGNATURE_PATTERN =
  /^(%PDF|\x89PNG|\xFF\xD8\xFF|GIF8|RIFF|II\*\0|MM\0\*|\0\0\0[^]ftyp|\{\\rtf)/;
const MARKUP_PATTERN = /^\s*<(?:\?xml|!doctype|!--|html|head|meta|style|body|div|table)/i;

export function assertByteCount(byteCount, { maxByteCount = Infinity }) {
  if (byteCount <= maxByteCount) return;
  throw new DomainError(
    'table-file-too-large',
    `byteCount must be at most ${maxByteCount}, got ${byteCount}`,
    { maxByteCount },
  );
}

async function readWorkbook(format, content, limits) {
  const spreadsheets = await importChunk(() => import('./spreadsheets'));
  return spreadsheets.readWorkbook(format, content, limits);
}

/**
 * Resolves to the sheets of `bytes` (a Uint8Array) as `[{ name, rows }]`; a CSV file is one sheet
 * with an empty name. `limits` is `{ maxRowCount, maxByteCount }`, with rows counted per sheet.
 * A hidden sheet has `isHidden` and no rows. See `readSheet` for a visible sheet's other fields.
 */
export async function readTableBytes(bytes, limits = {}) {
  assertByteCount(bytes.length, limits);
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  if (signature.startsWith(ZIP_SIGNATURE)) return readWorkbook('archive', bytes, limits);
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) return readWorkbook('compound', bytes, limits);
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) {
    throw new DomainError('table-file-unsupported', 'file is a document or an image');
  }
  // A byte order mark takes precedence. Windows-1256 is what Excel's CSV uses on Arabic Windows.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1256');
  if (MARKUP_PATTERN.test(text)) return readWorkbook('markup', text, limits);
  return [{ name: '', rows: parseTableText(text, limits) }];
}
