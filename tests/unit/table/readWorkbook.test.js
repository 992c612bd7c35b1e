import { strToU8, unzipSync, zipSync } from 'fflate';

import { isErrorCell, readTableBytes, UNCOMPUTED_FORMULA } from '../../../src/utils/table/index.js';
import { buildWorkbook } from '../../support/spreadsheets.js';

const readSheets = (sheets, bookType) => readTableBytes(buildWorkbook(sheets, bookType));

function buildOds(tablesXml) {
  const parts = unzipSync(buildWorkbook([{ rows: [[1]] }], 'ods'));
  parts['content.xml'] = strToU8(`<office:document-content><office:automatic-styles>
    <style:style style:name="ta2" style:family="table"><style:table-properties table:display="false"/></style:style>
    </office:automatic-styles><office:body><office:spreadsheet>${tablesXml}</office:spreadsheet></office:body></office:document-content>`);
  return zipSync(parts);
}

const createOdsRow = (values, attributes = '') =>
  `<table:table-row ${attributes}>${values
    .map(
      (value) =>
        `<table:table-cell office:value-type="float" office:value="${value}"><text:p>${value}</text:p></table:table-cell>`,
    )
    .join('')}</table:table-row>`;

test.each(['xlsx', 'xls', 'ods', 'xlml'])('reads Arabic text and numbers from %s', async (type) => {
  const [{ rows }] = await readSheets([{ rows: [['جلالة', 12.5]] }], type);
  expect(rows).toEqual([{ rowNumber: 1, cells: ['جلالة', 12.5] }]);
});

test('leaves out and counts hidden content, without shifting rows or columns', async () => {
  const rows = [
    [1, 2, 3],
    [4, 5, 6],
    [7, 8, 9],
  ];
  const sheets = await readSheets([
    { name: 'قديم', rows, isHidden: true },
    { name: 'حصر', rows, hiddenRowIndexes: [1, 20], hiddenColumnIndexes: [1, 9] },
  ]);
  expect(sheets).toEqual([
    { name: 'قديم', rows: [], isHidden: true },
    {
      name: 'حصر',
      rows: [
        { rowNumber: 1, cells: [1, '', 3], hiddenCells: { 1: 2 } },
        { rowNumber: 3, cells: [7, '', 9], hiddenCells: { 1: 8 } },
      ],
      merges: [],
      hiddenRowCount: 1,
      hiddenColumnCount: 1,
    },
  ]);
});

test('leaves out the hidden sheets, rows and columns of an ODS file', async () => {
  const bytes = buildOds(`
    <table:table table:name="old" table:style-name="ta2">${createOdsRow([1])}</table:table>
    <table:table table:name="new"><table:table-column/><table:table-column table:visibility="collapse"/>
    ${createOdsRow([2, 3], 'table:visibility="filter" table:number-rows-repeated="2"')}
    ${createOdsRow([4, 5, 6])}</table:table>`);
  expect(await readTableBytes(bytes)).toMatchObject([
    { name: 'old', rows: [], isHidden: true },
    { rows: [{ rowNumber: 3, cells: [4, '', 6] }], hiddenRowCount: 2, hiddenColumnCount: 1 },
  ]);
});

test('refuses an ODS row that is repeated past the row limit', async () => {
  const rowXml = createOdsRow([1], 'table:number-rows-repeated="1000000"');
  const bytes = buildOds(`<table:table table:name="a">${rowXml}</table:table>`);
  await expect(readTableBytes(bytes, { maxRowCount: 2000 })).rejects.toMatchObject({
    code: 'table-too-many-rows',
  });
});

test('repeats a merged cell in its rows, from the first visible one', async () => {
  const [{ rows, merges }] = await readSheets([
    { rows: [['a', 30], ['b', 99], ['c'], [], ['d']], merges: ['B1:C4'], hiddenRowIndexes: [0] },
  ]);
  expect(rows).toEqual([
    { rowNumber: 2, cells: ['b', 30] },
    { rowNumber: 3, cells: ['c', 30], repeatedIndexes: [1] },
    { rowNumber: 5, cells: ['d'] },
  ]);
  expect(merges).toEqual([
    { firstRowNumber: 1, lastRowNumber: 4, firstColumnIndex: 1, lastColumnIndex: 2 },
  ]);
});

test('gives formatted numbers as shown, dates as text, and marks a formula without a value', async () => {
  const cells = [
    { t: 'n', v: 3289.47368, z: '#,##0' },
    { t: 'n', v: 46395, z: 'd-mmm' },
    { t: 'n', v: 0, f: 'A1*0' },
    { f: 'A1*2' },
  ];
  const [{ rows }] = await readSheets([{ rows: [cells] }]);
  expect(rows).toEqual([
    {
      rowNumber: 1,
      cells: [3289.47368, '2027-01-08', 0, UNCOMPUTED_FORMULA],
      shownTexts: { 0: '3,289' },
    },
  ]);
  expect(rows[0].cells.map(isErrorCell)).toEqual([false, false, false, true]);
});
