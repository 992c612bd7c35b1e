/** Stored offers, for tests that do not send them through `changeRequestStatus`. */
import { calculateLineAmount, calculateOfferTotals } from '@marmar/domain';

export function buildOfferLine(requestedLine, fields) {
  return { ...requestedLine, kind: 'item', unitPrice: 650, ...fields };
}

/** The visible text of an offer document, or of a part of one. */
export const extractText = (html) =>
  html
    .replace(/<head>.*<\/head>|[\u2066\u2069]/gs, '')
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();

/** The offer is itemized when `fields` has `lines`. */
export function buildOffer(fields) {
  const offer = {
    version: 1,
    total: 45000,
    currency: 'EGP',
    validUntil: '2099-01-21',
    sentAt: Date.parse('2027-01-07T22:30Z'),
    ...fields,
  };
  if (!offer.lines) return offer;
  const lines = offer.lines.map((line) =>
    line.kind === 'unavailable' ? line : { ...line, amount: calculateLineAmount(line) },
  );
  return { discountAmount: 0, vatPercent: 0, ...offer, ...calculateOfferTotals(offer), lines };
}
