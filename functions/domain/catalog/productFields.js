/** A product's editable fields. It imports no zod, because the web start path uses it. */
import { COLOR_FAMILIES, FINISHES, PRICE_TIERS, STONE_TYPES, STONE_USES } from '../constants.js';
import {
  MAX_ALIAS_COUNT,
  MAX_DENSITY_KG_M3,
  MAX_PRODUCT_IMAGE_COUNT,
  MAX_THICKNESS_COUNT,
  MIN_DENSITY_KG_M3,
} from './catalogLimits.js';

/**
 * In the spreadsheet's column order. `kind` is that of one value, and `list` makes the field an
 * array of them. A new product starts with `defaultValue`. A blank field that is not required is
 * stored as its `defaultValue`, or removed if it has none.
 */
export const PRODUCT_FIELDS = [
  { name: 'nameAr', kind: 'label', isRequired: true },
  { name: 'categoryId', kind: 'category', isRequired: true },
  { name: 'type', kind: 'choice', values: STONE_TYPES, isRequired: true },
  { name: 'colorFamily', kind: 'choice', values: COLOR_FAMILIES, isRequired: true },
  { name: 'finish', kind: 'choice', values: FINISHES, isRequired: true },
  { name: 'origin', kind: 'country', isRequired: true },
  {
    name: 'thicknessesMm',
    kind: 'thickness',
    unit: 'mm',
    list: {
      maxCount: MAX_THICKNESS_COUNT,
      countCode: 'thickness-count',
      requiredCode: 'thickness-missing',
    },
    isRequired: true,
  },
  { name: 'inStock', kind: 'boolean', defaultValue: true, isRequired: true },
  { name: 'active', kind: 'boolean', defaultValue: true, isRequired: true },
  { name: 'slabLengthCm', kind: 'dimension', unit: 'cm' },
  { name: 'slabWidthCm', kind: 'dimension', unit: 'cm' },
  {
    name: 'densityKgM3',
    kind: 'number',
    unit: 'kg/m³',
    min: MIN_DENSITY_KG_M3,
    max: MAX_DENSITY_KG_M3,
    rangeCode: 'density-range',
  },
  { name: 'suitableUses', kind: 'choice', values: STONE_USES, list: {} },
  { name: 'priceTier', kind: 'choice', values: PRICE_TIERS },
  {
    name: 'aliases',
    kind: 'label',
    list: { maxCount: MAX_ALIAS_COUNT, countCode: 'alias-count' },
    defaultValue: [],
  },
  { name: 'description', kind: 'note', defaultValue: '' },
  {
    name: 'imageKeys',
    kind: 'image',
    list: { maxCount: MAX_PRODUCT_IMAGE_COUNT, countCode: 'image-count' },
    defaultValue: [],
  },
  // The one of `imageKeys` that is a flat view of the surface. Room previews are made from it.
  { name: 'textureImageKey', kind: 'image' },
];

export const PRODUCT_DEFAULTS = Object.fromEntries(
  PRODUCT_FIELDS.map(({ name, defaultValue }) => [name, defaultValue]).filter(
    ([, value]) => value !== undefined,
  ),
);

/** A spreadsheet holds no images, so an import never changes a product's own. */
export const isSheetField = ({ kind }) => kind !== 'image';

const TYPES_BY_KIND = {
  boolean: 'boolean',
  dimension: 'number',
  number: 'number',
  thickness: 'number',
};

function hasFieldType({ kind, values, list, isRequired }, value) {
  if (value === undefined || value === null) return !isRequired;
  const type = values ? typeof values[0] : (TYPES_BY_KIND[kind] ?? 'string');
  if (!list) return typeof value === type;
  return Array.isArray(value) && value.every((element) => typeof element === type);
}

/** Checks types and not ranges, so that a product with a later version's values passes. */
export function hasProductShape(product) {
  return (
    typeof product.id === 'string' &&
    Array.isArray(product.imageKeys) &&
    PRODUCT_FIELDS.every((field) => hasFieldType(field, product[field.name]))
  );
}
