/** Decides what the records of one product do to the catalog. */
import { MAX_THICKNESS_COUNT, omitUndefined, selectOfferedPrices } from '@marmar/domain';
import { PRODUCT_DEFAULTS } from '@marmar/domain/catalog/productFields';

import { SHEET_FIELDS } from '../sheetFields';
import { listChanges, restoreRemovedValues } from './changes';

const selectSheetValues = (product) =>
  omitUndefined(
    Object.fromEntries(SHEET_FIELDS.map(({ name }) => [name, product[name] ?? undefined])),
  );

/** A field on which the records differ keeps its value, and its header is in `skippedHeaders`. */
function applyRecords(baseProduct, records) {
  const product = { ...baseProduct };
  const skippedHeaders = [];
  for (const { name, header } of SHEET_FIELDS) {
    const values = records
      .map((record) => record.values[name])
      .filter((value) => value !== undefined);
    if (values.some((value) => String(value) !== String(values[0]))) skippedHeaders.push(header);
    else if (values.length > 0) product[name] = values[0];
    else if (records.every(({ clearedNames }) => clearedNames.includes(name)))
      product[name] = PRODUCT_DEFAULTS[name];
  }
  const keptThicknesses = records.some(({ hasAllThicknesses }) => hasAllThicknesses)
    ? []
    : (baseProduct.thicknessesMm ?? []);
  const thicknessesMm = new Set([
    ...keptThicknesses,
    ...records.flatMap((record) => record.thicknessesMm),
  ]);
  if (thicknessesMm.size > 0)
    product.thicknessesMm = [...thicknessesMm].sort((first, second) => first - second);
  return { product: omitUndefined(product), skippedHeaders };
}

function applyPrices(storedPrices, records, thicknessesMm) {
  const entries = records.flatMap(({ prices }) => Object.entries(prices));
  const prices = {
    ...storedPrices,
    ...Object.fromEntries(entries.map(([thicknessMm]) => [thicknessMm, undefined])),
    ...Object.fromEntries(entries.filter(([, price]) => price)),
  };
  return selectOfferedPrices(prices, thicknessesMm);
}

function listProductErrors(product, { categoryName }, categoriesById) {
  const errors = SHEET_FIELDS.filter(
    ({ name, isRequired }) => isRequired && product[name] === undefined,
  ).map(({ name, header }) =>
    name === 'categoryId' && categoryName
      ? { code: 'sheet-category-unknown', header, cell: categoryName, fieldName: name }
      : { code: 'sheet-value-required', header, fieldName: name },
  );
  const category = categoriesById.get(product.categoryId);
  if (product.active && category?.active === false) {
    const { header, name } = SHEET_FIELDS.find(({ kind }) => kind === 'category');
    errors.push({
      code: 'sheet-category-archived',
      header,
      cell: category.nameAr,
      fieldName: name,
    });
  }
  if (product.thicknessesMm?.length > MAX_THICKNESS_COUNT) errors.push({ code: 'thickness-count' });
  return errors;
}

/**
 * Returns `{ status: 'invalid', errors }`, or `{ status, edit, changes, removals, skippedHeaders }`.
 * `edit` (see `saveProductSchema`) removes nothing. Where `removals` lists something, `withRemovals`
 * holds the `{ edit, changes }` that do.
 */
export function planProduct(productId, records, { categoriesById, pricesById }) {
  const [{ storedProduct, group }] = records;
  const stored = {
    product: selectSheetValues(storedProduct ?? PRODUCT_DEFAULTS),
    pricesPerM2: selectOfferedPrices(
      pricesById.get(productId) ?? {},
      storedProduct?.thicknessesMm ?? [],
    ),
  };
  const { product, skippedHeaders } = applyRecords(stored.product, records);
  const errors = listProductErrors(product, group, categoriesById);
  if (errors.length > 0) return { status: 'invalid', errors };

  const pricesPerM2 = applyPrices(stored.pricesPerM2, records, product.thicknessesMm);
  const fullEdit = {
    productId,
    expectedRevision: storedProduct?.revision ?? 0,
    product,
    pricesPerM2,
  };
  if (!storedProduct)
    return { status: 'new', edit: fullEdit, changes: [], removals: [], skippedHeaders };
  const fullChanges = listChanges(stored, fullEdit, categoriesById);
  const edit = restoreRemovedValues(stored, fullEdit);
  const removals = fullChanges.length > 0 ? listChanges(edit, fullEdit, categoriesById) : [];
  const changes = removals.length > 0 ? listChanges(stored, edit, categoriesById) : fullChanges;
  return {
    status: changes.length > 0 ? 'changed' : 'unchanged',
    edit,
    changes,
    removals,
    skippedHeaders,
    ...(removals.length > 0 && { withRemovals: { edit: fullEdit, changes: fullChanges } }),
  };
}
