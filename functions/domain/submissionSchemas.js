/** Schemas of the Checkout form and of the request document that a client creates. */
import * as z from 'zod';

import { CONTACT_METHODS, MAX_CART_LINES } from './constants.js';
import {
  citySchema,
  documentIdSchema,
  emailSchema,
  labelSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  phoneSchema,
} from './fieldSchemas.js';
import { requestItemSchema } from './lines/lineSchemas.js';
import { omitUndefined } from './objects.js';

const guestSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    city: citySchema,
    company: makeOptional(labelSchema),
    email: makeOptional(emailSchema),
  })
  .transform(omitUndefined);

const projectFields = {
  contactMethod: z.enum(CONTACT_METHODS, 'required'),
  projectName: makeOptional(labelSchema),
  projectCity: makeOptional(citySchema),
  notes: makeOptional(noteSchema),
};

const guestEmailCheck = z.refine(
  ({ guest, contactMethod }) => contactMethod !== 'email' || Boolean(guest.email),
  {
    path: ['guest', 'email'],
    error: 'email-required-for-contact',
    when: ({ value }) => Boolean(value?.guest),
  },
);

export const requestItemsSchema = z
  .array(requestItemSchema)
  .min(1, 'cart-empty')
  .max(MAX_CART_LINES, 'cart-full');

export const guestCheckoutSchema = z
  .object({ guest: guestSchema, ...projectFields })
  .check(guestEmailCheck)
  .transform(omitUndefined);

export const customerCheckoutSchema = z
  .object({ ...projectFields, projectCity: citySchema })
  .transform(omitUndefined);

/** The client-owned fields of `requests/{id}`. Exactly one of `userId` and `guest` is set. */
export const submissionSchema = z
  .object({
    userId: documentIdSchema.nullable(),
    guest: guestSchema.nullable(),
    ...projectFields,
    items: requestItemsSchema,
  })
  .refine(({ userId, guest }) => (userId === null) !== (guest === null), 'sender-invalid')
  .check(guestEmailCheck)
  .transform(omitUndefined);
