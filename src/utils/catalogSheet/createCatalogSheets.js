/** The catalog export. Without products it is the import template. */
import { MAX_IMPORT_BYTE_COUNT } from '@marmar/domain';

import { strings } from '../../i18n';
import { createBaseline } from './baseline';
import { formatFieldCell, formatPriceCell } from './formatFieldCell';
import { COLUMN_FIELDS } from './sheetFields';

const COMMON_THICKNESSES_MM = [20, 30, 40];
// What a cell with its hash, and a character of incompressible text, add to a workbook at most.
const CELL_BYTE_COUNT = 16;
const CHARACTER_BYTE_COUNT = 2.5;
const DEFAULT_WIDTH = 17;
const FIELD_WIDTHS = {
  nameAr: 28,
  categoryId: 22,
  type: 10,
  colorFamily: 10,
  finish: 10,
  inStock: 9,
  active: 9,
  aliases: 40,
  description: 70,
  id: 38,
};

function createValuesSheet(categories) {
  const categoryNames = categories.filter(({ active }) => active).map(({ nameAr }) => nameAr);
  const labelLists = COLUMN_FIELDS.filter(
    (field) => field.kind === 'category' || field.valueLabels,
  ).map(({ header, valueLabels = categoryNames }) => [header, Object.values(valueLabels)]);
  const rowCount = Math.max(...labelLists.map(([, labels]) => labels.length));
  return {
    name: strings.catalogSheet.valuesSheet,
    records: Array.from({ length: rowCount }, (_, rowIndex) => rowIndex),
    columns: labelLists.map(([header, labels]) => ({
      header,
      width: FIELD_WIDTHS.categoryId,
      getValue: (rowIndex) => labels[rowIndex],
    })),
  };
}

/** Returns the sheets for `writeWorkbook`: all products with prices, and the accepted values. */
export function createCatalogSheets({ productsById, categoriesById, pricesById }) {
  const { compare } = new Intl.Collator('ar');
  const getSortOrder = ({ categoryId }) => categoriesById.get(categoryId)?.sortOrder ?? 0;
  const products = [...productsById.values()].sort(
    (first, second) =>
      getSortOrder(first) - getSortOrder(second) || compare(first.nameAr, second.nameAr),
  );
  const priceColumns = [
    ...new Set([...COMMON_THICKNESSES_MM, ...products.flatMap((product) => product.thicknessesMm)]),
  ]
    .sort((first, second) => first - second)
    .map((thicknessMm) => ({
      header: strings.catalogSheet.priceHeader(thicknessMm),
      width: DEFAULT_WIDTH,
      key: thicknessMm,
      getValue: (product) => formatPriceCell(thicknessMm, product, pricesById),
    }));
  const valueColumns = COLUMN_FIELDS.flatMap((field) => [
    {
      key: field.name,
      header: field.header,
      width: FIELD_WIDTHS[field.name] ?? DEFAULT_WIDTH,
      getValue: (product) => formatFieldCell(field, product, categoriesById),
    },
    ...(field.name === 'thicknessesMm' ? priceColumns : []),
  ]);
  const baselineColumn = {
    header: strings.catalogSheet.baselineHeader,
    width: DEFAULT_WIDTH,
    isHidden: true,
    getValue: (product) =>
      createBaseline(
        product.id,
        valueColumns.map(({ key, getValue }) => [key, getValue(product)]),
      ),
  };
  // Between two visible columns, it moves with its row when a selected range is sorted.
  const columns = [...valueColumns.slice(0, -1), baselineColumn, valueColumns.at(-1)];
  return [
    { name: strings.catalogSheet.productsSheet, columns, records: products },
    createValuesSheet([...categoriesById.values()]),
  ];
}

/** Returns the sheets of each file to write: one file, unless it would be too large to import. */
export function splitCatalogSheets([productsSheet, ...otherSheets]) {
  const textFields = COLUMN_FIELDS.filter(({ kind }) => kind === 'label' || kind === 'note');
  const parts = [[]];
  let partByteCount = 0;
  for (const product of productsSheet.records) {
    const textLength = textFields.reduce((sum, { name }) => sum + String(product[name]).length, 0);
    const byteCount =
      productsSheet.columns.length * CELL_BYTE_COUNT + textLength * CHARACTER_BYTE_COUNT;
    if (partByteCount + byteCount > MAX_IMPORT_BYTE_COUNT) {
      parts.push([]);
      partByteCount = 0;
    }
    parts.at(-1).push(product);
    partByteCount += byteCount;
  }
  return parts.map((records) => [{ ...productsSheet, records }, ...otherSheets]);
}
