import { readFileSync } from 'node:fs';
import path from 'node:path';

import catalog from '../../../dev/sample-catalog/catalog.json';
import { parseQuantityTable } from '../../../src/utils/quantityTable/index.js';
import expectedRowsByFile from '../../fixtures/bills/layouts/expected.json';

// Titles and signature lines with a number or text where an amount stands. The user skips them.
const REVIEWED_NON_ITEM_ROWS = {
  'foreman-list-without-header.tsv': [1],
  'warehouse-purchase-requisition.tsv': [14],
  'window-sills-and-thresholds.tsv': [12],
};

const selectLineFields = ({ rowNumber, note, id, productName, snapshotImageKey, ...fields }) =>
  fields;

test.each(Object.entries(expectedRowsByFile))(
  '%s gives its model-labelled rows',
  (fileName, expectedRows) => {
    const text = readFileSync(
      path.join(__dirname, '../../fixtures/bills/layouts', fileName),
      'utf8',
    );
    const { items, errors } = parseQuantityTable(text, catalog.products);
    expect(items.map(selectLineFields)).toEqual(
      expectedRows.filter((row) => !row.needsReview).map(selectLineFields),
    );
    expect(new Set(errors.map((error) => error.rowNumber))).toEqual(
      new Set([
        ...expectedRows.filter((row) => row.needsReview).map((row) => row.rowNumber),
        ...(REVIEWED_NON_ITEM_ROWS[fileName] ?? []),
      ]),
    );
  },
);
