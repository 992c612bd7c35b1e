/** Display text for a product's attributes. */
import { stripInvisibleControls } from '@marmar/domain/text';

import { createWebUrl } from '../utils/appPaths';
import { findMissingUse } from '../utils/findMissingUse';
import { formatMeasure, formatOrigin, formatSize, joinDetails } from './format';
import { strings } from './index';
import { formatNumber, isolateLtr } from './numbers';
import { LABELED_FIELDS } from './productFields';

export function formatProductSummary({ type, finish, origin }) {
  return joinDetails([strings.stoneTypes[type], strings.finishes[finish], formatOrigin(origin)]);
}

export function formatAvailability({ inStock }) {
  return inStock ? strings.product.inStock : strings.product.outOfStock;
}

function formatSpec({ name, unit, valueLabels }, product) {
  if (name === 'slabLengthCm') return formatSize(product.slabLengthCm, product.slabWidthCm);
  const values = [product[name] ?? []].flat();
  if (unit && values.length > 0)
    return isolateLtr(`${values.map((value) => formatNumber(value)).join(', ')} ${unit}`);
  return values.map((value) => valueLabels?.[value] ?? value).join('، ');
}

/** Returns the spec table as `{ name, label, value }` rows; a missing value is an empty string. */
export function listProductSpecs(product) {
  return Object.values(LABELED_FIELDS)
    .filter((field) => field.specLabel)
    .map((field) => ({
      name: field.name,
      label: field.specLabel,
      value: formatSpec(field, product),
    }));
}

export function formatCare({ type, finish }) {
  return strings.guidance.careLines[type]?.[finish] ?? '';
}

/** The tier with its position on the scale, or an empty string for a product without one. */
export function formatPriceTier({ priceTier }) {
  const { values, valueLabels } = LABELED_FIELDS.priceTier;
  const name = valueLabels[priceTier];
  return name ? strings.guidance.tierLabel(name, priceTier, values.length) : '';
}

/** The hint for a line whose `purpose` the product's uses exclude, or null. */
export function formatUseHint(product, purpose) {
  const missingUse = findMissingUse(product, purpose);
  if (!missingUse) return null;
  const usesText = formatSpec(LABELED_FIELDS.suitableUses, product);
  return strings.guidance.unsuitableUse(product.nameAr, strings.stoneUses[missingUse], usesText);
}

const FACET_FORMATTERS = {
  suitableUses: (stoneUse) => strings.stoneUses[stoneUse],
  priceTier: (priceTier) => strings.priceTiers[priceTier],
  type: (type) => strings.stoneTypes[type],
  categoryId: (categoryId, categoriesById) =>
    categoriesById.get(categoryId)?.nameAr ?? LABELED_FIELDS.categoryId.label,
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
    ? [createWebUrl(webBaseUrl, `/product/${encodeURIComponent(product.id)}`)]
    : listProductSpecs(product)
        .filter((spec) => spec.value)
        .map(({ label, value }) => `${label}: ${stripInvisibleControls(value)}`);
  return [product.nameAr, ...lines].join('\n');
}
