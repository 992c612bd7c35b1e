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

test('a merge keeps edited fields, takes the others from storage and names the conflicts', () => {
  expect(
    mergeEdits(
      { edited: 0, stored: [0], both: 0, agreed: 0 },
      { edited: 1, stored: [0], both: 1, agreed: 3 },
      { edited: 0, stored: [2], both: 2, agreed: 3 },
    ),
  ).toEqual({
    values: { edited: 1, stored: [2], both: 1, agreed: 3 },
    conflictingFields: ['both'],
  });
});
