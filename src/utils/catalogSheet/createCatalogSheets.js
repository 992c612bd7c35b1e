/** The catalog export. Without products it is the import template. */
import { strings } from '../../i18n';
import { formatFieldCell } from './formatFieldCell';
import { COLUMN_FIELDS } from './sheetFields';

const COMMON_THICKNESSES_MM = [20, 30, 40];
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
      getValue: ({ id, thicknessesMm }) =>
        thicknessesMm.includes(thicknessMm) ? pricesById.get(id)?.[thicknessMm] : undefined,
    }));
  const columns = COLUMN_FIELDS.flatMap((field) => [
    {
      header: field.header,
      width: FIELD_WIDTHS[field.name] ?? DEFAULT_WIDTH,
      getValue: (product) => formatFieldCell(field, product, categoriesById),
    },
    ...(field.name === 'thicknessesMm' ? priceColumns : []),
  ]);
  return [
    { name: strings.catalogSheet.productsSheet, columns, records: products },
    createValuesSheet([...categoriesById.values()]),
  ];
}
