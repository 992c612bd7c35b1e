import {
  addCartItem,
  convertToRequestItem,
  createCartItem,
  getLineErrorCode,
  getLineKey,
  replaceCartItem,
  subtractCartItems,
} from '@marmar/domain';

const PRODUCT = {
  id: 'galala',
  nameAr: 'جلالة',
  imageKeys: ['galala-slab'],
  thicknessesMm: [20, 30],
  active: true,
};
const LINE = { unit: 'm2', quantity: 20, lengthCm: 60, widthCm: 60, thicknessMm: 20 };

const buildItem = (fields) => ({ ...createCartItem(PRODUCT, LINE), ...fields });
const buildCart = (...fieldSets) => fieldSets.map(buildItem).reduce(addCartItem, []);
const matchCode = (code) => expect.objectContaining({ code });

describe('addCartItem', () => {
  test.each([
    [20, 10, 30],
    [1.1, 2.2, 3.3],
    [9000, 1000, 10000],
  ])('merges %d and %d of the same line into %d', (first, second, quantity) => {
    expect(buildCart({ quantity: first }, { quantity: second })).toStrictEqual([
      buildItem({ quantity }),
    ]);
  });

  test.each([
    { thicknessMm: 30 },
    { unit: 'slab' },
    { lengthCm: 120 },
    { widthCm: undefined },
    { productId: 'other' },
  ])('keeps a line that differs by %p separate', (fields) => {
    expect(buildCart({}, fields)).toEqual([buildItem(), buildItem(fields)]);
  });

  test('refuses a merge past the quantity limit and keeps the line', () => {
    const items = buildCart({ quantity: 9000 });
    expect(() => addCartItem(items, buildItem({ quantity: 2000 }))).toThrow(
      matchCode('line-quantity-limit'),
    );
    expect(items).toEqual([buildItem({ quantity: 9000 })]);
  });

  test.each([
    [['مطبخ', 'حمام'], 'مطبخ\nحمام'],
    [['مطبخ', 'حمام', 'مطبخ'], 'مطبخ\nحمام'],
    [['حمام الضيوف', 'حمام'], 'حمام الضيوف\nحمام'],
    [[undefined, 'مطبخ', undefined], 'مطبخ'],
  ])('merges the notes %j into %j', (notes, expected) => {
    expect(buildCart(...notes.map((note) => ({ note })))[0].note).toBe(expected);
  });

  test('refuses a merge past the note limit', () => {
    expect(() => buildCart({ note: 'أ'.repeat(500) }, { note: 'ب'.repeat(500) })).toThrow(
      matchCode('line-note-limit'),
    );
  });

  test('refuses a 31st line but still merges into and edits a full cart', () => {
    const items = buildCart(...Array.from({ length: 30 }, (_, index) => ({ lengthCm: index + 1 })));
    expect(() => addCartItem(items, buildItem())).toThrow(matchCode('cart-full'));
    expect(addCartItem(items, buildItem({ lengthCm: 1 }))[0].quantity).toBe(40);
    expect(replaceCartItem(items, getLineKey(items[0]), buildItem())[0]).toEqual(buildItem());
  });
});

test('an edit keeps the identity of the other lines', () => {
  const items = buildCart({}, { thicknessMm: 30 });
  const nextItems = replaceCartItem(items, getLineKey(items[0]), buildItem({ quantity: 5 }));
  expect(nextItems[1]).toBe(items[1]);
});

test('subtractCartItems keeps what was added while a request was being sent', () => {
  const sentItems = buildCart({ quantity: 1.1 }, { unit: 'slab' });
  const items = buildCart({ quantity: 3.3 }, { unit: 'slab' }, { thicknessMm: 30 });
  expect(subtractCartItems(items, sentItems)).toEqual(
    buildCart({ quantity: 2.2 }, { thicknessMm: 30 }),
  );
});

test('convertToRequestItem replaces the snapshot fields with productName', () => {
  expect(convertToRequestItem(buildItem())).toStrictEqual({
    ...LINE,
    productId: 'galala',
    productName: 'جلالة',
  });
});

test.each([
  ['an available product', {}, PRODUCT, null],
  ['a line without a thickness', { thicknessMm: undefined }, PRODUCT, null],
  ['an unknown product', {}, undefined, 'product-unavailable'],
  ['an archived product', {}, { ...PRODUCT, active: false }, 'product-unavailable'],
  ['a removed thickness', {}, { ...PRODUCT, thicknessesMm: [30] }, 'thickness-unavailable'],
])('getLineErrorCode for %s', (_description, fields, product, expected) => {
  expect(getLineErrorCode(buildItem(fields), product)).toBe(expected);
});
