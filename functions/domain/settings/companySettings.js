/** `settings/company`, which anyone reads. */
import * as z from 'zod';

import { MAX_OFFER_VALIDITY_DAYS } from '../catalog/catalogLimits.js';
import { baseRevisionSchema } from '../catalog/catalogSchemas.js';
import {
  createNumberSchema,
  createRequiredTextSchema,
  documentIdSchema,
  emailSchema,
  labelSchema,
  makeOptional,
  noteSchema,
  phoneSchema,
} from '../fieldSchemas.js';
import { omitUndefined } from '../objects.js';
import { vatPercentSchema } from '../offers/offerSchemas.js';
import { normalizeCompanyPhone } from '../phone.js';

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
