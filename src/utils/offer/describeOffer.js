/** An offer's state, lines and totals as the screens and the offer document present them. */
import { isOfferExpired } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatLineSize, formatQuantity, joinDetails } from '../../i18n/format';
import { formatNumber, isolateLtr } from '../../i18n/numbers';

/** Returns valid, expired, withdrawn, superseded or cancelled. */
export function getOfferState(request, offer, nowMs) {
  if (!request.offer) return 'withdrawn';
  if (request.offer.version !== offer.version) return 'superseded';
  if (request.status === 'cancelled') return 'cancelled';
  return isOfferExpired(offer, nowMs) ? 'expired' : 'valid';
}

/** The customer's decision on the current offer, or null. */
export function getCurrentDecision({ offer, offerResponse }) {
  return offer && offerResponse?.offerVersion === offer.version ? offerResponse.decision : null;
}

/** Returns `{ change, requestedText }` when `line` departs from the requested `item`, else `{}`. */
export function describeChange(line, item) {
  const differences = [
    line.productId !== item.productId && ['substitute', item.productName],
    formatQuantity(line) !== formatQuantity(item) && ['quantity', formatQuantity(item)],
    // Filling in a dimension that the customer left open changes nothing that was requested.
    ['lengthCm', 'widthCm', 'thicknessMm'].some((key) => item[key] && item[key] !== line[key]) && [
      'size',
      formatLineSize(item),
    ],
  ].filter(Boolean);
  if (differences.length === 0) return {};
  return {
    change: differences[0][0],
    requestedText: strings.offer.requested(joinDetails(differences.map(([, text]) => text))),
  };
}

/**
 * Returns the offer's lines with the customer's notes. A line that departs from the request has
 * `change`, a key of `strings.offer.changes`, and unless it is unavailable, `requestedText`.
 */
export function describeOfferLines({ items }, offer) {
  return offer.lines.map((line) => {
    if (line.kind === 'service') return line;
    const item = items[line.itemIndex];
    if (line.kind === 'unavailable') return { ...item, ...line, change: 'unavailable' };
    return { ...line, note: item.note, ...describeChange(line, item) };
  });
}

/** The `{ label, amount }` rows that add up to the total; none without a discount or VAT. */
export function describeOfferTotals({ subtotal, discountAmount, vatPercent, vatAmount }) {
  const adjustmentRows = [
    discountAmount > 0 && { label: strings.offer.discount, amount: -discountAmount },
    vatPercent > 0 && {
      label: strings.offer.vat(isolateLtr(`${formatNumber(vatPercent)}%`)),
      amount: vatAmount,
    },
  ].filter(Boolean);
  if (adjustmentRows.length === 0) return [];
  return [{ label: strings.offer.subtotal, amount: subtotal }, ...adjustmentRows];
}
