import { readFileSync } from 'node:fs';
import path from 'node:path';

import catalog from '../../../dev/sample-catalog/catalog.json';
import { parseQuantityTable } from '../../../src/utils/quantityTable/index.js';
import expectedRowsByFile from '../../fixtures/bills/layouts/expected.json';

const selectLineFields = ({ rowNumber, note, snapshotName, snapshotImageKey, ...fields }) => fields;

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
    expect(errors.map((error) => error.rowNumber)).toEqual(
      expectedRows.filter((row) => row.needsReview).map((row) => row.rowNumber),
    );
  },
);
