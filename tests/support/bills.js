/** Reads bills against the sample catalog. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import catalog from '../../dev/sample-catalog/catalog.json';
import { parseQuantityTable } from '../../src/utils/quantityTable/index.js';
import { createSearchIndex } from '../../src/utils/search/index.js';

export const { products } = catalog;
export const searchIndex = createSearchIndex(products);
export const productsById = new Map(products.map((product) => [product.id, product]));

export const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../fixtures/bills', fileName));

export const summarizeItem = (item) =>
  [item.productId, item.quantity, item.unit, item.lengthCm, item.widthCm, item.thicknessMm].join();

/** Rows use `|` between cells. */
export const joinRows = (rows) => rows.join('\n').replaceAll('|', '\t');

/** Returns the items' summaries followed by the errors' codes. */
export function parseRows(...rows) {
  const { items, errors } = parseQuantityTable(joinRows(rows), products);
  return [...items.map(summarizeItem), ...errors.map((error) => error.code)];
}
