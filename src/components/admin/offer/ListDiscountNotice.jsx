/** Tells staff the result of `measureListDiscount`, and past the threshold adds `thresholdText`. */
import { strings } from '../../../i18n';
import { formatLineCount, formatMoney } from '../../../i18n/format';
import { formatPercent } from '../../../i18n/numbers';
import { Notice } from '../../ui';

/** `hasSelection` is true beside the total of a chosen selection, which the figures do not describe. */
export function ListDiscountNotice({ listDiscount, thresholdText, hasSelection }) {
  const { amount, percent, maxPercent, isOverThreshold, unpricedLineCount } = listDiscount;
  const { atListPrices, belowList, choiceBelowList, unpricedLines } = strings.offerReview;
  const sentences = [
    hasSelection && strings.offerReview.beforeSelection,
    maxPercent === 0 && atListPrices,
    percent > 0 && belowList(formatMoney(amount), formatPercent(percent)),
    maxPercent > percent && choiceBelowList(formatPercent(maxPercent)),
    isOverThreshold && thresholdText,
    unpricedLineCount > 0 && unpricedLines(formatLineCount(unpricedLineCount)),
  ];
  return (
    <Notice
      tone={isOverThreshold ? 'warning' : 'info'}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
