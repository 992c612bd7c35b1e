/** Compares a file's rows with the catalog. Nothing is written until the user confirms the plan. */
import {
  DomainError,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_PRODUCT_COUNT,
} from '@marmar/domain';

import { strings } from '../../i18n';
import { groupByKey } from '../groupByKey';
import { assertRowCount, MAX_HEADER_ROW_COUNT } from '../table';
import { createNameLookup } from './createNameLookup';
import { findCatalogTable } from './findCatalogTable';
import { planProductRow } from './planProductRow';

export const CATALOG_FILE_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxHeaderRowCount: MAX_HEADER_ROW_COUNT,
  maxByteCount: MAX_IMPORT_BYTE_COUNT,
};

function addRowError({ edit, changes, errors = [], ...row }, error) {
  return { ...row, status: 'invalid', errors: [error, ...errors] };
}

function planTableRows({ sheet, table }, catalog, hasSeveralTables) {
  return table.rows.map((row, rowIndex) => {
    const plannedRow = {
      rowNumber: row.rowNumber,
      sheetName: hasSeveralTables ? sheet.name : '',
      ...planProductRow({ table, row, rowIndex, catalog }),
    };
    // In a CSV file, which has no sheet name, an unquoted delimiter shifts the cells after it.
    const isShifted = sheet.name === '' && row.cells.length > table.columnCount;
    return isShifted ? addRowError(plannedRow, { code: 'sheet-extra-cells' }) : plannedRow;
  });
}

/** Refuses every row of a product that appears twice, since either could be the intended one. */
function markDuplicateRows(rows) {
  const rowsByProductId = groupByKey(rows, ({ productId }) => productId);
  return rows.map((row) => {
    const duplicate =
      row.productId && rowsByProductId.get(row.productId).find((other) => other !== row);
    if (!duplicate) return row;
    return addRowError(row, {
      code: 'sheet-duplicate-row',
      details: { rowNumber: duplicate.rowNumber },
    });
  });
}

/** Refuses the new products that would take a catalog of `productCount` past its limit. */
function markExcessRows(rows, productCount) {
  const freeCount = Math.max(0, MAX_PRODUCT_COUNT - productCount);
  const excessRows = new Set(rows.filter(({ status }) => status === 'new').slice(freeCount));
  return rows.map((row) =>
    excessRows.has(row) ? addRowError(row, { code: 'catalog-full' }) : row,
  );
}

/**
 * Returns `{ rows, ignoredHeaders, ignoredSheetNames }` for the `sheets` of `readTableBytes`.
 * `catalog` is `{ productsById, categoriesById, pricesById }`. A row's `status` is new, changed,
 * unchanged or invalid. Throws a DomainError when the file as a whole is unusable.
 */
export function planCatalogImport(sheets, catalog) {
  const sheetTables = sheets
    .filter(({ name, rows }) => rows.length > 0 && name !== strings.catalogSheet.valuesSheet)
    .map((sheet) => ({ sheet, table: findCatalogTable(sheet.rows) }));
  const foundTables = sheetTables.filter(({ table }) => table);
  if (foundTables.length === 0 && sheetTables.length > 0) {
    throw new DomainError('sheet-header-missing', 'no sheet has a name or an id column');
  }
  const rowCount = foundTables.reduce((count, { table }) => count + table.rows.length, 0);
  if (rowCount === 0) throw new DomainError('sheet-empty', 'file has no product rows');
  assertRowCount(rowCount, { maxRowCount: MAX_IMPORT_ROW_COUNT });

  const indexedCatalog = {
    ...catalog,
    findProducts: createNameLookup(catalog.productsById.values()),
    findCategories: createNameLookup(catalog.categoriesById.values()),
  };
  const rows = foundTables.flatMap((entry) =>
    planTableRows(entry, indexedCatalog, foundTables.length > 1),
  );
  return {
    rows: markExcessRows(markDuplicateRows(rows), catalog.productsById.size),
    ignoredHeaders: [...new Set(foundTables.flatMap(({ table }) => table.ignoredHeaders))],
    ignoredSheetNames: sheetTables.filter(({ table }) => !table).map(({ sheet }) => sheet.name),
  };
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
    const code = codesByProductId.get(row.productId);
    if (!code) return row;
    return addRowError(row, { code: code === 'stale-revision' ? 'sheet-product-edited' : code });
  });
}
