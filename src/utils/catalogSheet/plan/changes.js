/** Compares two states of a product. A state is `{ product, pricesPerM2 }`. */
import { productFieldSchemas } from '@marmar/domain';

import { strings } from '../../../i18n';
import { formatFieldCell } from '../formatFieldCell';
import { SHEET_FIELDS } from '../sheetFields';

/** Returns `[{ header, previousCell, nextCell, isPrice? }]`. */
export function listChanges(previous, next, categoriesById) {
  return [
    ...SHEET_FIELDS.filter(
      ({ name }) => String(previous.product[name] ?? '') !== String(next.product[name] ?? ''),
    ).map((field) => ({
      header: field.header,
      previousCell: formatFieldCell(field, previous.product, categoriesById),
      nextCell: formatFieldCell(field, next.product, categoriesById),
    })),
    ...Object.keys({ ...previous.pricesPerM2, ...next.pricesPerM2 })
      .filter((thicknessMm) => previous.pricesPerM2[thicknessMm] !== next.pricesPerM2[thicknessMm])
      .map((thicknessMm) => ({
        isPrice: true,
        header: strings.catalogSheet.priceHeader(thicknessMm),
        previousCell: previous.pricesPerM2[thicknessMm] ?? '',
        nextCell: next.pricesPerM2[thicknessMm] ?? '',
      })),
  ];
}

/** Returns `next` with every value, list element and price of `stored` that it lacks, and not archived. */
export function restoreRemovedValues(stored, next) {
  const product = { ...next.product, active: stored.product.active || next.product.active };
  for (const { name, list } of SHEET_FIELDS) {
    const [storedValue, value] = [stored.product[name], product[name]];
    if (storedValue === undefined) continue;
    if ((value ?? '') === '') product[name] = storedValue;
    else if (list && storedValue.some((element) => !value.includes(element)))
      product[name] =
        productFieldSchemas[name].safeParse([...new Set([...storedValue, ...value])]).data ??
        storedValue;
  }
  return { ...next, product, pricesPerM2: { ...stored.pricesPerM2, ...next.pricesPerM2 } };
}
