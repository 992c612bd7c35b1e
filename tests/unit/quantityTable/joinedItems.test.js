import { readBillText } from '../../../src/utils/quantityTable/index.js';
import { parseRows, searchIndex } from '../../support/bills.js';

test.each([
  ['جندولا 30*60 40 م2 و حلايب 60*60 25 م2', ['gandola,40,m2,30,60,', 'halayeb,25,m2,60,60,']],
  [
    '١٢،٥ م٢ رخام جلالة، و٣ ألواح كشمير وايت + ٩ م٢ سيلفيا',
    ['galala,12.5,m2,,,', 'kashmir-white,3,slab,,,', 'silvia,9,m2,,,'],
  ],
  ['Galala 2cm 1,200 sqm and Silvia 3cm 30 sqm', ['galala,1200,m2,,,20', 'silvia,30,m2,,,30']],
])('each item of %j is ready', (text, expectedItems) => {
  expect(parseRows(text)).toEqual(expectedItems);
});

test.each([
  'جلالة 50 م2 وسيلفيا 30 م2 سمك 3 سم',
  'جلالة 50 م2 وسيلفيا 30 م2 مطفي',
  'جلالة 50 م2 وسيلفيا 30 م2 لكل شقة',
  'لو مفيش جلالة 50 م2، هات سيلفيا 30 م2',
])('each item of %j needs review, with its own stone and quantity', (text) => {
  expect(parseRows(text)).toEqual(['text-unused', 'text-unused']);
  expect(readBillText(text, searchIndex).rows).toMatchObject([
    { productId: 'galala', line: { quantity: 50 } },
    { productId: 'silvia', line: { quantity: 30 } },
  ]);
});

test.each(['جلالة 50 م2 أو سيلفيا 50 م2', 'جلالة 50 م2، 60×60، سيلفيا 30 م2'])(
  '%j has no unambiguous separator and stays one row',
  (text) => expect(parseRows(text)).toEqual(['stone-ambiguous']),
);

test.each([
  ['\nسمك 3 سم', 'size-ambiguous'],
  ['الكلام ده ملغي', 'text-unused'],
])('a following %j sends every item of the line to review', (nextLine, errorCode) => {
  expect(parseRows('جلالة 50 م2 وسيلفيا 30 م2', nextLine)).toEqual([errorCode, errorCode]);
});

test('a total that names several stones is not split into items', () => {
  expect(parseRows('جلالة 50 م2', 'سيلفيا 30 م2', 'الإجمالي جلالة 50 م2 وسيلفيا 30 م2')).toEqual([
    'galala,50,m2,,,',
    'silvia,30,m2,,,',
  ]);
});
