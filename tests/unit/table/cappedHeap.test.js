import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { strToU8, zipSync } from 'fflate';

import { CATALOG_FILE_LIMITS } from '../../../src/utils/catalogSheet/index.js';
import { BILL_LIMITS } from '../../../src/utils/quantityTable/index.js';

const READER_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { importSource } from './benchmarks/support/importSource.js';
  const { readTableBytes } = await importSource('utils/table/readTableBytes');
  await readTableBytes(await buffer(process.stdin), JSON.parse(process.argv[1]))
    .catch((error) => process.stdout.write(error.code));`;

function createWorkbook(rowCount, createRowXml) {
  const rowsXml = Array.from({ length: rowCount }, (_, index) => createRowXml(index + 1)).join('');
  return zipSync(
    {
      'xl/workbook.xml': strToU8('<workbook/>'),
      'xl/worksheets/sheet1.xml': strToU8(`<sheetData>${rowsXml}</sheetData>`),
    },
    { level: 1 },
  );
}

const createRowXml = (rowNumber) => `<row r="${rowNumber}"><c r="A${rowNumber}"><v>1</v></c></row>`;

async function readUnderCappedHeap(bytes, limits) {
  const nodeArguments = ['--max-old-space-size=96', '--input-type=module', '--eval', READER_SCRIPT];
  const execution = promisify(execFile)(
    process.execPath,
    [...nodeArguments, JSON.stringify(limits)],
    { cwd: path.join(__dirname, '../../..') },
  );
  execution.child.stdin.end(bytes);
  return (await execution).stdout;
}

test.each([
  ['a 100 MB file', () => Buffer.alloc(100e6), 'table-file-too-large'],
  ['a million CSV rows', () => Buffer.from('x,1\n'.repeat(1e6)), 'table-too-many-rows'],
  ['200,000 XLSX rows', () => createWorkbook(200_000, createRowXml), 'table-too-many-rows'],
  ['a 100 MB sheet', () => createWorkbook(100, () => ' '.repeat(1e6)), 'table-workbook-too-large'],
  ['a far row', () => createWorkbook(1, () => createRowXml(4e9)), 'table-range-too-large'],
])('both imports refuse %s under a 96 MB heap', async (_, createBytes, expectedCode) => {
  const bytes = createBytes();
  for (const limits of [BILL_LIMITS, CATALOG_FILE_LIMITS])
    expect(await readUnderCappedHeap(bytes, limits)).toBe(expectedCode);
});
