import { createWebUrl } from '../utils/appPaths';
import { formatProductSummary } from './productText';

/** The names with a link to `pathname`, or with their summaries when there is no `webBaseUrl`. */
export function createShortlistText({ heading, products, pathname, webBaseUrl }) {
  const ids = products.map(({ id }) => id).join(',');
  const lines = webBaseUrl
    ? [
        products.map(({ nameAr }) => nameAr).join('، '),
        createWebUrl(webBaseUrl, `${pathname}?ids=${ids}`),
      ]
    : products.map((product) => `${product.nameAr}: ${formatProductSummary(product)}`);
  return [heading, ...lines].join('\n');
}
