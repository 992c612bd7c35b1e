import { productFormSchema, productSchema } from '@marmar/domain';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createProductFormValues } from '../../../src/utils/createProductFormValues.js';
import { mergeEdits } from '../../../src/utils/mergeEdits.js';

const listIssues = (values) =>
  productFormSchema
    .safeParse(values)
    .error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

test('an untouched form saves every sample product unchanged', () => {
  for (const { id, ...product } of sampleCatalog.products) {
    const pricesPerM2 = { [product.thicknessesMm[0]]: 1234.5 };
    const output = productFormSchema.parse(createProductFormValues(product, pricesPerM2));
    expect(productSchema.parse(output.product)).toEqual(product);
    expect(output.pricesPerM2).toEqual(pricesPerM2);
  }
});

test('an empty form reports every required field at once', () => {
  expect(listIssues(createProductFormValues())).toEqual([
    'nameAr required',
    ...['categoryId', 'type', 'colorFamily', 'finish', 'origin'].map(
      (field) => `${field} choice-required`,
    ),
  ]);
});

test('a repeated thickness is an error on its row, so that no price is dropped', () => {
  const thicknessRows = [
    { thicknessMm: '20', price: '650' },
    { thicknessMm: '٢٠', price: '900' },
  ];
  expect(
    listIssues({ ...createProductFormValues(sampleCatalog.products[0]), thicknessRows }),
  ).toEqual(['thicknessRows.1.thicknessMm thickness-repeated']);
});

test("a merge keeps each side's price and photo, although a thickness was added before them", () => {
  const product = { ...sampleCatalog.products[0], thicknessesMm: [20, 30], imageKeys: ['base'] };
  const { values, conflictPaths } = mergeEdits(
    createProductFormValues(product, { 20: 650, 30: 900 }),
    createProductFormValues({ ...product, imageKeys: ['base', 'own'] }, { 20: 700, 30: 900 }),
    createProductFormValues(
      { ...product, thicknessesMm: [10, 20, 30], imageKeys: ['base', 'other'] },
      { 20: 650, 30: 950 },
    ),
  );
  expect(conflictPaths).toEqual([]);
  expect(productFormSchema.parse(values)).toMatchObject({
    product: { thicknessesMm: [10, 20, 30], imageKeys: ['base', 'other', 'own'] },
    pricesPerM2: { 20: 700, 30: 950 },
  });
});
