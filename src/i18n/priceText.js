/** Display text for a bulk change of list prices. */
import { formatDateTime, formatProductCount, joinDetails } from './format';
import { strings } from './index';
import { formatPercent } from './numbers';

export function formatPriceChange({ percent }) {
  const direction = strings.priceAdjustment.directions[percent > 0 ? 'raise' : 'lower'];
  return `${direction} ${formatPercent(Math.abs(percent))}`;
}

export function formatAppliedAdjustment({ percent, changedCount, createdAt }) {
  return joinDetails([
    formatPriceChange({ percent }),
    formatProductCount(changedCount),
    createdAt && formatDateTime(createdAt),
  ]);
}
