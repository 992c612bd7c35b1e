/** Schemas of the product form, the company settings and a role assignment. */
import * as z from 'zod';

import { MAX_OFFER_VALIDITY_DAYS } from './catalogLimits.js';
import {
  baseRevisionSchema,
  listPriceSchema,
  productFieldSchemas,
  productThicknessSchema,
} from './catalogSchemas.js';
import { ROLES } from './constants.js';
import {
  createNumberSchema,
  createRequiredTextSchema,
  documentIdSchema,
  emailSchema,
  labelSchema,
  makeOptional,
  nameSchema,
  noteSchema,
  phoneSchema,
} from './fieldSchemas.js';
import { omitUndefined } from './objects.js';
import { vatPercentSchema } from './offerSchemas.js';
import { normalizeCompanyPhone } from './phone.js';

const thicknessRowsSchema = z
  .array(z.object({ thicknessMm: productThicknessSchema, price: makeOptional(listPriceSchema) }))
  .superRefine((rows, context) =>
    rows.forEach(({ thicknessMm }, index) => {
      if (rows.findIndex((row) => row.thicknessMm === thicknessMm) === index) return;
      context.addIssue({
        code: 'custom',
        message: 'thickness-repeated',
        path: [index, 'thicknessMm'],
      });
    }),
  );

/** The form pairs each thickness with its price; the output has the shape that `saveProduct` takes. */
export const productFormSchema = z
  .object({ ...productFieldSchemas, thicknessRows: thicknessRowsSchema })
  .omit({ thicknessesMm: true })
  .transform(({ thicknessRows, ...fields }) => ({
    product: { ...fields, thicknessesMm: thicknessRows.map((row) => row.thicknessMm) },
    pricesPerM2: omitUndefined(
      Object.fromEntries(thicknessRows.map((row) => [row.thicknessMm, row.price])),
    ),
  }));

const companyPhoneSchema = createRequiredTextSchema()
  .refine((text) => normalizeCompanyPhone(text) !== null, 'company-phone-invalid')
  .transform(normalizeCompanyPhone);

export const companyFieldSchemas = {
  name: labelSchema,
  logoImageKey: makeOptional(documentIdSchema),
  phone: makeOptional(companyPhoneSchema),
  whatsappPhone: makeOptional(phoneSchema),
  email: makeOptional(emailSchema),
  address: makeOptional(noteSchema),
  taxNumber: makeOptional(labelSchema),
  vatPercent: vatPercentSchema,
  offerValidityDays: createNumberSchema(
    z
      .number()
      .refine(
        (dayCount) =>
          Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_OFFER_VALIDITY_DAYS,
        'validity-days-range',
      ),
  ),
  offerTerms: makeOptional(noteSchema),
};

export const companySettingsSchema = z.object(companyFieldSchemas).transform(omitUndefined);

export const saveCompanySettingsSchema = z.object({
  expectedRevision: baseRevisionSchema,
  settings: companySettingsSchema,
});

export const setUserRoleSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  name: makeOptional(nameSchema),
});

export const staffInvitationSchema = setUserRoleSchema.extend({ name: nameSchema });
