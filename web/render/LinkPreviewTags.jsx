/** The Open Graph tags from which WhatsApp builds a link's preview. */
import { getIconPath, LINK_IMAGE_PATH, LINK_IMAGE_SIZE } from '@marmar/domain/webPaths';

import { strings } from '../../src/i18n';
import { describeMissingProduct } from '../../src/i18n/productDetailText';
import { formatProductSummary } from '../../src/i18n/productText';

function describePage(product) {
  if (product === undefined)
    return { title: strings.common.appName, description: strings.home.heroHint };
  if (product?.active) return { title: product.nameAr, description: formatProductSummary(product) };
  const { title, hint } = describeMissingProduct(product);
  return { title, description: hint };
}

function describeImage(origin, imageKey) {
  if (!imageKey) return { image: origin + getIconPath(512) };
  return {
    image: `${origin}${LINK_IMAGE_PATH}/${encodeURIComponent(imageKey)}.jpg`,
    'image:type': 'image/jpeg',
    'image:width': LINK_IMAGE_SIZE.width,
    'image:height': LINK_IMAGE_SIZE.height,
  };
}

export function LinkPreviewTags({ origin, url, product }) {
  const properties = {
    type: 'website',
    locale: 'ar_AR',
    site_name: strings.common.appName,
    url: origin + url,
    ...describePage(product),
    ...describeImage(origin, product?.imageKeys[0]),
  };
  return (
    <>
      {Object.entries(properties).map(([name, content]) => (
        <meta key={name} property={`og:${name}`} content={content} />
      ))}
      {product?.active === false && <meta name="robots" content="noindex" />}
    </>
  );
}
