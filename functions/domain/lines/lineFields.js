/**
 * The definition of a line, which has one shape in a list, a request, a draft and an offer. Its
 * schemas, form values, merging, change detection and description all derive from LINE_FIELDS.
 */
import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import { FINISHES, MAX_DIMENSION_CM, MAX_QUANTITY, UNITS } from '../constants.js';
import { roundToHundredths } from '../decimal.js';
import {
  createNumberSchema,
  documentIdSchema,
  labelSchema,
  makeOptional,
  noteSchema,
} from '../fieldSchemas.js';
import { EDGE_PROFILES, MAX_ALTERNATIVES, PURPOSES } from './lineConstants.js';
import { createCentimetersSchema, worktopSchema } from './worktopSchema.js';

const quantitySchema = createNumberSchema(
  z
    .number()
    .gt(0, 'quantity-range')
    .max(MAX_QUANTITY, 'quantity-range')
    .refine((quantity) => roundToHundredths(quantity) === quantity, 'quantity-precision'),
  'quantity-required',
);

export const dimensionSchema = createCentimetersSchema(1, MAX_DIMENSION_CM, 'dimension-range');

const thicknessSchema = createNumberSchema(
  z.number().positive('thickness-unavailable').int('thickness-unavailable'),
);

/** One entry for each alternative stone. An empty array is an absent value. */
const createAlternativesSchema = (entrySchema) =>
  makeOptional(
    z
      .array(entrySchema, 'alternatives-invalid')
      .max(MAX_ALTERNATIVES, 'alternatives-invalid')
      .transform((entries) => (entries.length > 0 ? entries : undefined)),
  );

const addQuantities = (quantity, addedQuantity) => roundToHundredths(quantity + addedQuantity);

function joinNotes(note, addedNote) {
  if (!note || !addedNote) return note || addedNote;
  const isRepeated = `\n${note}\n`.includes(`\n${addedNote}\n`);
  return isRepeated ? note : `${note}\n${addedNote}`;
}

/**
 * A line has these fields, an `id`, and the `productName` that its product had when it was written.
 * - `aspect` is the part of the line's description that shows the field, and names its change.
 * - `merge` combines two lines' values. Lines merge when they are equal in every field without one.
 */
export const LINE_FIELDS = {
  productId: { schema: documentIdSchema, aspect: 'substitute' },
  unit: { schema: z.enum(UNITS, 'unit-invalid'), aspect: 'quantity' },
  quantity: { schema: quantitySchema, aspect: 'quantity', merge: addQuantities },
  lengthCm: { schema: makeOptional(dimensionSchema), aspect: 'size' },
  widthCm: { schema: makeOptional(dimensionSchema), aspect: 'size' },
  thicknessMm: { schema: makeOptional(thicknessSchema), aspect: 'size' },
  note: { schema: makeOptional(noteSchema), merge: joinNotes },
  purpose: { schema: makeOptional(z.enum(PURPOSES, 'purpose-invalid')), aspect: 'substitute' },
  finish: { schema: makeOptional(z.enum(FINISHES, 'finish-invalid')), aspect: 'finishing' },
  edgeProfile: {
    schema: makeOptional(z.enum(EDGE_PROFILES, 'edge-profile-invalid')),
    aspect: 'finishing',
  },
  worktop: { schema: makeOptional(worktopSchema), aspect: 'size' },
  alternativeProductIds: { schema: createAlternativesSchema(documentIdSchema) },
  // Like `productName`, these are the names at the time of writing. The server replaces them.
  alternativeProductNames: {
    schema: createAlternativesSchema(labelSchema),
    merge: (names, addedNames) => names ?? addedNames,
  },
};

const FIELD_ENTRIES = Object.entries(LINE_FIELDS);

/** Returns `{ [fieldName]: getValue(field, fieldName) }`. */
export function mapLineFields(getValue) {
  return Object.fromEntries(FIELD_ENTRIES.map(([name, field]) => [name, getValue(field, name)]));
}

export function canMergeLines(line, otherLine) {
  // A worktop's quantity is the area of its one drawing.
  if (line.worktop) return false;
  return FIELD_ENTRIES.every(([name, { merge }]) => merge || isEqual(line[name], otherLine[name]));
}

/** Lists the aspects in which `line` departs from `baseLine`. Filling in an absent field is none. */
export function listChangedAspects(line, baseLine) {
  const changedEntries = FIELD_ENTRIES.filter(
    ([name, { aspect }]) =>
      aspect && baseLine[name] !== undefined && !isEqual(line[name], baseLine[name]),
  );
  return [...new Set(changedEntries.map(([, { aspect }]) => aspect))];
}

/** Returns the values that a form of `line` starts from. An input holds text. */
export function createLineFormValues(line) {
  return mapLineFields((field, name) =>
    typeof line[name] === 'number' ? String(line[name]) : (line[name] ?? ''),
  );
}
