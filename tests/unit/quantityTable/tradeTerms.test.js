import { planImport, readBillText } from '../../../src/utils/quantityTable/index.js';
import { productsById, searchIndex } from '../../support/bills.js';

const importLines = (text) =>
  planImport([], readBillText(text, searchIndex).rows, productsById).items;

test.each([
  ['أرضيات جلالة لامع 40 م2 شامل الوزرة', { purpose: 'floor' }],
  ['حوائط واجهة جلالة مطفي 40 م2', { purpose: 'facade', finish: 'honed' }],
  ['وزرة أرضيات جلالة مشطوفة 40 م.ط', { purpose: 'skirting', edgeProfile: 'bevel' }],
  ['22 درجة جلالة نصف ملفوف', { purpose: 'tread', edgeProfile: 'half_bullnose' }],
  ['قوايم درج جلالة بدون شطف 22 قطعة', { purpose: 'riser' }],
  ['نوايم وقوايم جلالة 30 م.ط', {}],
  ['رخامة مطبخ جلاكسي لفة كاملة 4 م.ط', { purpose: 'worktop', edgeProfile: 'bullnose' }],
  ['Flamed Gandola vanity top, 2 pcs', { purpose: 'vanity', finish: 'flamed' }],
  ['Ground floor Galala 40 m2', {}],
  ['قائمة الكميات\nجلالة 40 م2', {}],
  ['الوزرات:\nجلالة 40 م.ط', { purpose: 'skirting' }],
])('%j gives %j', (text, expectedFields) => {
  const [{ purpose, finish, edgeProfile }] = importLines(text);
  expect({ purpose, finish, edgeProfile }).toEqual(expectedFields);
});

test('sills and thresholds of one size stay apart', () => {
  expect(importLines('9 جلسات جلالة 100×20\n7 أعتاب جلالة 100×20')).toMatchObject([
    { purpose: 'sill', quantity: 9 },
    { purpose: 'threshold', quantity: 7 },
  ]);
});
