import { COLOR_FAMILIES, FINISHES, productSchema, STONE_TYPES } from '@marmar/domain';
import { PRICE_TIERS, STONE_USES } from '@marmar/domain/constants';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { strings } from '../../../src/i18n/index.js';
import { createCatalogSheets, planCatalogImport } from '../../../src/utils/catalogSheet/index.js';
import { readTableBytes, writeWorkbook } from '../../../src/utils/table/index.js';
import { buildPricedCatalog } from '../../support/spreadsheets.js';

const CATEGORIES = [
  { id: 'local', nameAr: 'رخام مصري', sortOrder: 1, active: true },
  { id: 'imported', nameAr: '=مستورد & <جديد>', sortOrder: 2, active: true },
];

const text = fc.string({ unit: fc.constantFrom(...'جأة aZ07٣=+-,;"\'<&\n\t😀', '_x0041_') });
const generateOptionalInteger = (min, max) => fc.option(fc.integer({ min, max }));
const productFields = fc.record({
  nameAr: text,
  aliases: fc.array(
    text.map((alias) => alias.replace(/-/g, 'x')),
    { maxLength: 3 },
  ),
  description: text.map((description) => description && `${description}.`),
  categoryId: fc.constantFrom('local', 'imported'),
  type: fc.constantFrom(...STONE_TYPES),
  colorFamily: fc.constantFrom(...COLOR_FAMILIES),
  finish: fc.constantFrom(...FINISHES),
  origin: fc.constantFrom(...Object.keys(strings.origins)),
  thicknessesMm: fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1, maxLength: 4 }),
  piastres: fc.array(fc.integer({ min: 1, max: 100_000_000 }), { maxLength: 4 }),
  slabLengthCm: generateOptionalInteger(1, 1000),
  slabWidthCm: generateOptionalInteger(1, 1000),
  densityKgM3: generateOptionalInteger(1000, 4000),
  suitableUses: fc.subarray(STONE_USES),
  priceTier: fc.option(fc.constantFrom(...PRICE_TIERS)),
  inStock: fc.boolean(),
  active: fc.boolean(),
});

function buildProduct({ piastres, ...fields }, index) {
  const product = productSchema.parse({ ...fields, nameAr: `${fields.nameAr} ${index}` });
  const priceEntries = product.thicknessesMm
    .slice(0, piastres.length)
    .map((thicknessMm, priceIndex) => [thicknessMm, piastres[priceIndex] / 100]);
  return { ...product, id: `product-${index}`, pricesPerM2: Object.fromEntries(priceEntries) };
}

test('an export changes nothing in its own catalog, and recreates the products in an empty one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(productFields, { minLength: 1, maxLength: 6 }), async (fieldSets) => {
      const products = fieldSets.map(buildProduct);
      const catalog = buildPricedCatalog(CATEGORIES, products);
      const sheets = await readTableBytes(await writeWorkbook(createCatalogSheets(catalog)));

      expect(planCatalogImport(sheets, catalog)).toMatchObject({
        rows: products.map(() => ({ status: 'unchanged' })),
        ignoredHeaders: [],
        ignoredSheetNames: [],
      });
      const { rows } = planCatalogImport(sheets, buildPricedCatalog(CATEGORIES));
      expect(
        rows.map(
          ({ edit, errors }) => errors ?? { ...edit.product, pricesPerM2: edit.pricesPerM2 },
        ),
      ).toEqual(expect.arrayContaining(products.map(({ id, imageKeys, ...product }) => product)));
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('the export of an empty catalog is a right-to-left template that lists the categories', async () => {
  const bytes = await writeWorkbook(createCatalogSheets(buildPricedCatalog(CATEGORIES)));
  const [productsSheet, valuesSheet] = await readTableBytes(bytes);
  expect(productsSheet.rows).toEqual([
    {
      rowNumber: 1,
      cells: expect.arrayContaining(['الاسم', 'سعر المتر (20 مم)']),
      hiddenCells: expect.any(Object),
    },
  ]);
  expect(valuesSheet.rows[1].cells).toEqual([
    'رخام مصري',
    'رخام',
    'أبيض',
    'لامع',
    'مصر',
    'أرضيات',
    'اقتصادي',
  ]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toContain('rightToLeft="1"');
});
