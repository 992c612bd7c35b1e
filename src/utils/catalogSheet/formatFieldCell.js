import { strings } from '../../i18n';

/** Returns the cell that the export writes for a field of `product`; '' when it has no value. */
export function formatFieldCell({ name, kind, list, valueLabels }, product, categoriesById) {
  function formatValue(value) {
    if (kind === 'category') return categoriesById.get(value)?.nameAr ?? value;
    if (kind === 'boolean') return value ? strings.catalogSheet.yes : strings.catalogSheet.no;
    return valueLabels?.[value] ?? value;
  }
  if (!list) return formatValue(product[name] ?? '');
  return (product[name] ?? []).map(formatValue).join(strings.catalogImport.listSeparator);
}

export function formatPriceCell(thicknessMm, { id, thicknessesMm }, pricesById) {
  return (thicknessesMm.includes(thicknessMm) && pricesById.get(id)?.[thicknessMm]) || '';
}
