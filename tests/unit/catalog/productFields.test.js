import { PRODUCT_FIELDS } from '@marmar/domain/productFields';

import { LABELED_FIELDS } from '../../../src/i18n/productFields.js';
import { createCatalogSheets } from '../../../src/utils/catalogSheet/index.js';
import { buildPricedCatalog } from '../../support/spreadsheets.js';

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
