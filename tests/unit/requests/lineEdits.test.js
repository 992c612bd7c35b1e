import { createSkirtingLine, MAX_CART_LINES, replaceLine } from '@marmar/domain';

import { duplicateLine, parseQuantity } from '../../../src/utils/quoteCart/lineEdits.js';

const LINE = { id: 'line-0', productId: 'galala', unit: 'm2', quantity: 20 };

test.each([
  ['١٢٫٥', 'm2', { quantity: 12.5 }],
  ['2,000', 'piece', { quantity: 2000 }],
  ['2.5', 'slab', { errorCode: 'quantity-not-integer' }],
  ['1e3', 'm2', { errorCode: 'number-invalid' }],
  ['', 'm2', { errorCode: 'quantity-required' }],
])('parses "%s" in %s', (text, unit, expectedResult) => {
  expect(parseQuantity(text, unit)).toEqual(expectedResult);
});

test('a duplicate stays apart when its quantity is edited', () => {
  const lines = duplicateLine([LINE], LINE.id);
  expect(replaceLine(lines, lines[1].id, { ...LINE, quantity: 5 })).toMatchObject([
    { quantity: 20 },
    { quantity: 5 },
  ]);
});

test("a duplicated floor keeps its rooms, and has no share in the original's skirting", () => {
  const rooms = [{ lengthM: 5, widthM: 4 }];
  const [, copy] = duplicateLine(
    [{ ...LINE, roomPlan: { rooms, skirting: { heightCm: 10 } } }],
    LINE.id,
  );
  expect(copy.roomPlan.rooms).toEqual(rooms);
  expect(createSkirtingLine(copy)).toBeNull();
});

test('a full list refuses a duplicate', () => {
  expect(() => duplicateLine(Array(MAX_CART_LINES).fill(LINE), LINE.id)).toThrow(
    expect.objectContaining({ code: 'cart-full' }),
  );
});
