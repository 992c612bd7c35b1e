import { strings } from '../../i18n';

/** The Arabic label of each code, for the fields that store one. */
export const FIELD_LABELS = {
  type: strings.stoneTypes,
  colorFamily: strings.colorFamilies,
  finish: strings.finishes,
  origin: strings.origins,
};

/** Returns the cell that the export writes for `product[field]`; '' when it has no value. */
export function formatFieldCell(field, product, categoriesById) {
  const value = product[field] ?? '';
  if (field === 'categoryId') return categoriesById.get(value)?.nameAr ?? value;
  if (typeof value === 'boolean') return value ? strings.catalogSheet.yes : strings.catalogSheet.no;
  if (Array.isArray(value)) return value.join(strings.catalogImport.listSeparator);
  return FIELD_LABELS[field]?.[value] ?? value;
}
