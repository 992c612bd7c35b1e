import {
  addCartItem,
  getListUnitPrice,
  replaceLine,
  SAMPLE_LINE_VALUES,
  sumLineMeasures,
} from '@marmar/domain';

const LINE = {
  productId: 'galala',
  unit: 'piece',
  quantity: 9,
  lengthCm: 100,
  widthCm: 50,
  thicknessMm: 20,
};

test.each([
  { purpose: 'sill' },
  { finish: 'honed' },
  { edgeProfile: 'bevel' },
  { alternativeProductIds: ['samaha'] },
])('a line with %j merges only with a line that has the same', (fields) => {
  const lines = [LINE, { ...LINE, ...fields }, { ...LINE, ...fields }].reduce(addCartItem, []);
  expect(lines.map(({ quantity }) => quantity)).toEqual([9, 18]);
});

test('equal worktops never merge', () => {
  const line = { ...LINE, worktop: { runLengthsCm: [200], depthCm: 60 } };
  expect([line, line].reduce(addCartItem, [])).toHaveLength(2);
});

test('a duplicate stays apart when only its quantity is edited', () => {
  const lines = ['first', 'second'].map((id) => ({ ...LINE, id }));
  expect(replaceLine(lines, 'second', { ...LINE, quantity: 4 })).toMatchObject([
    { quantity: 9 },
    { quantity: 4 },
  ]);
});

test('totals count a line with alternatives once, and no sample', () => {
  const lines = [{ ...LINE, alternativeProductIds: ['samaha', 'silvia'] }, SAMPLE_LINE_VALUES];
  expect(sumLineMeasures(lines, new Map()).areaM2).toEqual({ total: 4.5, omittedLineCount: 0 });
});

test('a sample has no list price, even with a size', () => {
  expect(getListUnitPrice(LINE, {}, { 20: 600 })).toBe(300);
  expect(getListUnitPrice({ ...LINE, ...SAMPLE_LINE_VALUES }, {}, { 20: 600 })).toBeNull();
});
