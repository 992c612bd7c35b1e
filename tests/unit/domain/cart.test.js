import {
  addCartItem,
  concatenateLines,
  createLine,
  getLineErrorCode,
  LINE_FIELDS,
  listChangedAspects,
  replaceLine,
  selectRequestFields,
} from '@marmar/domain';

import { strings } from '../../../src/i18n/index.js';
import { ASPECT_FORMATTERS } from '../../../src/i18n/lineText.js';

const PRODUCT = {
  id: 'galala',
  nameAr: 'جلالة',
  imageKeys: ['galala-slab'],
  thicknessesMm: [20, 30],
  active: true,
};
const LINE = { unit: 'm2', quantity: 20, lengthCm: 60, widthCm: 60, thicknessMm: 20 };

const buildLine = (fields) => ({ ...createLine(PRODUCT, LINE), ...fields });
const buildCart = (...fieldSets) => fieldSets.map(buildLine).reduce(addCartItem, []);
const matchLine = (fields) => ({ id: expect.any(String), ...buildLine(fields) });
const matchCode = (code) => expect.objectContaining({ code });

describe('addCartItem', () => {
  test.each([
    [20, 10, 30],
    [1.1, 2.2, 3.3],
    [9000, 1000, 10000],
  ])('merges %d and %d of the same line into %d', (first, second, quantity) => {
    expect(buildCart({ quantity: first }, { quantity: second })).toStrictEqual([
      matchLine({ quantity }),
    ]);
  });

  test.each([
    { thicknessMm: 30 },
    { unit: 'slab' },
    { lengthCm: 120 },
    { widthCm: undefined },
    { productId: 'other' },
  ])('keeps a line that differs by %p separate', (fields) => {
    expect(buildCart({}, fields)).toEqual([matchLine(), matchLine(fields)]);
  });

  test('refuses a merge past the quantity limit and keeps the line', () => {
    const lines = buildCart({ quantity: 9000 });
    expect(() => addCartItem(lines, buildLine({ quantity: 2000 }))).toThrow(
      matchCode('line-quantity-limit'),
    );
    expect(lines).toEqual([matchLine({ quantity: 9000 })]);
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
    const lines = buildCart(...Array.from({ length: 30 }, (_, index) => ({ lengthCm: index + 1 })));
    expect(() => addCartItem(lines, buildLine())).toThrow(matchCode('cart-full'));
    expect(addCartItem(lines, buildLine({ lengthCm: 1 }))[0].quantity).toBe(40);
    expect(replaceLine(lines, lines[0].id, buildLine())[0]).toEqual(matchLine({ id: lines[0].id }));
  });
});

test('an edit keeps the identity of the other lines', () => {
  const lines = buildCart({}, { thicknessMm: 30 });
  const nextLines = replaceLine(lines, lines[0].id, buildLine({ quantity: 5 }));
  expect(nextLines[1]).toBe(lines[1]);
});

test('a line keeps its id unless the list already has it', () => {
  const lines = buildCart({ id: 'first' }, { id: 'first', unit: 'slab' });
  expect(lines.map(({ id }) => id === 'first')).toEqual([true, false]);
});

test('concatenateLines merges what it can and keeps the rest past the limits', () => {
  const fullCart = buildCart(
    ...Array.from({ length: 30 }, (_, index) => ({ lengthCm: index + 1 })),
  );
  const lines = concatenateLines(
    fullCart,
    buildCart({ lengthCm: 1 }, { lengthCm: 2, quantity: 9999 }, {}),
  );
  expect(lines.map(({ quantity }) => quantity)).toEqual([40, ...Array(29).fill(20), 9999, 20]);
});

test.each([
  [{ note: 'أخرى' }, []],
  [{ productId: 'other', widthCm: 30, thicknessMm: 30 }, ['substitute', 'size']],
  [{ unit: 'slab' }, ['quantity']],
])('a change of %j has the aspects %j', (fields, expected) => {
  expect(listChangedAspects(buildLine(fields), buildLine())).toEqual(expected);
});

test('every aspect of the line definition has a formatter and a change label', () => {
  const aspects = new Set(Object.values(LINE_FIELDS).flatMap(({ aspect }) => aspect ?? []));
  expect(new Set(Object.keys(ASPECT_FORMATTERS))).toEqual(aspects);
  expect(Object.keys(strings.offer.changes)).toEqual(expect.arrayContaining([...aspects]));
});

test('selectRequestFields drops what only a device keeps', () => {
  expect(selectRequestFields(buildLine())).toStrictEqual({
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
  expect(getLineErrorCode(buildLine(fields), product)).toBe(expected);
});
