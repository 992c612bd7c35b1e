import {
  planImport,
  readBillText,
  restoreIgnoredRow,
} from '../../../src/utils/quantityTable/index.js';
import { parseRows, productsById, searchIndex, summarizeItem } from '../../support/bills.js';

const HEADER = 'البيان|الوحدة|الكمية';

test.each([
  [
    'a ditto in plain metres asks for its unit',
    [HEADER, 'Galala|m2|40', 'Ditto skirting|m|9'],
    ['galala,40,m2,,,', 'unit-invalid'],
  ],
  [
    'a heading gives its unit to floors, and not to skirting',
    ['جلالة بالمتر المربع', 'الصالة 40', 'وزرة 30'],
    ['galala,40,m2,,,', 'unit-invalid'],
  ],
  [
    'a heading gives its size and thickness, but no tile size to skirting or another stone',
    ['جلالة 60×60 سمك 2 سم', 'الصالة 40 م2', 'وزرة 30 م.ط', 'سيلفيا 20 م2'],
    ['galala,40,m2,60,60,20', 'galala,30,linear_m,,,20', 'silvia,20,m2,,,'],
  ],
  [
    'a heading without a stone lasts until the next one',
    [HEADER, 'أرضيات 60×60 سمك 2 سم', 'جلالة|م2|40', 'سيلفيا|م2|5', 'حوائط', 'سماحة|م2|9'],
    ['galala,40,m2,60,60,20', 'silvia,5,m2,60,60,20', 'samaha,9,m2,,,'],
  ],
  [
    'a heading that may have ended needs review',
    [HEADER, 'أرضيات 60×60', 'جلالة|م2|40', 'الحمامات', 'سماحة|م2|9'],
    ['galala,40,m2,60,60,', 'size-ambiguous'],
  ],
  [
    'a title above the header names the stone',
    ['حصر رخام جلالة سمك 2 سم', 'المكان|المساحة', 'الصالة|40', 'صالة سيلفيا|7'],
    ['galala,40,m2,,,20', 'silvia,7,m2,,,'],
  ],
  [
    '«شرحه» keeps what it does not change',
    [HEADER, 'جلالة 60×30 سمك 3 سم|م2|40', 'شرحه ولكن سمك 2 سم|م2|9', 'شرحه ولكن سيلفيا|م2|4'],
    ['galala,40,m2,60,30,30', 'galala,9,m2,60,30,20', 'silvia,4,m2,60,30,20'],
  ],
  [
    'a reference to a numbered item needs review',
    [HEADER, 'جلالة|م2|40', 'مثل البند 3|م2|9'],
    ['galala,40,m2,,,', 'text-unused'],
  ],
  [
    'ditto marks repeat the cells above',
    ['الخامة|المقاس|الكمية م2', 'جلالة|60×60|4', '"|"|5'],
    ['galala,4,m2,60,60,', 'galala,5,m2,60,60,'],
  ],
  [
    'a name in presentation forms is its own stone',
    [HEADER, 'رخام جلالة', 'أرضيات|م2|40', 'ﺳﻴﻠﻔﻴﺎ|م2|20'],
    ['galala,40,m2,,,', 'silvia,20,m2,,,'],
  ],
  [
    "a room with any qualifier takes its heading's stone",
    ['جلالة 30×30:', 'غرفة الحارس 9 م2', 'لقاعة الاجتماعات 40 م2'],
    ['galala,9,m2,30,30,', 'galala,40,m2,30,30,'],
  ],
  [
    "a stone's name after a room is not its qualifier",
    ['جلالة:', 'الصالة 20 م2', 'غرفة أونيكس 9 م2', 'الغرفة الأونيكس 4 م2', 'غرفة السيلفيا 7 م2'],
    ['galala,20,m2,,,', 'silvia,7,m2,,,', 'stone-unknown', 'stone-unknown'],
  ],
  ['an ordinary word of a name is not that stone', ['مدخل الشركة 40 م2'], ['stone-unconfirmed']],
  [
    'labelled lines under a stone are one item',
    [
      'جلالة',
      'الكمية: 50 م2',
      'المقاس: 60×60',
      'السمك: 2 سم',
      '',
      'الخامة: سيلفيا',
      'الكمية: 20',
      'الوحدة: قطعة',
    ],
    ['galala,50,m2,60,60,20', 'silvia,20,piece,,,'],
  ],
  [
    'labelled lines can precede their stone',
    ['الكمية: 50 م2', 'الخامة: جلالة', 'الكمية: 20 م2', 'الخامة: سيلفيا'],
    ['galala,50,m2,,,', 'silvia,20,m2,,,'],
  ],
  [
    'several quantities under a stone are several items',
    ['جلالة', 'سمك 2 سم', '60×60 50 م2', '40×40 20 م2'],
    ['galala,50,m2,60,60,20', 'galala,20,m2,40,40,20'],
  ],
  [
    'a thickness between two items may belong to either',
    [HEADER, 'جلالة|م2|40', 'سمك 3 سم', 'سماحة|م2|9'],
    ['size-ambiguous', 'size-ambiguous'],
  ],
  ['an unknown stone is not a heading', ['أونيكس 120×60', 'سماحة 10 م2'], ['size-ambiguous']],
  [
    'a closing note concerns every row',
    ['1) جلالة 50 م2', '2) 4 ألواح جلاكسي', 'كله سمك 2 سم'],
    ['galala,50,m2,,,20', 'black-galaxy,4,slab,,,20'],
  ],
  [
    'a note gives the unit of the sizes',
    ['All dimensions in mm', 'Stone|L|W|Pcs', 'Galala|200|100|50'],
    ['galala,50,piece,20,10,'],
  ],
])('%s', (_, rows, expected) => expect(parseRows(...rows)).toEqual(expected));

test('an ignored row is restored once, in its original order', () => {
  const bill = readBillText('جلالة 5 م2\nإجمالي سيلفيا 30 م2\nسماحة 7 م2', searchIndex);
  const restoredBill = restoreIgnoredRow(bill, bill.ignoredRows[0], searchIndex);
  expect(planImport([], restoredBill.rows, productsById).items.map(summarizeItem)).toEqual([
    'galala,5,m2,,,',
    'silvia,30,m2,,,',
    'samaha,7,m2,,,',
  ]);
  expect(restoredBill.rows.map(({ id }) => id)).toEqual([0, 2, 1]);
  expect(restoreIgnoredRow(restoredBill, bill.ignoredRows[0], searchIndex)).toBe(restoredBill);
});
