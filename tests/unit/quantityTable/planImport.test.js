import catalog from '../../../dev/sample-catalog/catalog.json';
import { planImport, readBillText } from '../../../src/utils/quantityTable/index.js';
import { createSearchIndex } from '../../../src/utils/search/index.js';

const productsById = new Map(catalog.products.map((product) => [product.id, product]));

function readRows(lines) {
  const text = ['الخامة,الكمية م2,الطول', ...lines.map((line) => `جلالة,${line.join()}`)].join(
    '\n',
  );
  return readBillText(text, createSearchIndex(catalog.products)).rows;
}

const createDistinctLines = (lineCount) =>
  Array.from({ length: lineCount }, (_, index) => [1, 30 + index]);
const getStatuses = (plan) => plan.entries.map((entry) => entry.status);

test('postpones the rows past 30 lines, but not a later row that merges', () => {
  const plan = planImport([], readRows([...createDistinctLines(31), [4, 30]]), productsById);
  expect(getStatuses(plan).slice(29)).toEqual(['included', 'postponed', 'included']);
  expect(plan.items).toHaveLength(30);
  expect(plan.items[0].quantity).toBe(5);
});

test('marks the rows that add to a line which the cart already had', () => {
  const { items } = planImport([], readRows([[5, 30]]), productsById);
  const { entries } = planImport(
    items,
    readRows([30, 40, 40].map((lengthCm) => [5, lengthCm])),
    productsById,
  );
  expect(entries.map(({ isInCart }) => isInCart)).toEqual([true, false, false]);
});

test("follows the user's decisions", () => {
  const rows = readRows(createDistinctLines(3)).map((row, index) => ({
    ...row,
    decision: ['skip', 'postpone', 'include'][index],
  }));
  const plan = planImport([], rows, productsById);
  expect(getStatuses(plan)).toEqual(['skipped', 'postponed', 'included']);
  expect(plan.items.map((item) => item.lengthCm)).toEqual([32]);
});

test('reports a merge past the quantity limit and leaves the line unchanged', () => {
  const plan = planImport(
    [],
    readRows([
      [9000, 30],
      [2000, 30],
    ]),
    productsById,
  );
  expect(plan.entries[1]).toMatchObject({ status: 'invalid', errorCode: 'line-quantity-limit' });
  expect(plan.items[0].quantity).toBe(9000);
});

test('reports a stone that was archived after the bill was read', () => {
  const archivedProducts = new Map([['galala', { ...productsById.get('galala'), active: false }]]);
  expect(planImport([], readRows([[1, 30]]), archivedProducts).entries[0].errorCode).toBe(
    'product-unavailable',
  );
});
