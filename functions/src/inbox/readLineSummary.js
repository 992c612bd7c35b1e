import { estimateListValue, summarizeStones } from '@marmar/domain';

import { readPricing } from '../requests/readPricing.js';

/** The entry's `stones` and `estimate`. They are stored once, since requested lines never change. */
export async function readLineSummary(transaction, request, dependencies) {
  const pricing = await readPricing(transaction, request.items, dependencies);
  return {
    stones: summarizeStones(request.items, pricing.productsById),
    estimate: estimateListValue(request, pricing),
  };
}
