/** Display text for a product's attributes. */
import { stripInvisibleControls } from '@marmar/domain/text';

import { formatMeasure, formatOrigin, formatSize, joinDetails } from './format';
import { strings } from './index';
import { isolateLtr } from './numbers';

export function formatProductSummary({ type, finish, origin }) {
  return joinDetails([strings.stoneTypes[type], strings.finishes[finish], formatOrigin(origin)]);
}

export function formatAvailability({ inStock }) {
  return inStock ? strings.product.inStock : strings.product.outOfStock;
}

/** Returns the spec table as `{ label, value }` rows; a missing value is an empty string. */
export function listProductSpecs(product) {
  const { thicknessesMm, densityKgM3 } = product;
  return [
    { label: strings.product.type, value: strings.stoneTypes[product.type] },
    { label: strings.product.origin, value: formatOrigin(product.origin) },
    { label: strings.product.color, value: strings.colorFamilies[product.colorFamily] },
    { label: strings.product.finish, value: strings.finishes[product.finish] },
    {
      label: strings.product.thicknesses,
      value: thicknessesMm.length > 0 ? isolateLtr(`${thicknessesMm.join(', ')} mm`) : '',
    },
    {
      label: strings.product.slabSize,
      value: formatSize(product.slabLengthCm, product.slabWidthCm),
    },
    {
      label: strings.product.density,
      value: densityKgM3 ? formatMeasure(densityKgM3, 'kg/m³') : '',
    },
  ];
}

const FACET_FORMATTERS = {
  type: (type) => strings.stoneTypes[type],
  categoryId: (categoryId, categoriesById) =>
    categoriesById.get(categoryId)?.nameAr ?? strings.product.category,
  colorFamily: (colorFamily) => strings.colorFamilies[colorFamily],
  finish: (finish) => strings.finishes[finish],
  origin: formatOrigin,
  thicknessMm: (thicknessMm) => formatMeasure(thicknessMm, 'mm'),
  inStock: () => strings.catalog.inStockOnly,
};

export function formatFacetValue(facetName, value, categoriesById) {
  return FACET_FORMATTERS[facetName](value, categoriesById);
}

/** The name with a link to the product, or with its specs when there is no `webBaseUrl`. */
export function createShareText(product, webBaseUrl) {
  const lines = webBaseUrl
    ? [`${webBaseUrl.replace(/\/+$/, '')}/product/${encodeURIComponent(product.id)}`]
    : listProductSpecs(product)
        .filter((spec) => spec.value)
        .map(({ label, value }) => `${label}: ${stripInvisibleControls(value)}`);
  return [product.nameAr, ...lines].join('\n');
}
