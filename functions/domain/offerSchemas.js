/** Schemas of an offer as staff send it. They accept a draft (see offerDraft.js) and their own output. */
import * as z from 'zod';

import { roundToHundredths } from './decimal.js';
import { createNumberSchema, labelSchema, makeOptional, noteSchema } from './fieldSchemas.js';
import { quantitySchema } from './lines/lineFields.js';
import { extendLineSchema, lineIdSchema, requireLineIds } from './lines/lineSchemas.js';
import { omitUndefined } from './objects.js';
import { MAX_OFFER_TOTAL, MAX_SERVICE_LINES, MAX_UNIT_PRICE } from './offerLimits.js';
import { calculateOfferTotals } from './offerTotals.js';
import { isOfferExpired } from './requestStatus.js';

function createAmountSchema({ minValue = 0, maxValue, rangeCode, requiredCode }) {
  return createNumberSchema(
    z
      .number()
      .min(minValue, rangeCode)
      .max(maxValue, rangeCode)
      .refine((amount) => roundToHundredths(amount) === amount, 'amount-precision'),
    requiredCode,
  );
}

const applyDefault = (schema, defaultValue) =>
  makeOptional(schema)
    .transform((value) => value ?? defaultValue)
    .default(defaultValue);

const unitPriceSchema = createAmountSchema({
  maxValue: MAX_UNIT_PRICE,
  rangeCode: 'unit-price-range',
  requiredCode: 'unit-price-required',
});

export const vatPercentSchema = createAmountSchema({
  maxValue: 100,
  rangeCode: 'vat-percent-range',
});

export const offerLineSchema = z.discriminatedUnion('kind', [
  extendLineSchema({ kind: z.literal('item'), unitPrice: unitPriceSchema }),
  z.object({ kind: z.literal('unavailable'), id: lineIdSchema }),
  z.object({
    kind: z.literal('service'),
    id: lineIdSchema,
    label: labelSchema,
    quantity: applyDefault(quantitySchema, 1),
    unitPrice: unitPriceSchema,
  }),
]);

export const createTotalSchema = (errorCodes) =>
  createAmountSchema({ minValue: 0.01, maxValue: MAX_OFFER_TOTAL, ...errorCodes });

const plainFields = {
  mode: z.literal('plain'),
  total: createTotalSchema({
    rangeCode: 'offer-total-range',
    requiredCode: 'offer-total-required',
  }),
};

const itemizedFields = {
  mode: z.literal('itemized'),
  lines: requireLineIds(
    z
      .array(offerLineSchema)
      .refine(
        (lines) => lines.filter((line) => line.kind === 'service').length <= MAX_SERVICE_LINES,
        'service-line-limit',
      ),
  ),
  discountAmount: applyDefault(
    createAmountSchema({ maxValue: MAX_OFFER_TOTAL, rangeCode: 'discount-range' }),
    0,
  ),
  vatPercent: applyDefault(vatPercentSchema, 0),
};

function checkTotals({ value, issues }) {
  if (issues.length > 0) return;
  const { subtotal, total } = calculateOfferTotals(value);
  const addIssue = (field, message) =>
    issues.push({ code: 'custom', path: [field], message, input: value });
  if (subtotal > 0 && value.discountAmount >= subtotal)
    addIssue('discountAmount', 'discount-range');
  else if (total <= 0 || total > MAX_OFFER_TOTAL) addIssue('total', 'offer-total-range');
}

/** Without a `mode`, an offer that has `lines` is itemized and any other is plain. */
function createOfferSchema(validUntilSchema) {
  const commonFields = { validUntil: validUntilSchema, notes: makeOptional(noteSchema) };
  return z
    .preprocess(
      (offer) => ({ ...offer, mode: offer?.mode ?? (offer?.lines ? 'itemized' : 'plain') }),
      z.discriminatedUnion('mode', [
        z.object({ ...plainFields, ...commonFields }),
        z.object({ ...itemizedFields, ...commonFields }).check(checkTotals),
      ]),
    )
    .transform(omitUndefined);
}

const validUntilSchema = z.iso.date('valid-until-invalid');

/** The server compares `validUntil` with its own clock after parsing. */
export const offerSchema = createOfferSchema(validUntilSchema);

/** `getServerNow()` returns the `now` of `isOfferExpired`. */
export const createOfferFormSchema = (getServerNow) =>
  createOfferSchema(
    validUntilSchema.refine(
      (validUntil) => !isOfferExpired({ validUntil }, getServerNow()),
      'valid-until-past',
    ),
  );
