/** Renders a page on the server. The build bundles this file, with the app's strings and tokens. */
/* global DEFERRED_SCRIPT_PATH -- defined by finishWebExport */
import { renderToStaticMarkup } from 'react-dom/server';

import { HomeView } from './home/HomeView';
import { LinkPreviewTags } from './LinkPreviewTags';
import { ImageUrlContext } from './primitives';
import { MissingProductView } from './product/MissingProductView';
import { ProductView } from './product/ProductView';
import { FONT_PRELOAD_TAGS, STYLE_SHEET } from './styleSheet';

const APP_RESOURCE_PATTERN = /<script src=[^>]*><\/script>|<link [^>]*as="script"[^>]*>/g;

function selectView({ catalog, product, origin }) {
  if (catalog)
    return catalog.products.some(({ active }) => active) && <HomeView catalog={catalog} />;
  if (product?.active) return <ProductView product={product} origin={origin} />;
  return product !== undefined && <MissingProductView product={product} />;
}

/** The app's scripts move into a template, so that the page script can load the photo first. */
function addFirstView(html, view, { product }) {
  // Add to quote is in the deferred chunk.
  const prefetchAttribute = product?.active ? ` data-prefetch="${DEFERRED_SCRIPT_PATH}"` : '';
  const resourceTags = html.match(APP_RESOURCE_PATTERN).join('');
  const viewHtml = `<div id="first-view"${prefetchAttribute}><style>${STYLE_SHEET}</style>${renderToStaticMarkup(view)}<template>${resourceTags}</template></div>`;
  return html
    .replace(APP_RESOURCE_PATTERN, '')
    .replace('<body>', (tag) => tag + FONT_PRELOAD_TAGS + viewHtml);
}

/** Home passes `catalog`. A stone's page passes `product`, which is null for an unknown id. */
export function renderPage({ shellHtml, getImageUrl, ...page }) {
  const view = selectView(page);
  const html = view
    ? addFirstView(shellHtml, <ImageUrlContext value={getImageUrl}>{view}</ImageUrlContext>, page)
    : shellHtml;
  return html
    .replace('<html', '<html data-has-catalog-endpoint')
    .replace('</head>', (tag) => renderToStaticMarkup(<LinkPreviewTags {...page} />) + tag);
}
