import { productFieldSchemas } from '@marmar/domain';
import { PRODUCT_FIELDS } from '@marmar/domain/catalog/productFields';

import { LABELED_FIELDS } from '../../../src/i18n/productFields.js';
import { createCatalogSheets } from '../../../src/utils/catalogSheet/index.js';
import { buildPricedCatalog } from '../../support/spreadsheets.js';
import { planPriceList, summarizePlan } from '../catalogSheet/support.js';

test('exactly the defined fields and their choices have labels', () => {
  expect(Object.keys(LABELED_FIELDS).sort()).toEqual(PRODUCT_FIELDS.map(({ name }) => name).sort());
  for (const { name, values } of PRODUCT_FIELDS.filter(({ kind }) => kind === 'choice')) {
    expect(Object.keys(LABELED_FIELDS[name].valueLabels)).toEqual(values.map(String));
  }
});

test('the export has the columns of version 1.1.0 in their order', () => {
  const expectedHeaders = [
    'الاسم|القسم|النوع|اللون|التشطيب|المنشأ|السمك (mm)',
    'سعر المتر (20 مم)|سعر المتر (30 مم)|سعر المتر (40 مم)|متوفر|معروض',
    'طول اللوح (cm)|عرض اللوح (cm)|الكثافة (kg/m³)|أسماء أخرى|الوصف|المعرّف',
  ].flatMap((line) => line.split('|'));
  const headers = createCatalogSheets(buildPricedCatalog([]))[0].columns.map(
    ({ header }) => header,
  );
  expect(headers.filter((header) => expectedHeaders.includes(header))).toEqual(expectedHeaders);
});

test('an empty list of uses is stored as no value', () => {
  expect(productFieldSchemas.suitableUses.parse([])).toBeUndefined();
});

const planGuidanceRow = (cells) =>
  planPriceList(`الاسم|الاستخدامات|مستوى السعر\nألباستر مصري|${cells}`);

test.each([
  ['مطابخ، أرضيات|فاخر', ['floor', 'kitchen'], 4],
  ['الحمام, درج|3', ['stairs', 'bathroom'], 3],
  ['أرضيات وواجهات / أماكن خارجية|٢', ['floor', 'facade', 'outdoor'], 2],
  ['Kitchen - Outdoor|premium', ['kitchen', 'outdoor'], 3],
])('imports the uses and tier of %s', async (cells, suitableUses, priceTier) => {
  expect((await planGuidanceRow(cells)).rows).toMatchObject([
    { edit: { product: { suitableUses, priceTier } } },
  ]);
});

test.each(['أسقف|1', 'مطابخ|5'])('refuses the unknown use or tier in %s', async (cells) => {
  expect(summarizePlan(await planGuidanceRow(cells))).toEqual(['sheet-value-unknown']);
});
