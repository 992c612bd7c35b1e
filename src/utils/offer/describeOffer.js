/** An offer's state, lines and totals as the screens and the offer document present them. */
import { findLine, isOfferExpired, listChangedAspects } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatLineAspects } from '../../i18n/lineText';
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

/** Returns `{ change, requestedText }` when `line` departs from `requestedLine`, else `{}`. */
export function describeChange(line, requestedLine) {
  const aspects = listChangedAspects(line, requestedLine);
  if (aspects.length === 0) return {};
  return {
    change: aspects[0],
    requestedText: strings.offer.requested(formatLineAspects(requestedLine, aspects)),
  };
}

/**
 * Returns the offer's lines. One that departs from the request has `change`, a key of
 * `strings.offer.changes`, and unless it is unavailable, `requestedText`.
 */
export function describeOfferLines(request, offer) {
  return offer.lines.map((line) => {
    if (line.kind === 'service') return line;
    if (line.kind === 'unavailable') return { ...line, change: 'unavailable' };
    return { ...line, ...describeChange(line, findLine(request.items, line.id)) };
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
