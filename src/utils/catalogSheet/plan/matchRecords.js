/** Finds the product of each record: by id, else by name, type, origin and finish. */
import { getNameKey } from '@marmar/domain/tokenize';

import { preferMatching } from './indexCatalog';

const MAX_CANDIDATE_COUNT = 5;

export const isFromOrigin = (product, origin) =>
  !origin || product.origin === origin || (origin === 'imported' && product.origin !== 'EG');

/** «كرارة يوناني» is not «كرارة», and «أسود» alone is not «أسود إسباني». */
function isSameName({ product, name: storedName }, name, statedOrigin) {
  if (name.type && name.type !== product.type && name.type !== storedName.type) return false;
  if (storedName.origin) return storedName.origin === (name.origin ?? statedOrigin);
  return isFromOrigin(product, name.origin);
}

/** Returns `{ entries }`, or `{ error }` when the row describes another stone of a stored name. */
function findNamedEntries({ name, values, group, table }, catalog) {
  const type = values.type ?? (name.type ? undefined : group.type);
  const origin = values.origin ?? (name.origin ? undefined : group.origin);
  const namedEntries = catalog
    .findEntries(name, values.colorFamily)
    .filter((entry) => isSameName(entry, name, origin));
  const hasColor = ({ colorFamily }) => (values.colorFamily ?? colorFamily) === colorFamily;
  const entries = namedEntries.filter(
    ({ product, isAlias }) =>
      (!type || product.type === type) &&
      isFromOrigin(product, origin) &&
      (!isAlias || hasColor(product)),
  );
  if (entries.length > 0 || namedEntries.length === 0) return { entries };
  // A table without prices is a correction of the catalog's own data.
  if (table.priceColumns.length === 0 && (values.type || values.origin))
    return { entries: namedEntries.filter(({ isAlias }) => !isAlias) };
  return {
    error: { code: 'sheet-stone-mismatch', details: { name: namedEntries[0].product.nameAr } },
  };
}

/** A new name that resembles a stored one needs the user's decision, or it would add a duplicate. */
function flagSimilarName(record, catalog) {
  const { name, values, group, table, isConfirmedNew, errors } = record;
  if (table.hasIds || isConfirmedNew) return record;
  const type = values.type ?? name.type ?? group.type;
  const origin = values.origin ?? name.origin ?? group.origin;
  const candidates = catalog
    .findSimilarlyNamed(name)
    .filter((product) => (!type || product.type === type) && isFromOrigin(product, origin))
    .slice(0, MAX_CANDIDATE_COUNT);
  if (candidates.length === 0) return record;
  const error = { code: 'sheet-name-similar', details: { name: candidates[0].nameAr }, candidates };
  return { ...record, errors: [error, ...errors] };
}

function selectFinish(products, finish, { name, values }, catalog) {
  const candidates = [
    ...new Set(products.flatMap((product) => [product, ...catalog.listFinishes(product)])),
  ];
  const finishedProducts = candidates.filter((product) => !finish || product.finish === finish);
  if (finishedProducts.length === 0) return { siblingProduct: products[0] };
  const matches = [
    ({ nameAr }) => products.some((product) => product.nameAr === nameAr),
    ({ nameAr }) => getNameKey(nameAr) === getNameKey(name.label),
    ({ nameAr }) => nameAr === name.text,
    ({ colorFamily }) => colorFamily === values.colorFamily,
    ({ active }) => active,
  ].reduce(
    (remaining, predicate) =>
      remaining.length > 1 ? preferMatching(remaining, predicate) : remaining,
    finishedProducts,
  );
  return matches.length === 1 ? { storedProduct: matches[0] } : { candidates: matches };
}

function matchRecord(record, catalog) {
  const { id, name, values, linkedProduct, table } = record;
  if (record.storedProduct) return record;
  const addError = (error) => ({ ...record, isUnmatched: true, errors: [error, ...record.errors] });
  if (name.text === '') return addError({ code: id ? 'sheet-id-unknown' : 'sheet-name-missing' });
  // A name finds its product, and changes neither that name nor what identifies the stone.
  const { nameAr, finish, ...otherValues } = values;
  if (linkedProduct) {
    const { type, origin, colorFamily, categoryId, ...linkedValues } = otherValues;
    const match =
      !finish || finish === linkedProduct.finish
        ? { storedProduct: linkedProduct }
        : selectFinish([linkedProduct], finish, record, catalog);
    return {
      ...record,
      ...match,
      values: match.storedProduct ? linkedValues : { ...linkedValues, finish },
    };
  }
  const { entries: namedEntries, error } = findNamedEntries(record, catalog);
  if (error) return addError(error);
  // A row that was added to an export names its stone exactly.
  const exactEntries = namedEntries.filter(
    (entry) =>
      !table.hasIds || (!entry.isAlias && getNameKey(entry.name.text) === getNameKey(name.text)),
  );
  const spelledEntries = preferMatching(exactEntries, (entry) => entry.name.finish === name.finish);
  const entries = preferMatching(spelledEntries, ({ isAlias }) => !isAlias);
  if (entries.length === 0) return flagSimilarName(record, catalog);
  const isFinishInStoredName = finish === name.finish && entries[0].name.finish === finish;
  const match = selectFinish(
    entries.map(({ product }) => product),
    isFinishInStoredName ? undefined : finish,
    record,
    catalog,
  );
  return { ...record, ...match, values: match.siblingProduct ? values : otherValues };
}

/**
 * Adds to each record its `storedProduct`, or the `siblingProduct` of which it is a new finish, or an
 * error with `isUnmatched`. A record with none of them is a new stone.
 */
export function matchRecords(records, catalog) {
  const matchedRecords = records.map((record) => matchRecord(record, catalog));
  const matchedProducts = new Set(matchedRecords.map(({ storedProduct }) => storedProduct));
  return matchedRecords.map((record) => {
    if (!record.candidates) return record;
    // A list that names a stone's other finishes leaves the polished one unmarked.
    const [product, ...otherProducts] = record.candidates.filter(
      (candidate) => !matchedProducts.has(candidate),
    );
    if (
      product?.finish === 'polished' &&
      otherProducts.length === 0 &&
      record.candidates.filter(({ finish }) => finish === 'polished').length === 1
    )
      return { ...record, storedProduct: product };
    return {
      ...record,
      isUnmatched: true,
      errors: [{ code: 'sheet-name-ambiguous', fieldName: 'finish' }, ...record.errors],
    };
  });
}
