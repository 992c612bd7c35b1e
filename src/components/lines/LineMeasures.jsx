/** The pieces, area and weight that follow from a cart or request line, where its data allows. */
import { useProduct } from '../../context/CatalogContext';
import { formatLineMeasures } from '../../i18n/lineText';
import { Caption } from '../ui';

export function LineMeasures({ line }) {
  return <Caption>{formatLineMeasures(line, useProduct(line.productId))}</Caption>;
}
