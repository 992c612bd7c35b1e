/** Compares a file's rows with the catalog. Nothing is written until the user confirms the plan. */
import {
  DomainError,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_PRODUCT_COUNT,
} from '@marmar/domain';

import { assertRowCount, MAX_HEADER_ROW_COUNT } from '../table';
import { findTables } from './layout/findTables';
import { indexCatalog } from './plan/indexCatalog';
import { planRows } from './plan/planRows';
import { readRecords } from './records/readRecords';

export const CATALOG_FILE_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxHeaderRowCount: MAX_HEADER_ROW_COUNT,
  maxByteCount: MAX_IMPORT_BYTE_COUNT,
};

const SERIAL_HEADER_PATTERN = /^(?:م|مسلسل|رقم|#|no|s\/?n|sr)?\.?$/i;

function addRowError({ edit, changes, removals, withRemovals, errors = [], ...row }, error) {
  return { ...row, status: 'invalid', errors: [error, ...errors] };
}

/** Refuses the new products that would take a catalog of `productCount` past its limit. */
function markExcessRows(rows, productCount) {
  const freeCount = Math.max(0, MAX_PRODUCT_COUNT - productCount);
  const excessRows = new Set(rows.filter(({ status }) => status === 'new').slice(freeCount));
  return rows.map((row) =>
    excessRows.has(row) ? addRowError(row, { code: 'catalog-full' }) : row,
  );
}

function listIgnoredHeaders({ columns, priceColumns }) {
  const minPenalty = Math.min(...priceColumns.map(({ price }) => price.penalty));
  return columns
    .filter(
      ({ header, role, price }) =>
        !SERIAL_HEADER_PATTERN.test(header) && (role === 'ignored' || price?.penalty > minPenalty),
    )
    .map(({ header }) => header);
}

/**
 * Plans the import of the `sheets` of `readTableBytes` into `catalog`, which is `{ productsById,
 * categoriesById, pricesById }`. Throws a DomainError when the file as a whole is unusable.
 *
 * The third argument holds the user's corrections: `columnRoles` (see `createTable`); `fills`, which
 * maps a key of a row's `recordKeys` to field values, a `productId` or `isConfirmedNew`; and
 * `conversions` (see `priceConversionsSchema`).
 *
 * Each of the returned `rows` is one product (see `planProduct`), with the `status` new, changed,
 * unchanged or invalid. `conversionNames` are the conversions that the file's prices need.
 */
export function planCatalogImport(
  sheets,
  catalog,
  { columnRoles = {}, fills = {}, conversions = {} } = {},
) {
  const indexedCatalog = indexCatalog(catalog);
  const { tables, workbookNotes, ...findings } = findTables(sheets, indexedCatalog, columnRoles);
  if (tables.length === 0 && findings.ignoredSheetNames.length > 0)
    throw new DomainError('sheet-header-missing', 'no sheet has a name or an id column');
  if (tables.every(({ rows }) => rows.length === 0))
    throw new DomainError('sheet-empty', 'file has no product rows');
  assertRowCount(
    tables.reduce((count, { rows }) => count + rows.length, 0),
    { maxRowCount: MAX_IMPORT_ROW_COUNT },
  );

  const usedConversions = new Set();
  const options = { catalog: indexedCatalog, workbookNotes, fills, conversions, usedConversions };
  const records = tables.flatMap((table) => readRecords(table, options));
  return {
    ...findings,
    rows: markExcessRows(planRows(records, indexedCatalog), catalog.productsById.size),
    tables: tables.map(({ key, sheetName, rowNumber, columns, isInferred }) => ({
      key,
      sheetName,
      rowNumber,
      columns,
      isInferred,
    })),
    ignoredHeaders: [...new Set(tables.flatMap(listIgnoredHeaders))],
    conversionNames: [...usedConversions],
    isBaselineMissing: records.some(
      ({ storedProduct, hasBaseline }) => storedProduct && !hasBaseline,
    ),
  };
}

/** Returns `rows` as they are once the user has confirmed their removals. */
export function applyRemovals(rows) {
  return rows.map((row) =>
    row.withRemovals ? { ...row, ...row.withRemovals, status: 'changed' } : row,
  );
}

/** Returns the `importProducts` entries of the rows that change the catalog. */
export function listPlannedEdits(rows) {
  return rows
    .filter(({ status }) => status === 'new' || status === 'changed')
    .map(({ edit }) => edit);
}

/** Marks the rows that `importProducts` rejected as invalid. */
export function applyRejections(rows, rejections) {
  const codesByProductId = new Map(rejections.map(({ productId, code }) => [productId, code]));
  return rows.map((row) => {
    const code = row.edit && codesByProductId.get(row.productId);
    if (!code) return row;
    return addRowError(row, { code: code === 'stale-revision' ? 'sheet-product-edited' : code });
  });
}
