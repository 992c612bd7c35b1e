/** A hint for each of `products` whose uses exclude `purpose`. It never blocks the form. */
import { formatUseHint } from '../../i18n/productText';
import { Notice } from '../ui';

export function SuitabilityNotice({ purpose, products }) {
  return products.map((product) => {
    const message = formatUseHint(product, purpose);
    return message && <Notice key={product.id} tone="info" isAlert message={message} />;
  });
}
