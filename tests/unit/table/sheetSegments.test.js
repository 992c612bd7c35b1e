import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readTableBytes, writeWorkbook } from '../../../src/utils/table/index.js';
import { writeSheetSegments } from '../../../src/utils/table/sheetSegments.js';

const SHEET_PART = 'xl/worksheets/sheet1.xml';
const ROW_COUNTS = { 'رخام > $& جرانيت': 3000, "ورقة id='rId3' قصيرة": 3, أخيرة: 2000 };
const HEADERS = ['الاسم', 'الكمية', 'التاريخ'];

// Every seventh row is empty.
const createRecord = (name, index) =>
  index % 7 === 6 ? [] : [`${name} ${index}`, index + 0.5, new Date(Date.UTC(2027, 0, 1 + index))];
const listRecords = (name) =>
  Array.from({ length: ROW_COUNTS[name] }, (_, index) => createRecord(name, index));

const EXPECTED_SHEETS = Object.keys(ROW_COUNTS).map((name) => ({
  name,
  rows: [HEADERS, ...listRecords(name)]
    .map((values, index) => ({
      rowNumber: index + 1,
      cells: values.map((value) => value.toJSON?.().slice(0, 10) ?? value),
    }))
    .filter(({ cells }) => cells.length > 0),
}));

let workbookBytes;
beforeAll(async () => {
  const columns = HEADERS.map((header, index) => ({
    header,
    width: 10,
    getValue: (record) => record[index],
  }));
  workbookBytes = await writeWorkbook(
    Object.keys(ROW_COUNTS).map((name) => ({ name, columns, records: listRecords(name) })),
  );
});

function editPart(partName, pattern, replacement) {
  const parts = unzipSync(workbookBytes);
  const xml = strFromU8(parts[partName]);
  expect(xml).toMatch(pattern);
  return { ...parts, [partName]: strToU8(xml.replace(pattern, replacement)) };
}

const readParts = (parts) => readTableBytes(zipSync(parts, { level: 0 }));

test.each([
  ['line breaks between rows', SHEET_PART, /<row /g, '\n  <row '],
  ['namespace prefixes', SHEET_PART, /<(\/?)(?=\w)/g, '<$1x:'],
  ['absolute part names', 'xl/_rels/workbook.xml.rels', /Target="/g, 'Target="/xl/'],
])('a long sheet with %s is parsed in short parts and read whole', async (_, ...edit) => {
  const parts = editPart(...edit);
  expect(await readParts(parts)).toEqual(EXPECTED_SHEETS);

  expect(parts[SHEET_PART].length).toBeGreaterThan(300_000);
  writeSheetSegments(parts, SHEET_PART, strFromU8(parts[SHEET_PART]));
  const segmentLengths = Object.entries(parts)
    .filter(([name]) => name.startsWith(SHEET_PART))
    .map(([, bytes]) => bytes.length);
  expect(Math.max(...segmentLengths)).toBeLessThan(135_000);
});

test('a long sheet whose part name has a character reference loses no row', async () => {
  const parts = editPart('xl/_rels/workbook.xml.rels', /sheet1\./, 'sheet1&#46;');
  expect(await readParts(parts)).toEqual(EXPECTED_SHEETS);
});

test('a truncated long sheet is refused', async () => {
  const parts = editPart(SHEET_PART, /<\/v><\/c><\/row><row r="2500"[^]*/, '</');
  await expect(readParts(parts)).rejects.toMatchObject({ code: 'table-file-corrupt' });
});
