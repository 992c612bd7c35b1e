/**
 * A draft is the offer form's values as typed: `{ mode: 'itemized' | 'plain', lines, total,
 * installation, discountAmount, discountPercent, vatPercent, validUntil, notes }`. It holds the
 * fields of both modes, and an unavailable line keeps its other fields, so that switching back
 * loses nothing. A line has a `note` only when it is not the customer's, which the request holds.
 */
import * as z from 'zod';

import { INSTALLATION_OPTIONS, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../constants.js';
import { addCalendarDays, getCairoDate } from '../dates.js';
import { documentIdSchema, makeOptional } from '../fieldSchemas.js';
import { mapLineFields } from '../lines/lineFields.js';
import { findLine } from '../lines/lineIds.js';
import { lineIdSchema, requireLineIds } from '../lines/lineSchemas.js';
import { omitUndefined } from '../objects.js';
import { DEFAULT_OFFER_VALIDITY_DAYS, MAX_OFFER_LINES } from './offerLimits.js';
import { choiceFields, serviceLinkFields } from './offerSchemas.js';

const createTypedTextSchema = (maxLength, errorCode) =>
  z
    .string()
    .max(maxLength, errorCode)
    .nullable()
    .transform((text) => text ?? undefined)
    .optional();

const typedTextSchema = createTypedTextSchema(MAX_LABEL_LENGTH, 'label-too-long');

const draftLineSchema = z
  .object({
    kind: z.enum(['item', 'unavailable', 'service']),
    id: lineIdSchema,
    ...mapLineFields(({ schema }) => z.union([typedTextSchema, schema]).optional()),
    productId: makeOptional(documentIdSchema),
    productName: typedTextSchema,
    ...choiceFields,
    ...serviceLinkFields,
    label: typedTextSchema,
    unitPrice: typedTextSchema,
  })
  .transform(omitUndefined);

export const offerDraftSchema = z
  .object({
    mode: z.enum(['itemized', 'plain']),
    lines: requireLineIds(z.array(draftLineSchema).max(MAX_OFFER_LINES, 'offer-line-limit')),
    total: typedTextSchema,
    installation: makeOptional(z.enum(INSTALLATION_OPTIONS)),
    discountAmount: typedTextSchema,
    discountPercent: typedTextSchema,
    vatPercent: typedTextSchema,
    validUntil: typedTextSchema,
    notes: createTypedTextSchema(MAX_NOTE_LENGTH, 'note-too-long'),
  })
  .transform(omitUndefined);

const convertToText = (value) => String(value ?? '');

/** Returns the draft of a requested or offered line. */
export function createDraftLine({ amount, ...line }, unitPrice = line.unitPrice) {
  return {
    kind: 'item',
    ...line,
    quantity: convertToText(line.quantity),
    unitPrice: convertToText(unitPrice),
  };
}

export function omitRequestedNote({ note, ...line }, requestedLine) {
  return note && note !== requestedLine?.note ? { ...line, note } : line;
}

/**
 * Returns a draft that is valid for the company's usual period from `now`. It repeats `offer` when
 * one is given, with its `validUntil` if that is later. Otherwise each of `requestedLines` is priced
 * by `getUnitPrice(line)`, which may return null.
 */
export function createOfferDraft({
  requestedLines = [],
  offer,
  getUnitPrice,
  companySettings,
  now,
}) {
  const isPlain = offer && !offer.lines;
  const validityDays = companySettings?.offerValidityDays ?? DEFAULT_OFFER_VALIDITY_DAYS;
  const usualValidUntil = addCalendarDays(getCairoDate(new Date(now)), validityDays);
  return {
    mode: isPlain ? 'plain' : 'itemized',
    lines: (offer?.lines ?? requestedLines).map((line) =>
      createDraftLine(
        omitRequestedNote(line, findLine(requestedLines, line.id)),
        getUnitPrice?.(line),
      ),
    ),
    total: isPlain ? convertToText(offer?.total) : '',
    ...(offer?.installation && { installation: offer.installation }),
    discountAmount: offer?.discountPercent ? '' : convertToText(offer?.discountAmount || null),
    discountPercent: convertToText(offer?.discountPercent),
    vatPercent: convertToText(offer?.vatPercent ?? companySettings?.vatPercent),
    validUntil: offer?.validUntil > usualValidUntil ? offer.validUntil : usualValidUntil,
    notes: offer?.notes ?? '',
  };
}
