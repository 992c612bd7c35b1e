import { planPriceAdjustment } from '@marmar/domain';

/**
 * Groups `productIds` by the status of their plan. `reversed` repeats the changed products in which
 * rounding moves a price against the sign of `adjustment.percent`.
 */
export function summarizePriceAdjustment(productIds, pricesById, adjustment) {
  const summary = { changed: [], unchanged: [], outOfRange: [], unpriced: [], reversed: [] };
  const isReversed = ({ price, newPrice }) => (newPrice - price) * adjustment.percent < 0;
  for (const productId of productIds) {
    const { status, changes } = planPriceAdjustment(pricesById.get(productId), adjustment);
    summary[status].push(productId);
    if (status === 'changed' && changes.some(isReversed)) summary.reversed.push(productId);
  }
  return summary;
}
