import { addRequestItemsToCart } from '../../../src/utils/addRequestItemsToCart.js';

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
const LINE = { productId: 'galala', unit: 'm2', quantity: 20, thicknessMm: 20, note: 'المطبخ' };
const CART_ITEM = { ...LINE, snapshotName: 'جلالة', snapshotImageKey: 'slab' };

const addLines = (cartItems, lineFields) =>
  addRequestItemsToCart(
    cartItems,
    lineFields.map((fields) => ({ ...LINE, productName: 'اسم قديم', ...fields })),
    PRODUCTS_BY_ID,
  );

test('adds a line with the current name and image of its product', () => {
  expect(addLines([], [{}])).toEqual({
    items: [CART_ITEM],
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
  const otherItems = Array.from({ length: 29 }, (_, index) => ({
    ...CART_ITEM,
    lengthCm: index + 1,
  }));
  expect(addLines([CART_ITEM, ...otherItems], [fields, {}])).toMatchObject({
    items: [{ ...CART_ITEM, quantity: 40 }, ...otherItems],
    skippedLines: [{ item: fields, errorCode }],
    addedCount: 1,
    hasMergedLines: true,
  });
});
