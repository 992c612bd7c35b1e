import { MAX_NOTE_LENGTH, MAX_PRODUCT_COUNT } from '@marmar/domain';

import { createCatalogSheets, splitCatalogSheets } from '../../../src/utils/catalogSheet/index.js';
import { buildPricedCatalog } from '../../support/spreadsheets.js';
import { buildSampleCatalog, parseRows, planPriceList } from './support.js';

const { categoriesById, productsById } = buildSampleCatalog();
const GALALA = { ...productsById.get('galala'), pricesPerM2: { 20: 500, 30: 700 } };
const PRICE_HEADER = 'سعر المتر (20 مم)';

const buildCatalog = (products) => buildPricedCatalog([...categoriesById.values()], products);

/** Exports GALALA, edits its cells, and imports it after a colleague has saved `storedChanges`. */
async function planEditedExport(editedCells, storedChanges) {
  const [{ columns }] = createCatalogSheets(buildCatalog([GALALA]));
  const sheet = {
    rows: [
      columns.map(({ header }) => header),
      columns.map(({ header, getValue }) => editedCells[header] ?? getValue(GALALA)),
    ],
    hiddenColumnIndexes: [columns.findIndex(({ isHidden }) => isHidden)],
  };
  return planPriceList([sheet], {}, buildCatalog([{ ...GALALA, ...storedChanges, revision: 9 }]));
}

test('applies only the edited cells, and keeps what a colleague changed since the export', async () => {
  const storedFields = { active: false, nameAr: 'جلالة فاتح', categoryId: 'dark-marble' };
  const plan = await planEditedExport(
    { [PRICE_HEADER]: 560 },
    { ...storedFields, pricesPerM2: { 20: 500, 30: 750, 40: 990 } },
  );
  expect(plan).toMatchObject({ isBaselineMissing: false, hiddenContent: { columnCount: 0 } });
  expect(plan.rows).toMatchObject([
    {
      removals: [],
      edit: {
        expectedRevision: 9,
        product: storedFields,
        pricesPerM2: { 20: 560, 30: 750, 40: 990 },
      },
    },
  ]);
});

test.each([
  ['an unedited price whose thickness was removed', {}, { thicknessesMm: [30] }, 'unchanged'],
  [
    'a price retyped in Arabic digits',
    { [PRICE_HEADER]: '٥٠٠' },
    { pricesPerM2: { 20: 520 } },
    'unchanged',
  ],
  [
    'the same edit on both sides',
    { [PRICE_HEADER]: 560 },
    { pricesPerM2: { 20: 560 } },
    'unchanged',
  ],
  [
    'two edits of one cell',
    { [PRICE_HEADER]: 560 },
    { pricesPerM2: { 20: 520 } },
    'sheet-cell-edited',
  ],
  ['the id of another row', { المعرّف: 'other' }, { id: 'other' }, 'sheet-baseline-mismatch'],
])('reads %s', async (_, editedCells, storedChanges, expectedOutcome) => {
  const [row] = (await planEditedExport(editedCells, storedChanges)).rows;
  expect(row.errors?.[0].code ?? row.status).toBe(expectedOutcome);
});

test('a thickness that is deleted from the list is removed with its price', async () => {
  const [{ withRemovals }] = (await planEditedExport({ 'السمك (mm)': 20 })).rows;
  expect(withRemovals.edit.product.thicknessesMm).toEqual([20]);
  expect(withRemovals.edit.pricesPerM2).toEqual({ 20: 500 });
});

test('an export of version 1.1.0 applies every cell, with a warning', async () => {
  const rows = parseRows(
    `الاسم|القسم|النوع|اللون|التشطيب|المنشأ|السمك (mm)|سعر المتر (20 مم)|سعر المتر (30 مم)|سعر المتر (40 مم)|متوفر|معروض|طول اللوح (cm)|عرض اللوح (cm)|الكثافة (kg/m³)|أسماء أخرى|الوصف|المعرّف
    جلالة|رخام مصري|رخام|بيج|لامع|مصر|20، 30، 40|560|700||نعم|نعم|270|170|2675|Galala، جلالة كلاسيك|${GALALA.description}|galala`,
  );
  expect(
    await planPriceList([{ name: 'الخامات', rows }], {}, buildCatalog([GALALA])),
  ).toMatchObject({
    isBaselineMissing: true,
    ignoredHeaders: [],
    rows: [{ removals: [], changes: [{ header: PRICE_HEADER, nextCell: 560 }] }],
  });
});

test.each([
  [100, 1],
  [MAX_NOTE_LENGTH, 5],
])(
  'a full catalog with descriptions of %i characters is exported in %i files',
  (length, fileCount) => {
    const products = Array.from({ length: MAX_PRODUCT_COUNT }, (_, index) => ({
      ...GALALA,
      id: `id-${index}`,
      description: 'و'.repeat(length),
    }));
    const files = splitCatalogSheets(createCatalogSheets(buildCatalog(products)));
    expect(files).toHaveLength(fileCount);
    expect(new Set(files.flatMap(([{ records }]) => records)).size).toBe(MAX_PRODUCT_COUNT);
  },
);
