/** An offer's state, lines and totals as the screens and the offer document present them. */
import {
  findLine,
  getCurrentResponse,
  getDisplayStatus,
  isOfferExpired,
  listChangedAspects,
  listRequestedLines,
  measureLine,
} from '@marmar/domain';

import { strings } from '../../i18n';
import { formatMeasure, joinDetails } from '../../i18n/format';
import { formatLineAspects } from '../../i18n/lineText';
import { formatPercent } from '../../i18n/numbers';

/** The customer's decision on the current offer, or null. */
export const getCurrentDecision = (request) => getCurrentResponse(request)?.decision ?? null;

/**
 * Returns valid, accepted, or the reason that `offer` is void: withdrawn, superseded, cancelled,
 * replaced, closed or expired. `nowMs` is the server's time, or null while that is unknown.
 */
export function getOfferState(request, offer, nowMs) {
  if (!request.offer) return 'withdrawn';
  if (request.offer.version !== offer.version) return 'superseded';
  if (request.status === 'cancelled') return getDisplayStatus(request);
  // The outcome that staff recorded overrides the response: a guest accepts outside the app.
  if (request.isSold ?? getCurrentDecision(request) === 'accepted') return 'accepted';
  if (request.status === 'closed') return 'closed';
  return isOfferExpired(offer, nowMs) ? 'expired' : 'valid';
}

export const isVoidState = (state) => state !== 'valid' && state !== 'accepted';

/** True for the latest response to the current offer, unless the request ended without a sale. */
export const isResponseInEffect = (request, response) =>
  response === getCurrentResponse(request) &&
  !isVoidState(getOfferState(request, request.offer, null));

/** Gives a slab line its `areaText`, and the stone's slab size unless it has a size of its own. */
function describeSlabs(line, { stones }) {
  if (line.unit !== 'slab') return line;
  const stone = stones?.[line.productId];
  const { areaM2 } = measureLine(line, stone);
  if (!areaM2) return line;
  return {
    ...line,
    lengthCm: line.lengthCm ?? stone.slabLengthCm,
    widthCm: line.widthCm ?? stone.slabWidthCm,
    areaText: strings.offer.area(formatMeasure(areaM2, strings.units.m2)),
  };
}

/** Returns `{ change, requestedText }` when `line` departs from `requestedLine`, else `{}`. */
export function describeChange(line, requestedLine) {
  const aspects = requestedLine ? listChangedAspects(line, requestedLine) : [];
  if (aspects.length === 0) return {};
  return {
    change: aspects[0],
    requestedText: strings.offer.requested(
      joinDetails([formatLineAspects(requestedLine, aspects), requestedLine.areaText]),
    ),
  };
}

/**
 * Returns the offer's lines, or the requested ones if it is only a total. One that departs from the
 * request has `change`, a key of `strings.offer.changes`, and unless it is unavailable or added,
 * `requestedText`.
 */
export function describeOfferLines(request, offer) {
  if (!offer.lines) return request.items.map((line) => describeSlabs(line, offer));
  const requestedLines = listRequestedLines(request);
  return offer.lines.map((storedLine) => {
    if (storedLine.kind === 'service') return storedLine;
    const requestedLine = findLine(requestedLines, storedLine.id);
    const line = { note: requestedLine?.note, ...storedLine };
    if (line.kind === 'unavailable') return { ...line, change: 'unavailable' };
    const offeredLine = describeSlabs(line, offer);
    if (requestedLine)
      return {
        ...offeredLine,
        ...describeChange(offeredLine, describeSlabs(requestedLine, offer)),
      };
    // A request of files alone has no lines to depart from.
    return requestedLines.length > 0 ? { ...offeredLine, change: 'added' } : offeredLine;
  });
}

/** The `{ label, amount }` rows that add up to the total; none without a discount or VAT. */
export function describeOfferTotals({
  subtotal,
  discountAmount,
  discountPercent,
  vatPercent,
  vatAmount,
}) {
  const discountLabel = discountPercent
    ? `${strings.offer.discount} ${formatPercent(discountPercent)}`
    : strings.offer.discount;
  const adjustmentRows = [
    discountAmount > 0 && { label: discountLabel, amount: -discountAmount },
    vatPercent > 0 && {
      label: strings.offer.vat(formatPercent(vatPercent)),
      amount: vatAmount,
    },
  ].filter(Boolean);
  if (adjustmentRows.length === 0) return [];
  return [{ label: strings.offer.subtotal, amount: subtotal }, ...adjustmentRows];
}
