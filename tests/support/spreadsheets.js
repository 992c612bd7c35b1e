/** Builds and reads the spreadsheets and catalogs of import and export tests. */
import { readFile } from 'node:fs/promises';

import { read, utils, write } from '@e965/xlsx';

const indexById = (documents) => new Map(documents.map((document) => [document.id, document]));

/** A product's `pricesPerM2` becomes its entry in `pricesById`. */
export function buildPricedCatalog(categories, products = []) {
  return {
    categoriesById: indexById(categories),
    productsById: indexById(
      products.map(({ pricesPerM2, ...product }) => ({ revision: 1, ...product })),
    ),
    pricesById: new Map(products.map(({ id, pricesPerM2 }) => [id, pricesPerM2])),
  };
}

/** Resolves to each sheet's rows as objects keyed by header. */
export async function readWorkbookRecords(pathOrBuffer) {
  const bytes = typeof pathOrBuffer === 'string' ? await readFile(pathOrBuffer) : pathOrBuffer;
  const { SheetNames, Sheets } = read(bytes, { cellDates: true, UTC: true });
  return SheetNames.map((name) => utils.sheet_to_json(Sheets[name], { defval: null, UTC: true }));
}

/**
 * Returns a workbook of `sheets`: `[{ name, rows, merges, hiddenRowIndexes, hiddenColumnIndexes,
 * isHidden }]`. A cell is a value or a SheetJS cell object, and a merge a range such as 'A1:B2'.
 */
export function buildWorkbook(sheets, bookType = 'xlsx') {
  const workbook = utils.book_new();
  const markHidden = (indexes = []) =>
    Object.assign([], Object.fromEntries(indexes.map((index) => [index, { hidden: true }])));
  sheets.forEach((sheet, sheetIndex) => {
    const worksheet = Object.assign(utils.aoa_to_sheet(sheet.rows), {
      '!merges': (sheet.merges ?? []).map(utils.decode_range),
      '!rows': markHidden(sheet.hiddenRowIndexes),
      '!cols': markHidden(sheet.hiddenColumnIndexes),
    });
    utils.book_append_sheet(workbook, worksheet, sheet.name);
    utils.book_set_sheet_visibility(workbook, sheetIndex, sheet.isHidden ? 1 : 0);
  });
  return write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

export async function writeWorkbookRecords(records) {
  return buildWorkbook([{ rows: [Object.keys(records[0]), ...records.map(Object.values)] }]);
}
