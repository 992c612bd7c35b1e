/** The catalog export. Without products it is the import template. */
import { strings } from '../../i18n';
import { FIELD_LABELS, formatFieldCell } from './formatFieldCell';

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
  const labelLists = [
    ['categoryId', categories.filter(({ active }) => active).map(({ nameAr }) => nameAr)],
    ...Object.entries(FIELD_LABELS).map(([field, labels]) => [field, Object.values(labels)]),
  ];
  const rowCount = Math.max(...labelLists.map(([, labels]) => labels.length));
  return {
    name: strings.catalogSheet.valuesSheet,
    records: Array.from({ length: rowCount }, (_, rowIndex) => rowIndex),
    columns: labelLists.map(([field, labels]) => ({
      header: strings.catalogSheet.headers[field],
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
  const columns = Object.entries(strings.catalogSheet.headers).flatMap(([field, header]) => [
    {
      header,
      width: FIELD_WIDTHS[field] ?? DEFAULT_WIDTH,
      getValue: (product) => formatFieldCell(field, product, categoriesById),
    },
    ...(field === 'thicknessesMm' ? priceColumns : []),
  ]);
  return [
    { name: strings.catalogSheet.productsSheet, columns, records: products },
    createValuesSheet([...categoriesById.values()]),
  ];
}
