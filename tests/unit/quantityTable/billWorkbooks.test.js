import { BILL_LIMITS, planImport, readBill } from '../../../src/utils/quantityTable/index.js';
import { readTableBytes } from '../../../src/utils/table/index.js';
import { productsById, readFixture, searchIndex, summarizeItem } from '../../support/bills.js';
import { buildWorkbook } from '../../support/spreadsheets.js';

const GALALA = ['galala,120,m2,60,60,20'];
const TWO_STONES = ['galala,120,m2,,,20', 'silvia,30,m2,,,30'];

async function importBytes(bytes) {
  const { rows, hiddenCounts } = readBill(await readTableBytes(bytes, BILL_LIMITS), searchIndex);
  const { items, entries } = planImport([], rows, productsById);
  const errorCodes = entries.flatMap(({ errorCode }) => errorCode ?? []);
  return { results: [...items.map(summarizeItem), ...errorCodes], hiddenCounts };
}

test.each([
  ['bill-hidden-sheet-ar.xlsx', GALALA, { sheet: 1 }],
  ['bill-hidden-lookup-sheet.xlsx', GALALA, { sheet: 1 }],
  ['bill-hidden-row.xlsx', GALALA, { row: 1 }],
  ['bill-hidden-column.xlsx', ['silvia,30,m2,,,'], { column: 1 }],
  ['bill-chart-sheet.xlsx', GALALA, {}],
  [
    'bill-merged-size-ar.xlsx',
    ['galala,50,m2,60,30,30', 'silvia,20,m2,60,30,30', 'gandola,10,m2,60,30,30'],
    {},
  ],
  ['bill-iso-time.xlsx', ['silvia,30,m2,40,40,20'], {}],
  ['bill-no-addresses.xlsx', ['silvia,30,m2,,,'], {}],
  ['bill-cdata.xlsx', TWO_STONES, {}],
  ['bill-html.xls', TWO_STONES, {}],
  ['bill-excel-97.xls', ['galala,64,m2,,,'], {}],
])('%s gives its visible rows', async (fileName, results, hiddenCounts) => {
  expect(await importBytes(readFixture(`workbooks/${fileName}`))).toEqual({
    results,
    hiddenCounts: { sheet: 0, row: 0, column: 0, ...hiddenCounts },
  });
});

const createSheet = (rows, fields) => ({
  rows: [['الخامة', 'المكان', 'المساحة'], ...rows],
  ...fields,
});

test.each([
  [
    'a merged quantity counts once',
    [
      createSheet(
        [
          ['جلالة', 'صالة', 50],
          ['جلالة', 'طرقة'],
        ],
        { merges: ['C2:C3'] },
      ),
    ],
    ['galala,50,m2,,,'],
  ],
  [
    'a quantity merged over two stones needs review',
    [
      createSheet(
        [
          ['جلالة', 'صالة', 50],
          ['سيلفيا', 'طرقة'],
        ],
        { merges: ['C2:C3'] },
      ),
    ],
    ['text-unused', 'quantity-required'],
  ],
  [
    'a merged stone applies to its rows',
    [
      createSheet(
        [
          ['جلالة', 'صالة', 50],
          ['', 'طرقة', 1.125],
        ],
        { merges: ['A2:A3'] },
      ),
    ],
    ['galala,51.13,m2,,,'],
  ],
  [
    'a formula without a value needs review',
    [createSheet([['جلالة', '', { f: '5*4' }]])],
    ['number-invalid'],
  ],
  [
    'a number format gives the unit',
    [createSheet([['جلالة', '', { t: 'n', v: 12, z: '0 "م.ط"' }]])],
    ['galala,12,linear_m,,,'],
  ],
  [
    'a summary sheet does not double the quantities',
    [
      createSheet([['جلالة', '', 50]], { name: 'حصر' }),
      createSheet([['جلالة', '', 50]], { name: 'ملخص' }),
    ],
    ['galala,50,m2,,,', 'text-unused'],
  ],
])('%s', async (_, sheets, expectedResults) => {
  expect((await importBytes(buildWorkbook(sheets))).results).toEqual(expectedResults);
});
