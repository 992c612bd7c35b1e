/** Offer amounts in EGP: exact decimal arithmetic, rounded half up to the piastre. */
import { Big } from 'big.js';

import { getUnitAreaM2 } from './lines/measures.js';

const roundToPiastre = (amount) => amount.round(2, Big.roundHalfUp);

export function calculateLineAmount({ quantity, unitPrice }) {
  return roundToPiastre(Big(quantity).times(unitPrice)).toNumber();
}

/** Each line is rounded, the discount comes off before VAT, and unavailable lines count as 0. */
export function calculateOfferTotals({ lines, discountAmount = 0, vatPercent = 0 }) {
  const subtotal = lines
    .filter((line) => line.kind !== 'unavailable')
    .reduce((sum, line) => sum.plus(calculateLineAmount(line)), Big(0));
  const taxableAmount = subtotal.minus(discountAmount);
  const vatAmount = roundToPiastre(taxableAmount.times(vatPercent).div(100));
  return {
    subtotal: subtotal.toNumber(),
    vatAmount: vatAmount.toNumber(),
    total: taxableAmount.plus(vatAmount).toNumber(),
  };
}

/** Returns the list price of one unit of `line`, or null without a priced thickness or an area. */
export function getListUnitPrice(line, product, pricesPerM2) {
  // A sample is not sold by area, even when it has a size.
  if (line.purpose === 'sample') return null;
  const pricePerM2 = pricesPerM2?.[line.thicknessMm];
  const unitAreaM2 = getUnitAreaM2(line, product);
  if (!pricePerM2 || !unitAreaM2) return null;
  return calculateLineAmount({ quantity: unitAreaM2, unitPrice: pricePerM2 });
}
