/** Groups records by product into the rows of the preview. */
import { getNameKey } from '@marmar/domain/tokenize';
import { v5 as createNameUuid } from 'uuid';

import { groupByKey } from '../../groupByKey';
import { completeNewRecord } from './completeNewRecord';
import { markConflicts } from './markConflicts';
import { matchRecords } from './matchRecords';
import { planProduct } from './planProduct';
import { resolvePrices } from './resolvePrices';

const PRODUCT_ID_NAMESPACE = '6f1c7a52-3b0e-4d8a-9c41-5e2b7d90a6f3';

const isValid = ({ errors }) => errors.length === 0;

/** uuid refuses a lone surrogate, which JSON.stringify escapes. */
function getProductKey({
  storedProduct,
  values: { nameAr = '', finish, type, origin, colorFamily },
}) {
  return (
    storedProduct?.id ?? JSON.stringify([getNameKey(nameAr), finish, type, origin, colorFamily])
  );
}

/** Derives the id from the key, so that two imports of one file address the same document. */
function createProductId(productKey, productsById) {
  let productId = createNameUuid(productKey, PRODUCT_ID_NAMESPACE);
  while (productsById.has(productId)) productId = createNameUuid(productId, PRODUCT_ID_NAMESPACE);
  return productId;
}

function createRow(records, outcome) {
  const [{ key, table, rowNumber, id, name, values, storedProduct }] = records;
  const ownRecords = records.filter((record) => record.table.sheetName === table.sheetName);
  return {
    key,
    recordKeys: records.map((record) => record.key),
    sheetName: table.sheetName,
    rowNumber,
    rowNumbers: [...new Set(ownRecords.map((record) => record.rowNumber))],
    name: values.nameAr ?? storedProduct?.nameAr ?? (name.text || id),
    finish: values.finish ?? storedProduct?.finish,
    productId: storedProduct?.id,
    isStored: Boolean(storedProduct),
    ...outcome,
  };
}

/** A new stone with an unreadable field also lists its missing ones, so that one step fills all. */
function listRecordErrors(record, catalog) {
  const { storedProduct, isUnmatched, errors } = record;
  const fieldNames = errors.map(({ fieldName }) => fieldName);
  if (storedProduct || isUnmatched || fieldNames.includes(undefined)) return errors;
  const { errors: productErrors = [] } = planProduct(record.key, [record], catalog);
  return [...errors, ...productErrors.filter(({ fieldName }) => !fieldNames.includes(fieldName))];
}

/** Returns a row for each product, and one for each invalid record, in the order of the file. */
export function planRows(sheetRecords, catalog) {
  const records = matchRecords(sheetRecords, catalog).map(resolvePrices).map(completeNewRecord);
  const createInvalidRow = (record) =>
    createRow([record], { status: 'invalid', errors: listRecordErrors(record, catalog) });
  const rows = records.filter((record) => !isValid(record)).map(createInvalidRow);
  for (const [productKey, productRecords] of groupByKey(records.filter(isValid), getProductKey)) {
    const checkedRecords = markConflicts(productRecords);
    const validRecords = checkedRecords.filter(isValid);
    for (const record of checkedRecords) if (!isValid(record)) rows.push(createInvalidRow(record));
    if (validRecords.length === 0) continue;
    const productId =
      validRecords[0].storedProduct?.id ?? createProductId(productKey, catalog.productsById);
    rows.push(
      createRow(validRecords, { productId, ...planProduct(productId, validRecords, catalog) }),
    );
  }
  const indexesByKey = new Map(records.map(({ key }, index) => [key, index]));
  return rows.sort((first, second) => indexesByKey.get(first.key) - indexesByKey.get(second.key));
}
