import { formatAvailability } from '../../i18n/productText';
import { Tag } from '../ui';

export function StockTag({ product, style }) {
  return (
    <Tag
      label={formatAvailability(product)}
      tone={product.inStock ? 'success' : 'warning'}
      style={style}
    />
  );
}
