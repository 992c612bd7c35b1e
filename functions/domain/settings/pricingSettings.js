/** `settings/pricing`, which only staff read: the service price list and the discount threshold. */
import * as z from 'zod';

import { makeOptional } from '../fieldSchemas.js';
import { omitUndefined } from '../objects.js';
import { createPercentSchema, unitPriceSchema } from '../offers/offerSchemas.js';
import { SERVICE_IDS } from '../offers/services.js';

export const pricingSettingsSchema = z.object({
  servicePrices: z
    .object(Object.fromEntries(SERVICE_IDS.map((id) => [id, makeOptional(unitPriceSchema)])))
    .transform(omitUndefined),
  discountThresholdPercent: createPercentSchema('discount-threshold-range'),
});

export const savePricingSettingsSchema = z.object({
  settings: pricingSettingsSchema,
  expectedRevision: makeOptional(z.int().min(0)),
});
