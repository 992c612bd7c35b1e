/** Display text for an inbox entry and a customer's history. */
import { getCairoDate } from '@marmar/domain';

import { formatDate, formatMeasure, formatMoney, formatRequestCount, joinDetails } from './format';
import { strings } from './index';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Names yesterday, today and tomorrow, and omits the current year from any other date. */
export function formatDay(isoDate, nowMs) {
  const today = getCairoDate(new Date(nowMs));
  const dayCount = (Date.parse(isoDate) - Date.parse(today)) / DAY_MS;
  return (
    strings.followUp.days[dayCount] ?? formatDate(isoDate).replace(today.slice(0, 4), '').trim()
  );
}

function formatStoneArea({ areaM2, unmeasuredLineCount, isSampleOnly }) {
  if (isSampleOnly) return strings.inboxRow.samples;
  if (areaM2 === 0) return '';
  const areaText = formatMeasure(areaM2, strings.units.m2);
  return unmeasuredLineCount > 0 ? strings.inboxRow.moreThan(areaText) : areaText;
}

export function formatStones(stones) {
  const { productName, hasOtherStones } = stones;
  const nameText = hasOtherStones ? strings.inboxRow.withOthers(productName) : productName;
  return joinDetails([nameText, formatStoneArea(stones)]);
}

export function formatEstimate({ amount, unpricedLineCount }) {
  const amountText = formatMoney(Math.round(amount));
  return unpricedLineCount > 0
    ? strings.inboxRow.moreThan(amountText)
    : strings.common.approximately(amountText);
}

export function formatHistorySummary({ requests, hasMore }) {
  const amounts = requests
    .filter(({ saleOutcome }) => saleOutcome?.result === 'won')
    .map(({ saleOutcome }) => saleOutcome.amount);
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  const countText = formatRequestCount(requests.length);
  return joinDetails([
    hasMore ? strings.customerHistory.latest(countText) : countText,
    amounts.length > 0
      ? strings.customerHistory.won(formatMoney(total))
      : strings.customerHistory.noSales,
  ]);
}

export const formatSaleOutcome = ({ result, reason, amount }) =>
  joinDetails([
    strings.staffRequest.outcomes[result],
    strings.lossReasons[reason],
    amount && formatMoney(amount),
  ]);
