/** Display text for a bulk change of list prices. */
import { formatCount, formatDateTime, joinDetails } from './format';
import { strings } from './index';
import { formatNumber, isolateLtr } from './numbers';

export function formatPriceChange({ percent }) {
  const direction = strings.priceAdjustment.directions[percent > 0 ? 'raise' : 'lower'];
  return `${direction} ${isolateLtr(`${formatNumber(Math.abs(percent))}%`)}`;
}

export function formatAppliedAdjustment({ percent, changedCount, createdAt }) {
  return joinDetails([
    formatPriceChange({ percent }),
    formatCount(changedCount, strings.counts.product),
    createdAt && formatDateTime(createdAt),
  ]);
}
