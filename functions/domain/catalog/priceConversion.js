/** Converts a supplier's price to a list price, which is in EGP and before VAT. */
import { Big } from 'big.js';
import * as z from 'zod';

import { createNumberSchema, makeOptional } from '../fieldSchemas.js';
import { vatPercentSchema } from '../offers/offerSchemas.js';
import { roundToPiastre } from '../offers/offerTotals.js';
import { MAX_EXCHANGE_RATE } from './catalogLimits.js';

const exchangeRateSchema = createNumberSchema(
  z.number().min(1, 'exchange-rate-range').max(MAX_EXCHANGE_RATE, 'exchange-rate-range'),
);

/** The VAT that a supplier's prices include, and the EGP in one unit of their currency. */
export const priceConversionsSchema = z.object({
  vatPercent: makeOptional(vatPercentSchema),
  USD: makeOptional(exchangeRateSchema),
  EUR: makeOptional(exchangeRateSchema),
});

export function convertToListPrice(price, { exchangeRate, vatPercent }) {
  const netPrice = Big(price).times(exchangeRate).times(100).div(Big(vatPercent).plus(100));
  return roundToPiastre(netPrice).toNumber();
}
