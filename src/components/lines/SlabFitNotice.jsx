/** Warns, for each of `products`, of a piece or run that its slab cannot give in one part. */
import { formatSlabWarning } from '../../i18n/lineText';
import { Notice } from '../ui';

export function SlabFitNotice({ line, products }) {
  return products.map((product) => {
    const message = line && formatSlabWarning(line, product);
    return message ? <Notice key={product.id} tone="warning" message={message} /> : null;
  });
}
