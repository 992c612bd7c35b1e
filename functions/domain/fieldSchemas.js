/**
 * Field schemas shared by forms and the server. Each accepts typed text as well as its own output,
 * and each issue's `message` is a stable error code.
 */
import * as z from 'zod';

import {
  MAX_EMAIL_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_NAME_LENGTH,
} from './constants.js';
import { isAmbiguousDecimal, parseDecimal } from './decimal.js';
import { DOCUMENT_ID_PATTERN } from './documentId.js';
import { normalizePhone } from './phone.js';
import { normalizeCharacters, stripInvisibleControls } from './text.js';

const cleanText = (text) => stripInvisibleControls(text).trim();
const isBlank = (value) =>
  value === null ||
  value === undefined ||
  (typeof value === 'string' && normalizeCharacters(value).trim() === '');

/** Counts UTF-16 code units, as firestore.rules does. zod's max() counts an emoji once, not twice. */
const createLengthCheck = (maxLength, errorCode) =>
  z.refine((text) => text.length <= maxLength, errorCode);

/** Treats blank text and null, which callables substitute for undefined, as an absent value. */
export function makeOptional(schema) {
  return z
    .preprocess((value) => (isBlank(value) ? undefined : value), schema.optional())
    .optional();
}

/** Non-empty single-line text, trimmed, with runs of whitespace collapsed. */
export function createRequiredTextSchema(requiredCode = 'required') {
  return z
    .string(requiredCode)
    .overwrite((text) => cleanText(text).replace(/\s+/g, ' '))
    .check(({ value, issues }) => {
      // Skips this field's later refinements. `abort: true` would skip cross-field checks too.
      if (isBlank(value)) issues.push({ code: 'custom', message: requiredCode, input: value });
    });
}

/** A number, or text that `parseDecimal` reads, checked against `numberSchema`. */
export function createNumberSchema(numberSchema, requiredCode = 'required') {
  return z.preprocess((value, context) => {
    if (typeof value === 'number' && Number.isFinite(value)) return value;
    const parsedValue = parseDecimal(value);
    if (parsedValue !== null) return parsedValue;
    let message = 'number-invalid';
    if (isBlank(value)) message = requiredCode;
    else if (typeof value === 'string' && isAmbiguousDecimal(value)) message = 'number-ambiguous';
    context.issues.push({ code: 'custom', message, input: value });
    return z.NEVER;
  }, numberSchema);
}

export const documentIdSchema = z.string('id-invalid').regex(DOCUMENT_ID_PATTERN, 'id-invalid');

export const nameSchema = createRequiredTextSchema('name-required')
  .refine((name) => name.length >= MIN_NAME_LENGTH, 'name-length')
  .check(createLengthCheck(MAX_NAME_LENGTH, 'name-length'));

export const labelSchema = createRequiredTextSchema().check(
  createLengthCheck(MAX_LABEL_LENGTH, 'label-too-long'),
);

export const citySchema = createRequiredTextSchema('city-required').check(
  createLengthCheck(MAX_LABEL_LENGTH, 'label-too-long'),
);

export const noteSchema = z
  .string('required')
  .overwrite(cleanText)
  .check(createLengthCheck(MAX_NOTE_LENGTH, 'note-too-long'));

export const phoneSchema = createRequiredTextSchema('phone-required')
  .refine((text) => normalizePhone(text) !== null, 'phone-invalid')
  .transform(normalizePhone);

export const emailSchema = createRequiredTextSchema('email-required')
  .overwrite((text) => normalizeCharacters(text).trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, 'email-invalid')
  .pipe(z.email('email-invalid'));
