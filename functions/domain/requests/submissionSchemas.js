/** Schemas of the Checkout form and of the request document that a client creates. */
import * as z from 'zod';

import { attachmentIdsSchema } from '../attachments/attachmentSchemas.js';
import {
  CONTACT_METHODS,
  INSTALLATION_OPTIONS,
  MAX_ADDRESS_LENGTH,
  MAX_CART_LINES,
} from '../constants.js';
import { isPastDate } from '../dates.js';
import {
  citySchema,
  createRequiredTextSchema,
  documentIdSchema,
  emailSchema,
  labelSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  phoneSchema,
} from '../fieldSchemas.js';
import { lineSchema, requireLineIds } from '../lines/lineSchemas.js';
import { omitUndefined, pickFields } from '../objects.js';
import { getPhoneKey } from '../phone.js';

const contactFields = {
  name: nameSchema,
  phone: phoneSchema,
  company: makeOptional(labelSchema),
  email: makeOptional(emailSchema),
};

const guestSchema = z.object({ ...contactFields, city: citySchema }).transform(omitUndefined);

const contactOverridesSchema = z.object(contactFields).partial().transform(omitUndefined);

/**
 * Returns the valid details of `typedContact` that differ from `profile`, or undefined without any.
 * They replace the profile's in one request, so signing in at Checkout drops nothing typed.
 */
export function selectContactOverrides(typedContact, profile) {
  const entries = Object.entries(contactFields)
    .map(([name, schema]) => [name, schema.safeParse(typedContact?.[name]).data])
    .filter(([name, value]) => value && value !== profile[name])
    .filter(
      ([name, value]) => name !== 'phone' || getPhoneKey(value) !== getPhoneKey(profile.phone),
    );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

const neededByDateSchema = z.iso.date('needed-by-invalid');

const siteAddressSchema = createRequiredTextSchema().refine(
  (address) => address.length <= MAX_ADDRESS_LENGTH,
  'address-too-long',
);

const projectFields = {
  contactMethod: z.enum(CONTACT_METHODS, 'required'),
  projectName: makeOptional(labelSchema),
  projectCity: makeOptional(citySchema),
  notes: makeOptional(noteSchema),
  neededByDate: makeOptional(neededByDateSchema),
  siteAddress: makeOptional(siteAddressSchema),
  installation: makeOptional(z.enum(INSTALLATION_OPTIONS, 'required')),
};

/** Returns what the sender of `request` entered, apart from contact details and lines. */
export const selectProjectFields = (request) => pickFields(request, Object.keys(projectFields));

/**
 * Only a form refuses a past date, since a stored submission may be resent after it.
 * `getServerNow()` returns the server's time, or null to skip the check.
 */
const createProjectFormFields = (getServerNow) => ({
  ...projectFields,
  neededByDate: makeOptional(
    neededByDateSchema.refine((date) => !isPastDate(date, getServerNow()), 'needed-by-past'),
  ),
});

/** The name of a list on a device, which becomes its request's `projectName`. */
export const listNameSchema = z.object({ name: labelSchema });

const guestEmailCheck = z.refine(
  ({ guest, contactMethod }) => contactMethod !== 'email' || Boolean(guest.email),
  {
    path: ['guest', 'email'],
    error: 'email-required-for-contact',
    when: ({ value }) => Boolean(value?.guest),
  },
);

export const requestLinesSchema = requireLineIds(
  z.array(lineSchema).max(MAX_CART_LINES, 'cart-full'),
);

/** A request may be files alone. */
export const requestContentCheck = z.refine(
  ({ items, attachmentIds }) => items?.length !== 0 || attachmentIds?.length > 0,
  { path: ['items'], error: 'cart-empty' },
);

export const createGuestCheckoutSchema = (getServerNow) =>
  z
    .object({ guest: guestSchema, ...createProjectFormFields(getServerNow) })
    .check(guestEmailCheck)
    .transform(omitUndefined);

export const createCustomerCheckoutSchema = (getServerNow) =>
  z
    .object({ ...createProjectFormFields(getServerNow), projectCity: citySchema })
    .transform(omitUndefined);

/** The client-owned fields of `requests/{id}`. Exactly one of `userId` and `guest` is set. */
export const submissionSchema = z
  .object({
    userId: documentIdSchema.nullable(),
    guest: guestSchema.nullable(),
    ...projectFields,
    contactOverrides: makeOptional(contactOverridesSchema),
    claimTokenHash: makeOptional(z.hash('sha256')),
    items: requestLinesSchema,
    attachmentIds: makeOptional(attachmentIdsSchema),
  })
  .refine(({ userId, guest }) => (userId === null) !== (guest === null), 'sender-invalid')
  .check(requestContentCheck)
  .check(guestEmailCheck)
  .transform(omitUndefined);
