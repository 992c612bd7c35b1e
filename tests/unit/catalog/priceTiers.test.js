import * as fc from 'fast-check';

import { listReferencePrices } from '../../../src/utils/priceTiers/listReferencePrices.js';
import { planTierChanges } from '../../../src/utils/priceTiers/planTierChanges.js';
import {
  proposeTierLimits,
  tierLimitsFormSchema,
} from '../../../src/utils/priceTiers/tierLimits.js';

test('compares prices at 20 mm, estimating from other products or else by thickness', () => {
  const pricesById = new Map(
    Object.entries({
      both: { 20: 1000, 30: 1250 },
      thick: { 30: 1100 },
      thin: { 10: 600 },
      empty: {},
    }),
  );
  const products = [...pricesById.keys(), 'absent'].map((id) => ({ id }));
  expect(listReferencePrices(products, pricesById)).toEqual([
    { product: { id: 'thick' }, price: 880, isEstimated: true },
    { product: { id: 'both' }, price: 1000, isEstimated: false },
    { product: { id: 'thin' }, price: 1200, isEstimated: true },
  ]);
});

test('limits follow the gaps of an uneven price list, whatever one mistyped price is', () => {
  const prices = [
    [600, 20],
    [650, 10],
    [1100, 8],
    [3000, 4],
    [6000, 4],
    [900_000, 1],
  ].flatMap(([price, count]) => Array(count).fill(price));
  expect(proposeTierLimits(prices)).toEqual([650, 1100, 3000]);
});

test('any price list gets valid limits, under which a dearer stone never has a lower tier', () => {
  const sortNumbers = (numbers) => [...numbers].sort((first, second) => first - second);
  const pricesArbitrary = fc.array(fc.integer({ min: 1, max: 9000 }), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(pricesArbitrary.map(sortNumbers), (prices) => {
      const { limits } = tierLimitsFormSchema.parse({ limits: proposeTierLimits(prices) });
      const { changes } = planTierChanges(
        prices.map((price) => ({ product: {}, price })),
        { limits },
      );
      const tiers = changes.map(({ priceTier }) => priceTier);
      expect(tiers).toHaveLength(prices.length);
      expect(tiers).toEqual(sortNumbers(tiers));
    }),
    { seed: 4 },
  );
});

test('a limit below the previous one is an error at its field', () => {
  expect(
    tierLimitsFormSchema.safeParse({ limits: ['٨٠٠', '700', '3,000'] }).error.issues,
  ).toMatchObject([{ path: ['limits', 1], message: 'tier-limit-order' }]);
});
