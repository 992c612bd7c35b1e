import { strings } from '../i18n';
import { formatAvailability, listProductSpecs } from '../i18n/productText';

/** Returns `{ label, values, isDifferent }` per spec. A missing value is blank and is no difference. */
export function createComparisonRows(products) {
  const specLists = products.map((product) => [
    ...listProductSpecs(product),
    { label: strings.product.availability, value: formatAvailability(product) },
  ]);
  return specLists[0].map(({ label }, rowIndex) => {
    const values = specLists.map((specs) => specs[rowIndex].value);
    return { label, values, isDifferent: new Set(values.filter(Boolean)).size > 1 };
  });
}
