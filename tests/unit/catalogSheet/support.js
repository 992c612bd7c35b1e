/** Plans price lists against the sample catalog, in which every thickness costs STORED_PRICE. */
import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { CATALOG_FILE_LIMITS, planCatalogImport } from '../../../src/utils/catalogSheet/index.js';
import { readTableBytes } from '../../../src/utils/table/index.js';
import { buildPricedCatalog, buildWorkbook } from '../../support/spreadsheets.js';

export const STORED_PRICE = 111;

export function buildSampleCatalog(addedProducts = []) {
  const products = sampleCatalog.products.map((product) => ({
    ...product,
    pricesPerM2: Object.fromEntries(product.thicknessesMm.map((value) => [value, STORED_PRICE])),
  }));
  return buildPricedCatalog(sampleCatalog.categories, [...products, ...addedProducts]);
}

const CATALOG = buildSampleCatalog();

const parseCell = (text) => (/^\d+(\.\d+)?$/.test(text) ? Number(text) : text || null);

/** A line of `text` is a row, with its cells separated by `|`. */
export const parseRows = (text) =>
  text.split('\n').map((line) => line.trim().split('|').map(parseCell));

/** `source` is a file's bytes, the sheets for `buildWorkbook`, or the text of one sheet. */
export async function planPriceList(source, corrections, catalog = CATALOG) {
  const sheets = typeof source === 'string' ? [{ rows: parseRows(source) }] : source;
  const bytes = Array.isArray(sheets) ? buildWorkbook(sheets) : source;
  return planCatalogImport(await readTableBytes(bytes, CATALOG_FILE_LIMITS), catalog, corrections);
}

/** Describes a row by its first error code, or by its product and the prices that it sets. */
function summarizeRow({ status, productId, errors, edit }) {
  if (errors) return errors[0].code;
  const { nameAr, finish, categoryId } = edit.product;
  const prices = Object.entries(edit.pricesPerM2).filter(([, price]) => price !== STORED_PRICE);
  return [
    status === 'new' ? `new ${nameAr} ${finish} ${categoryId}` : productId,
    ...prices.map((entry) => entry.join('=')),
  ].join(' ');
}

export const summarizePlan = ({ rows }) => rows.map(summarizeRow);
