import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CFB } from '@e965/xlsx';
import * as fflate from 'fflate';
import iconv from 'iconv-lite';

import { getErrorText, strings } from '../../../src/i18n/index.js';
import { readTableBytes, writeWorkbook } from '../../../src/utils/table/index.js';

// Hermes has no Worker, so a code path that starts one must fail here too.
jest.mock('worker_threads', () => ({}));

const LIMITS = { maxRowCount: 5000, maxByteCount: 5 * 1024 * 1024 };
const CSV_TEXT = 'الصنف;الكمية;ملاحظات\nكرارة إيطالي;30,5;أرضية الاستقبال والغرف';

const writeValues = (records) =>
  writeWorkbook([
    { name: 'ورقة', records, columns: [{ header: 'قيمة', width: 10, getValue: (value) => value }] },
  ]);

async function createWorkbook(rowsXml) {
  const sheetXml = `<worksheet><dimension ref="A1:XFD1048576"/><sheetData>${rowsXml}</sheetData></worksheet>`;
  const parts = fflate.unzipSync(await writeValues([]));
  parts['xl/worksheets/sheet1.xml'] = fflate.strToU8(sheetXml);
  return fflate.zipSync(parts, { level: 1 });
}

const createRowXml = (column, rowNumber) =>
  `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`;

const createTextRowXml = (text) => `<row r="1"><c t="str"><v>${text}</v></c></row>`;

function createEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(16));
  return new Uint8Array(CFB.write(container, { type: 'buffer' }));
}

async function readValues(bytes) {
  const [{ rows }] = await readTableBytes(bytes, LIMITS);
  return rows.flatMap(({ cells }) => cells);
}

describe('readTableBytes', () => {
  test.each([
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
    ['utf-16be', true],
    ['windows-1256', false],
  ])('decodes %s (byte order mark: %p)', async (encoding, addBOM) => {
    const bytes = new Uint8Array(iconv.encode(CSV_TEXT, encoding, { addBOM }));
    expect(await readValues(bytes)).toEqual(CSV_TEXT.split(/[;\n]/));
  });

  test('reads each line of the sample bills from Windows-1256 as it does from UTF-8', async () => {
    const directory = path.join(__dirname, '../../fixtures/bills/layouts');
    const lines = readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.csv'))
      .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').split('\n'));
    expect(lines.length).toBeGreaterThan(300);
    for (const line of lines) {
      const bytes = iconv.encode(line, 'windows-1256');
      const utf8Bytes = fflate.strToU8(iconv.decode(bytes, 'windows-1256'));
      expect(await readValues(new Uint8Array(bytes))).toEqual(await readValues(utf8Bytes));
    }
  });

  test('reads an empty file as a sheet without rows', async () => {
    expect(await readValues(new Uint8Array())).toEqual([]);
  });

  test('reads back written text as the same text, and numbers as numbers', async () => {
    const values = [
      '01000000001',
      '+201000000001',
      '=1+1',
      '<b>x</b>',
      'a&b#c\n😀',
      '_x0041_',
      2.5,
    ];
    expect(await readValues(await writeValues(values))).toEqual(['قيمة', ...values]);
  });

  test('reads and writes a sheet over 512 KB without a Worker', async () => {
    const values = Array.from({ length: 3000 }, (_, index) => `${'رخام '.repeat(25)}${index}`);
    expect(await readValues(await writeValues(values))).toHaveLength(3001);
  });

  test('keeps row numbers and formula errors, and ignores a range that is only styled', async () => {
    const bytes = await createWorkbook(
      '<row r="7"><c r="B7"><f>650*1.1</f><v>715.0000000000001</v></c>' +
        '<c r="C7" t="e"><v>#REF!</v></c><c r="D7" t="b"><v>1</v></c></row>' +
        '<row r="1048576"><c r="XFD1048576" s="0"/></row>',
    );
    expect(await readTableBytes(bytes, LIMITS)).toMatchObject([
      { name: 'ورقة', rows: [{ rowNumber: 7, cells: ['', 715, '#REF!', 'true'] }] },
    ]);
  });

  test.each([
    ['too many bytes', () => new Uint8Array(LIMITS.maxByteCount + 1), 'table-file-too-large'],
    ['too many CSV rows', () => Buffer.from('x,1\n'.repeat(5001)), 'table-too-many-rows'],
    ['too many XLSX rows', () => writeValues(Array(5000).fill(1)), 'table-too-many-rows'],
    ['a 33 MB sheet', () => createWorkbook(' '.repeat(33 * 2 ** 20)), 'table-workbook-too-large'],
    ['a far column', () => createWorkbook(createRowXml('XFD', 1)), 'table-too-many-columns'],
    ['a far row', () => createWorkbook(createRowXml('A', 1_048_576)), 'table-range-too-large'],
    ['an impossible row', () => createWorkbook(createRowXml('A', 4e9)), 'table-range-too-large'],
    [
      'a 1 MB cell',
      () => createWorkbook(createTextRowXml('x'.repeat(2 ** 20))),
      'table-cell-too-long',
    ],
    ['a 200 KB quoted cell', () => Buffer.from('"'.repeat(200_001)), 'table-cell-too-long'],
    ['a truncated XLS', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'table-file-corrupt'],
    ['an encrypted workbook', createEncryptedWorkbook, 'table-file-encrypted'],
    [
      'a sheet with a missing string',
      () => createWorkbook('<row r="1"><c t="s"><v>9</v></c></row>'),
      'table-file-corrupt',
    ],
    [
      'HTML with a hidden row',
      () => Buffer.from('<table><tr style="display:none"><td>1</td></tr></table>'),
      'table-file-corrupt',
    ],
    ['a PDF', () => Buffer.from('%PDF-1.7'), 'table-file-unsupported'],
    ['a PNG', () => Buffer.from('89504e470d0a1a0a', 'hex'), 'table-file-unsupported'],
    ['a JPEG', () => Buffer.from('ffd8ffe000104a46', 'hex'), 'table-file-unsupported'],
    ['a DOCX', () => fflate.zipSync({ 'word/a.xml': new Uint8Array(1) }), 'table-file-unsupported'],
    ['a truncated XLSX', async () => (await writeValues([1])).slice(0, 400), 'table-file-corrupt'],
  ])('refuses %s with an Arabic reason', async (_, createBytes, expectedCode) => {
    const error = await readTableBytes(await createBytes(), LIMITS).catch((reason) => reason);
    expect(error.code).toBe(expectedCode);
    expect(getErrorText(error)).not.toBe(strings.errors.unknown);
    expect(getErrorText(error)).not.toMatch(/NaN|undefined/);
  });
});
