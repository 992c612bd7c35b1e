import { addRequestedLines } from '../../../src/utils/quoteCart/addRequestedLines.js';

const PRODUCT = {
  id: 'galala',
  nameAr: 'جلالة',
  imageKeys: ['slab'],
  thicknessesMm: [20],
  active: true,
};
const PRODUCTS_BY_ID = new Map([
  ['galala', PRODUCT],
  ['archived', { ...PRODUCT, id: 'archived', active: false }],
]);
const LINE = {
  id: 'first',
  productId: 'galala',
  unit: 'm2',
  quantity: 20,
  thicknessMm: 20,
  note: 'المطبخ',
};
const CART_LINE = { ...LINE, productName: 'جلالة', snapshotImageKey: 'slab' };

const addLines = (cartLines, lineFields) =>
  addRequestedLines(
    cartLines,
    lineFields.map((fields) => ({ ...LINE, productName: 'اسم قديم', ...fields })),
    PRODUCTS_BY_ID,
  );

test('adds a line with the current name and image of its product', () => {
  expect(addLines([], [{}])).toEqual({
    lines: [CART_LINE],
    skippedLines: [],
    addedCount: 1,
    hasMergedLines: false,
  });
});

test.each([
  ['product-unavailable', { productId: 'archived' }],
  ['product-unavailable', { productId: 'unknown' }],
  ['thickness-unavailable', { thicknessMm: 30 }],
  ['line-quantity-limit', { quantity: 9990 }],
  ['cart-full', { lengthCm: 500 }],
])('skips a line with %s and still merges the next one (%j)', (errorCode, fields) => {
  const otherLines = Array.from({ length: 29 }, (_, index) => ({
    ...CART_LINE,
    lengthCm: index + 1,
  }));
  expect(addLines([CART_LINE, ...otherLines], [fields, {}])).toMatchObject({
    lines: [{ ...CART_LINE, quantity: 40 }, ...otherLines],
    skippedLines: [{ line: fields, errorCode }],
    addedCount: 1,
    hasMergedLines: true,
  });
});
