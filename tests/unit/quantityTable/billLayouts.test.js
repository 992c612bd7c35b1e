import { readFileSync } from 'node:fs';
import path from 'node:path';

import catalog from '../../../dev/sample-catalog/catalog.json';
import { parseQuantityTable } from '../../../src/utils/quantityTable/index.js';
import expectedRowsByFile from '../../fixtures/bills/layouts/expected.json';
import { summarizeItem } from '../../support/bills.js';

test.each(Object.entries(expectedRowsByFile))(
  '%s gives its model-labelled rows',
  (fileName, expectedRows) => {
    const text = readFileSync(
      path.join(__dirname, '../../fixtures/bills/layouts', fileName),
      'utf8',
    );
    const { items, errors } = parseQuantityTable(text, catalog.products);
    expect(items.map(summarizeItem)).toEqual(
      expectedRows.filter((row) => !row.needsReview).map(summarizeItem),
    );
    expect(errors.map((error) => error.rowNumber)).toEqual(
      expectedRows.filter((row) => row.needsReview).map((row) => row.rowNumber),
    );
  },
);
