/** A percentage change of list prices. The preview and the server share its arithmetic. */
import { Big } from 'big.js';
import * as z from 'zod';

import { roundToHundredths } from '../decimal.js';
import { createNumberSchema, documentIdSchema, makeOptional } from '../fieldSchemas.js';
import {
  MAX_LIST_PRICE,
  MAX_PRODUCT_COUNT,
  MAX_RAISE_PERCENT,
  MAX_REDUCTION_PERCENT,
  MAX_ROUNDING_STEP,
} from './catalogLimits.js';
import { baseRevisionSchema } from './catalogSchemas.js';

const createHundredthsSchema = (min, max, errorCode) =>
  z
    .number()
    .refine(
      (value) => value !== 0 && value >= min && value <= max && roundToHundredths(value) === value,
      errorCode,
    );

const percentSchema = createNumberSchema(
  createHundredthsSchema(-MAX_REDUCTION_PERCENT, MAX_RAISE_PERCENT, 'price-percent-range'),
);
const roundingStepSchema = createNumberSchema(
  createHundredthsSchema(0, MAX_ROUNDING_STEP, 'rounding-step-range'),
);

/** `catalogRevision` is the revision that a preview shows. A product edited since is skipped. */
export const adjustPricesSchema = z.object({
  productIds: z
    .array(documentIdSchema)
    .min(1)
    .max(MAX_PRODUCT_COUNT)
    .transform((productIds) => [...new Set(productIds)].sort()),
  percent: percentSchema,
  roundingStep: roundingStepSchema,
  adjustmentId: makeOptional(documentIdSchema),
  catalogRevision: makeOptional(baseRevisionSchema),
});

/** The form has a direction and an unsigned percentage, since a decimal keypad has no minus key. */
export const priceAdjustmentFormSchema = z
  .object({
    direction: z.enum(['raise', 'lower']),
    percent: createNumberSchema(z.number().positive('price-percent-range')),
    roundingStep: z.number(),
  })
  .transform(({ direction, percent, roundingStep }) => ({
    percent: direction === 'lower' ? -percent : percent,
    roundingStep,
  }))
  .pipe(adjustPricesSchema.pick({ percent: true, roundingStep: true }));

/** Rounds half up to the nearest multiple of `roundingStep`. */
function calculateAdjustedPrice(price, { percent, roundingStep }) {
  return Big(price)
    .times(Big(percent).plus(100))
    .div(Big(roundingStep).times(100))
    .round(0, Big.roundHalfUp)
    .times(roundingStep)
    .toNumber();
}

function getPlanStatus(changes) {
  if (changes.length === 0) return 'unpriced';
  if (changes.some(({ newPrice }) => newPrice <= 0 || newPrice > MAX_LIST_PRICE))
    return 'outOfRange';
  return changes.some(({ price, newPrice }) => newPrice !== price) ? 'changed' : 'unchanged';
}

/**
 * Returns `{ status, changes: [{ thicknessMm, price, newPrice }] }` for one product. Only a plan
 * with the status `changed` is stored, so a product's prices change together or not at all.
 */
export function planPriceAdjustment(pricesPerM2, adjustment) {
  const changes = Object.entries(pricesPerM2 ?? {}).map(([thicknessMm, price]) => ({
    thicknessMm: Number(thicknessMm),
    price,
    newPrice: calculateAdjustedPrice(price, adjustment),
  }));
  return { status: getPlanStatus(changes), changes };
}
