/**
 * A draft is the offer form's values as typed: `{ mode: 'itemized' | 'plain', lines, total,
 * discountAmount, vatPercent, validUntil, notes }`. It holds the fields of both modes, and an
 * unavailable line keeps its other fields, so that switching back loses nothing.
 */
import * as z from 'zod';

import { MAX_CART_LINES, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, UNITS } from './constants.js';
import { addCalendarDays, getCairoDate } from './dates.js';
import { documentIdSchema, makeOptional } from './fieldSchemas.js';
import { omitUndefined } from './objects.js';
import { DEFAULT_OFFER_VALIDITY_DAYS, MAX_SERVICE_LINES } from './offerLimits.js';

const createTypedTextSchema = (maxLength, errorCode) =>
  z
    .string()
    .max(maxLength, errorCode)
    .nullable()
    .transform((text) => text ?? undefined)
    .optional();

const typedTextSchema = createTypedTextSchema(MAX_LABEL_LENGTH, 'label-too-long');
const sizeSchema = makeOptional(z.union([z.int().min(0), z.string().max(MAX_LABEL_LENGTH)]));

const draftLineSchema = z
  .object({
    kind: z.enum(['item', 'unavailable', 'service']),
    itemIndex: makeOptional(z.int().min(0)),
    productId: makeOptional(documentIdSchema),
    productName: typedTextSchema,
    unit: makeOptional(z.enum(UNITS)),
    lengthCm: sizeSchema,
    widthCm: sizeSchema,
    thicknessMm: sizeSchema,
    label: typedTextSchema,
    quantity: typedTextSchema,
    unitPrice: typedTextSchema,
  })
  .transform(omitUndefined);

export const offerDraftSchema = z
  .object({
    mode: z.enum(['itemized', 'plain']),
    lines: z.array(draftLineSchema).max(MAX_CART_LINES + MAX_SERVICE_LINES, 'service-line-limit'),
    total: typedTextSchema,
    discountAmount: typedTextSchema,
    vatPercent: typedTextSchema,
    validUntil: typedTextSchema,
    notes: createTypedTextSchema(MAX_NOTE_LENGTH, 'note-too-long'),
  })
  .transform(omitUndefined);

const convertToText = (value) => String(value ?? '');

/** Returns the draft line that offers request item `itemIndex` as it was requested. */
export function createDraftLine({ note, ...item }, itemIndex, unitPrice) {
  return {
    ...item,
    kind: 'item',
    itemIndex,
    quantity: convertToText(item.quantity),
    unitPrice: convertToText(unitPrice),
  };
}

function convertToDraftLine({ amount, ...line }, items) {
  if (line.kind === 'unavailable') {
    return { ...createDraftLine(items[line.itemIndex], line.itemIndex), ...line };
  }
  return {
    ...line,
    quantity: convertToText(line.quantity),
    unitPrice: convertToText(line.unitPrice),
  };
}

/**
 * Returns a draft that is valid for the company's usual period from `now`. It repeats `offer` when
 * one is given; otherwise each item is priced by `getUnitPrice(item)`, which may return null.
 */
export function createOfferDraft({ items, offer, getUnitPrice, companySettings, now }) {
  const isPlain = Boolean(offer && !offer.lines);
  const validityDays = companySettings?.offerValidityDays ?? DEFAULT_OFFER_VALIDITY_DAYS;
  return {
    mode: isPlain ? 'plain' : 'itemized',
    lines:
      offer?.lines?.map((line) => convertToDraftLine(line, items)) ??
      items.map((item, itemIndex) => createDraftLine(item, itemIndex, getUnitPrice?.(item))),
    total: isPlain ? convertToText(offer.total) : '',
    discountAmount: convertToText(offer?.discountAmount || null),
    vatPercent: convertToText(offer?.vatPercent ?? companySettings?.vatPercent),
    validUntil: addCalendarDays(getCairoDate(new Date(now)), validityDays),
    notes: offer?.notes ?? '',
  };
}
