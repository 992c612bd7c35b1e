import { readFile } from 'node:fs/promises';

import { listPlannedEdits } from '../../../src/utils/catalogSheet/index.js';
import {
  buildSampleCatalog,
  parseRows,
  planPriceList,
  STORED_PRICE,
  summarizePlan,
} from './support.js';

const GALALA = 'galala 20=560 30=780';
const HONED_GALALA = 'new جلالة honed egyptian-marble';

const planFixture = async (name) =>
  planPriceList(await readFile(`tests/fixtures/priceLists/${name}.xlsx`));

test('a row for one thickness changes that thickness alone', async () => {
  const [row] = (await planPriceList('الاسم|السمك|السعر\nجلالة|2 سم|560')).rows;
  expect(row.edit.pricesPerM2).toEqual({ 20: 560, 30: STORED_PRICE, 40: STORED_PRICE });
  expect(row).toMatchObject({ removals: [], edit: { product: { thicknessesMm: [20, 30, 40] } } });
});

test.each([
  ['catalog-merged-price', ['galala 20=650 30=850', 'silvia 20=650 30=850']],
  ['catalog-uncached-formula-1', ['sheet-formula-uncomputed']],
  ['price-list-row-per-thickness', ['silvia 20=480 30=690 40=880']],
  ['price-list-merged-header', ['silvia 20=480 40=880']],
])('reads the workbook %s', async (name, expectedRows) => {
  expect(summarizePlan(await planFixture(name))).toEqual(expectedRows);
});

test.each([
  [
    'thickness columns under a title',
    'قائمة أسعار 2027\nم|البيان|2 سم|3سم\n1|رخام جلاله|560 ج.م|٧٨٠ جنيه\nالإجمالي||560|780',
  ],
  ['bare thicknesses under a group header', 'الخامة|السمك (سم)\n|2|3\nجلالة|560|780'],
  ['a blank corner', '|2cm|3cm\nGalala Beige|560|780'],
  ['columns in reverse order', 'سعر 3 سم|سعر م² - 2 سم|الصنف|م\n780|560|جلالة|1'],
  ['no header', 'جلالة|2 سم|560\nجلالة|3 سم|780'],
  ['one cell for each line', 'جلالة 2 سم 560 جنيه\nجلالة 3 سم : 780'],
  ['ditto marks', 'الصنف|السمك|الوحدة|الفئة\nجلالة|2|م2|560\n"|3|//|780'],
  ['a name written once', 'النوع|التخانة|سعر المتر\nجلالة|20|560\n|30|780'],
  ['the stone as a heading', 'البيان|السعر\nجلالة\n2 سم|560\nسمك 3 سم لامع|780'],
  ['a table for each stone', 'جلالة\nالسمك|السعر\n2 سم|560\n3 سم|780'],
  ['thickness headings', 'الصنف|السعر\nسمك 2 سم\nجلالة|560\nسمك 3 سم\nجلالة|780'],
  [
    'the thickness in the name',
    'Item|Description|Rate\n1|Galala tiles 60x60x2|560\n2|توريد رخام جلالة سمك ٣ سم|780',
  ],
  [
    'repeated thickness and price columns',
    'الصنف|السمك|السعر|السمك|السعر\nجلالة|2 سم|560|3 سم|780',
  ],
  ['the type under «الصنف»', 'الصنف|النوع|2 سم|3 سم\nرخام|جلالة|560|780'],
  ['bilingual cells', 'الصنف / Item|السعر Price 2 cm|السعر Price 3 cm\nجلالة / Galala|560|780'],
  [
    'current and new prices',
    'الصنف|السعر الحالي||السعر الجديد\n|2 سم|3 سم|2 سم|3 سم\nجلالة|500|700|560|780',
  ],
  [
    'costs and stock beside the prices',
    'الصنف|سعر البيع||سعر الشراء|الرصيد\n|2 سم|3 سم|2 سم|2 سم\nجلالة|560|780|400|120',
  ],
])('reads a list with %s', async (_, text) => {
  expect(summarizePlan(await planPriceList(text))).toEqual([GALALA]);
});

test.each([
  [
    'tables side by side',
    'سمك 2 سم||||سمك 3 سم\nم|الصنف|السعر||م|البيان|السعر\n1|جلالة|560||1|حلايب|800\n2|سيلفيا|500',
    ['galala 20=560', 'silvia 20=500', 'halayeb 30=800'],
  ],
  [
    'price columns that change halfway',
    'الصنف|2 سم|3 سم\nجلالة|560|780\nجرانيت|3 سم|4 سم\nAswan Red|1200|1500',
    [GALALA, 'red-aswan 30=1200 40=1500'],
  ],
  [
    'a column for each stone',
    'السمك|جلالة|حلايب\n2 سم|560|800\n3 سم|780|-',
    [GALALA, 'halayeb 20=800'],
  ],
  [
    'a column for each finish',
    'Material|Polished||Honed\n|2 cm|3 cm|2 cm|3 cm\nGalala|560|780|600|N/A',
    [GALALA, `${HONED_GALALA} 20=600`],
  ],
  [
    'the finish in the name',
    'الصنف|2 سم\nجلالة (مطفي)|600\nجلالة بوشاردة|900',
    [`${HONED_GALALA} 20=600`, 'sheet-value-required'],
  ],
  [
    'the thickness in a footer',
    'الصنف|السعر\nجلالة|560\nالأسعار لسمك 2 سم، ويضاف 30% لسمك 3 سم',
    ['galala 20=560'],
  ],
  [
    'a row without a price that resembles a header',
    'الصنف|السمك|السعر|ملاحظات\nجلالة|2 سم||السعر للمتر\nسيلفيا|3 سم|700',
    ['galala', 'silvia 30=700'],
  ],
  [
    'an origin that tells two stones apart',
    'الصنف|المنشأ|2 سم\nكرارة|تركي|1900\nكرارة|اليونان|2000',
    ['mugla-white 20=1900', 'sheet-stone-mismatch'],
  ],
  [
    'a color that tells two stones apart',
    'الصنف|اللون|2 سم\nتريستا|رمادي|600',
    ['triesta-grey 20=600'],
  ],
  [
    'a granite with the name of a marble',
    'الصنف|2 سم\nجرانيت\nأخضر هندي|1500',
    ['sheet-stone-mismatch'],
  ],
  [
    'two prices for one thickness',
    'الصنف|السمك|السعر\nجلالة|2|560\nجلالة|2|600\nجلالة|3|780',
    ['sheet-row-conflict', 'sheet-row-conflict', 'galala 30=780'],
  ],
  [
    'an unlabeled subtotal',
    'الصنف|السمك|السعر\nجلالة|2|560\n|3|780\n||1340',
    [GALALA, 'sheet-name-missing'],
  ],
  ['two thicknesses in one row', 'الصنف|السمك|السعر\nجلالة 3 سم|2|560', ['sheet-variant-conflict']],
  [
    'wholesale and retail prices',
    'الصنف|السمك|سعر الجملة|سعر القطاعي\nجلالة|2|500|560',
    ['sheet-price-column-unknown'],
  ],
  [
    'services and other materials',
    'الصنف|2 سم\nتركيب أرضيات|150\nكوارتز أبيض|4000',
    ['sheet-not-stone', 'sheet-not-stone'],
  ],
  [
    'a category heading above each table',
    'أولاً: الرخام المحلي\nالصنف|اللون|2 سم لامع\nجلالة فص|بيج فاتح|560\nImported Granite\nالصنف|اللون|2 سم لامع\nتان هندي|بني|1900',
    [
      'new جلالة فص polished egyptian-marble 20=560',
      'new تان هندي polished imported-granite 20=1900',
    ],
  ],
  [
    'a name in a third script',
    'الصنف|السمك|السعر\nجلالة|2|560\n白麻|3|780',
    ['galala 20=560', 'sheet-value-required'],
  ],
])('reads a list with %s', async (_, text, expectedRows) => {
  expect(summarizePlan(await planPriceList(text))).toEqual(expectedRows);
});

test('a price that is merged across thicknesses applies to each', async () => {
  const plan = await planPriceList([
    { rows: parseRows('الصنف|2 سم|3 سم\nجلالة|560'), merges: ['B2:C2'] },
  ]);
  expect(summarizePlan(plan)).toEqual(['galala 20=560 30=560']);
});

test('combines the sheets of a workbook, and takes no price from a stock sheet', async () => {
  const plan = await planPriceList([
    { name: '2 سم', rows: parseRows('الصنف|السعر\nجلالة|560') },
    { name: 'سمك 3 سم', rows: parseRows('الصنف|السعر\nجلالة|780') },
    { name: 'المخزون', rows: parseRows('الصنف|2 سم|4 سم\nجلالة|120|300') },
    { name: 'Contacts', rows: parseRows('Name|Phone\nSales|19876') },
  ]);
  expect(summarizePlan(plan)).toEqual([GALALA, 'sheet-price-column-unknown']);
  expect(plan.ignoredSheetNames).toEqual(['Contacts']);
});

test('leaves hidden content out, and says so', async () => {
  const rows = parseRows('الصنف|2 سم|3 سم\nجلالة|560|780\nسيلفيا|500|700');
  const plan = await planPriceList([
    { name: 'جديد', rows, hiddenRowIndexes: [2], hiddenColumnIndexes: [2] },
    { name: 'مسودة', rows, isHidden: true },
  ]);
  expect(summarizePlan(plan)).toEqual(['galala 20=560']);
  expect(plan.rows[0].removals).toEqual([]);
  expect(plan.hiddenContent).toEqual({ sheetNames: ['مسودة'], rowCount: 1, columnCount: 1 });
});

test('finds each finish again when the same list is imported twice', async () => {
  const text = 'Stone|2 cm\nGalala|560\nGalala Honed|600';
  const [, { productId, product, pricesPerM2 }] = listPlannedEdits(
    (await planPriceList(text)).rows,
  );
  const catalog = buildSampleCatalog([{ ...product, id: productId, pricesPerM2 }]);
  expect(summarizePlan(await planPriceList(text, {}, catalog))).toEqual([
    'galala 20=560',
    `${productId} 20=600`,
  ]);
});
