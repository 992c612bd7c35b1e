/** Schemas of products, list prices and categories. Each accepts typed text and its own output. */
import * as z from 'zod';

import {
  MAX_ALIAS_COUNT,
  MAX_DENSITY_KG_M3,
  MAX_LIST_PRICE,
  MAX_PRODUCT_IMAGE_COUNT,
  MAX_THICKNESS_COUNT,
  MAX_THICKNESS_MM,
  MIN_DENSITY_KG_M3,
} from './catalogLimits.js';
import { COLOR_FAMILIES, FINISHES, STONE_TYPES } from './constants.js';
import { roundToHundredths } from './decimal.js';
import {
  createNumberSchema,
  createRequiredTextSchema,
  documentIdSchema,
  labelSchema,
  makeOptional,
  noteSchema,
} from './fieldSchemas.js';
import { dimensionSchema } from './lines/lineSchemas.js';
import { omitUndefined } from './objects.js';
import { stripInvisibleControls } from './text.js';

const ALIAS_SEPARATOR = /[\n,،;؛|]/;

const removeDuplicates = (values) => [...new Set(values)];

/** Splits array elements too, so that a stored alias never contains a separator. */
const splitAliases = (value) =>
  [value ?? []].flat().flatMap((text) =>
    typeof text === 'string'
      ? stripInvisibleControls(text)
          .split(ALIAS_SEPARATOR)
          .filter((alias) => alias.trim())
      : [text],
  );

export const productThicknessSchema = createNumberSchema(
  z
    .number()
    .refine(
      (value) => Number.isInteger(value) && value >= 1 && value <= MAX_THICKNESS_MM,
      'thickness-range',
    ),
  'thickness-missing',
);

export const listPriceSchema = createNumberSchema(
  z
    .number()
    .refine(
      (price) => price > 0 && price <= MAX_LIST_PRICE && roundToHundredths(price) === price,
      'list-price-range',
    ),
);

/** EGP per m² before VAT, keyed by thickness in mm. */
const pricesSchema = z.record(z.string().regex(/^[1-9]\d{0,2}$/), listPriceSchema);

/** The schema of each editable product field. */
export const productFieldSchemas = {
  nameAr: labelSchema,
  aliases: z
    .preprocess(splitAliases, z.array(labelSchema).max(MAX_ALIAS_COUNT, 'alias-count'))
    .transform(removeDuplicates)
    .default([]),
  categoryId: createRequiredTextSchema('choice-required').pipe(documentIdSchema),
  type: z.enum(STONE_TYPES, 'choice-required'),
  colorFamily: z.enum(COLOR_FAMILIES, 'choice-required'),
  finish: z.enum(FINISHES, 'choice-required'),
  origin: z.string('choice-required').regex(/^[A-Z]{2}$/, 'choice-required'),
  thicknessesMm: z
    .array(productThicknessSchema, 'thickness-missing')
    .min(1, 'thickness-missing')
    .max(MAX_THICKNESS_COUNT, 'thickness-count')
    .transform((values) => removeDuplicates(values).sort((first, second) => first - second)),
  slabLengthCm: makeOptional(dimensionSchema),
  slabWidthCm: makeOptional(dimensionSchema),
  densityKgM3: makeOptional(
    createNumberSchema(
      z.number().min(MIN_DENSITY_KG_M3, 'density-range').max(MAX_DENSITY_KG_M3, 'density-range'),
    ),
  ),
  description: noteSchema.default(''),
  imageKeys: z
    .array(documentIdSchema)
    .max(MAX_PRODUCT_IMAGE_COUNT, 'image-count')
    .transform(removeDuplicates)
    .default([]),
  inStock: z.boolean(),
  active: z.boolean(),
};

/** A product document without `revision` and `createdAt`. */
export const productSchema = z.object(productFieldSchemas).transform(omitUndefined);

export const categorySchema = z.object({
  nameAr: labelSchema,
  imageKey: makeOptional(documentIdSchema).transform((imageKey) => imageKey ?? ''),
  active: z.boolean(),
});

/** The revision that an edit is based on; 0 for a document that does not exist yet. */
export const baseRevisionSchema = z.int().min(0);

/** The caller chooses a new product's id, so a repeated create addresses the same document. */
export const saveProductSchema = z.object({
  productId: documentIdSchema,
  expectedRevision: baseRevisionSchema,
  product: productSchema,
  pricesPerM2: makeOptional(pricesSchema),
});

/** `sortIndex` moves the category to that zero-based position among the active categories. */
export const saveCategorySchema = z.object({
  categoryId: documentIdSchema,
  expectedRevision: baseRevisionSchema,
  category: categorySchema,
  sortIndex: makeOptional(z.int().min(0)),
});

/** Returns the prices of the thicknesses that the product offers. */
export function selectOfferedPrices(pricesPerM2, thicknessesMm) {
  return omitUndefined(
    Object.fromEntries(thicknessesMm.map((thicknessMm) => [thicknessMm, pricesPerM2[thicknessMm]])),
  );
}
