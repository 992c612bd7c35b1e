/** A tier's limit is its highest price. The last tier has none. */
import { listPriceSchema } from '@marmar/domain';
import * as z from 'zod';

// The share of prices at each end that is clamped, so that a mistyped price gets no tier of its own.
const OUTLIER_FRACTION = 0.05;

export const tierLimitsFormSchema = z.object({
  limits: z.array(listPriceSchema).superRefine((limits, context) => {
    const index = limits.findIndex((limit, limitIndex) => limit < limits[limitIndex - 1]);
    if (index >= 0)
      context.addIssue({ code: 'custom', path: [index], message: 'tier-limit-order' });
  }),
});

/** Returns the length of the lower group that maximizes the variance between two groups (Otsu). */
function findSplitIndex(sortedValues) {
  const { length } = sortedValues;
  const total = sortedValues.reduce((sum, value) => sum + value, 0);
  let best = { index: length, variance: 0 };
  let lowerSum = 0;
  for (let index = 1; index < length; index += 1) {
    lowerSum += sortedValues[index - 1];
    const meanGap = (total - lowerSum) / (length - index) - lowerSum / index;
    const variance = index * (length - index) * meanGap ** 2;
    if (sortedValues[index] > sortedValues[index - 1] && variance > best.variance)
      best = { index, variance };
  }
  return best.index;
}

/**
 * Returns three limits at the natural breaks of `sortedPrices`, compared by ratio. Quartiles would
 * put local and imported stones in one tier whenever one kind outnumbers the other.
 */
export function proposeTierLimits(sortedPrices) {
  const outlierCount = Math.floor(sortedPrices.length * OUTLIER_FRACTION);
  const [minPrice, maxPrice] = [sortedPrices[outlierCount], sortedPrices.at(-1 - outlierCount)];
  const values = sortedPrices.map((price) =>
    Math.log(Math.min(maxPrice, Math.max(minPrice, price))),
  );
  const middleIndex = findSplitIndex(values);
  return [
    findSplitIndex(values.slice(0, middleIndex)),
    middleIndex,
    middleIndex + findSplitIndex(values.slice(middleIndex)),
  ].map((index) => sortedPrices[index - 1]);
}
