import { strings } from '../i18n';
import { formatAvailability, formatCare, listProductSpecs } from '../i18n/productText';

/** Returns `{ label, values, isDifferent }` per spec that any has. A blank value is no difference. */
export function createComparisonRows(products) {
  const specLists = products.map((product) => [
    ...listProductSpecs(product),
    { label: strings.guidance.care, value: formatCare(product) },
    { label: strings.product.availability, value: formatAvailability(product) },
  ]);
  return specLists[0]
    .map(({ label }, rowIndex) => {
      const values = specLists.map((specs) => specs[rowIndex].value);
      return { label, values, isDifferent: new Set(values.filter(Boolean)).size > 1 };
    })
    .filter(({ values }) => values.some(Boolean));
}
