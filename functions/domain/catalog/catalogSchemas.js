/** Schemas of products, list prices and categories. Each accepts typed text and its own output. */
import * as z from 'zod';

import { roundToHundredths } from '../decimal.js';
import {
  createNumberSchema,
  createRequiredTextSchema,
  documentIdSchema,
  labelSchema,
  makeOptional,
  noteSchema,
} from '../fieldSchemas.js';
import { dimensionSchema } from '../lines/lineFields.js';
import { omitUndefined, pickFields } from '../objects.js';
import { stripInvisibleControls } from '../text.js';
import { MAX_LIST_PRICE, MAX_THICKNESS_MM } from './catalogLimits.js';
import { PRODUCT_FIELDS } from './productFields.js';

const LIST_SEPARATOR = /[\n,،;؛|]/;

export const splitListText = (text) =>
  stripInvisibleControls(text)
    .split(LIST_SEPARATOR)
    .filter((element) => element.trim());

/** Splits array elements too, so that a stored label never contains a separator. */
const splitLabels = (value) =>
  [value].flat().flatMap((text) => (typeof text === 'string' ? splitListText(text) : [text]));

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

/** Creates the schema of one value, for each kind of field. */
const VALUE_SCHEMA_FACTORIES = {
  boolean: () => z.boolean(),
  category: () => createRequiredTextSchema('choice-required').pipe(documentIdSchema),
  // A picker holds a numeric choice as text.
  choice: ({ values }) =>
    z.preprocess(
      (input) => values.find((value) => String(value) === input) ?? input,
      z.literal(values, 'choice-required'),
    ),
  country: () => z.string('choice-required').regex(/^[A-Z]{2}$/, 'choice-required'),
  dimension: () => dimensionSchema,
  image: () => documentIdSchema,
  label: () => labelSchema,
  note: () => noteSchema,
  number: ({ min, max, rangeCode }) =>
    createNumberSchema(z.number().min(min, rangeCode).max(max, rangeCode)),
  thickness: () => productThicknessSchema,
};

const sortNumbers = (numbers) => numbers.sort((first, second) => first - second);

function createListSchema(valueSchema, { kind, list, isRequired, values: choices }) {
  const schema = z
    .array(valueSchema, list.requiredCode)
    .min(isRequired ? 1 : 0, list.requiredCode)
    .max(list.maxCount ?? Infinity, list.countCode)
    .transform((values) => [...new Set(values)]);
  if (kind === 'label') return z.preprocess(splitLabels, schema);
  if (kind === 'choice')
    return schema.transform((values) => choices.filter((choice) => values.includes(choice)));
  return kind === 'thickness' ? schema.transform(sortNumbers) : schema;
}

function createFieldSchema(field) {
  const valueSchema = VALUE_SCHEMA_FACTORIES[field.kind](field);
  const schema = field.list ? createListSchema(valueSchema, field) : valueSchema;
  if (field.isRequired) return schema;
  return makeOptional(schema).transform((value) =>
    value?.length === 0 ? field.defaultValue : (value ?? field.defaultValue),
  );
}

export const productFieldSchemas = Object.fromEntries(
  PRODUCT_FIELDS.map((field) => [field.name, createFieldSchema(field)]),
);

const clearRemovedTexture = (product) => ({
  ...product,
  textureImageKey: product.imageKeys.find((imageKey) => imageKey === product.textureImageKey),
});

/** A product document without `revision` and `createdAt`. */
export const productSchema = z
  .object(productFieldSchemas)
  .transform(clearRemovedTexture)
  .transform(omitUndefined);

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
  return pickFields(pricesPerM2, thicknessesMm);
}
