/** Offer amounts in EGP: exact decimal arithmetic, rounded half up to the piastre. */
import { Big } from 'big.js';

import { DomainError } from '../errors.js';
import { findLine } from '../lines/lineIds.js';
import { getUnitAreaM2 } from '../lines/measures.js';

export const roundToPiastre = (amount) => amount.round(2, Big.roundHalfUp);
const calculatePercentage = (amount, percent) => roundToPiastre(amount.times(percent).div(100));

export function calculateLineAmount({ quantity, unitPrice }) {
  return roundToPiastre(Big(quantity).times(unitPrice)).toNumber();
}

/** Returns the lines that a selection pays for. Throws `selection-invalid` for an impossible one. */
export function listCountedLines(lines, selectedLineIds = []) {
  const selectedIds = new Set(selectedLineIds);
  const availableLines = lines.filter((line) => line.kind !== 'unavailable');
  const replacedIds = new Set();
  for (const lineId of selectedIds) {
    const line = findLine(availableLines, lineId);
    if (!line) {
      throw new DomainError(
        'selection-invalid',
        `selectedLineIds has ${lineId}, which is not an available line`,
      );
    }
    if (replacedIds.has(line.baseLineId)) {
      throw new DomainError(
        'selection-invalid',
        `selectedLineIds has two alternatives of line ${line.baseLineId}`,
      );
    }
    if (line.baseLineId) replacedIds.add(line.baseLineId);
  }
  return availableLines.filter(
    ({ id, baseLineId, isOptional }) =>
      !replacedIds.has(id) && (selectedIds.has(id) || !(baseLineId || isOptional)),
  );
}

/**
 * Each line is rounded, and the discount comes off before VAT. `discountPercent` overrides
 * `discountAmount`, which in a stored offer is its result for the empty selection.
 */
export function calculateOfferBreakdown({
  lines,
  discountAmount = 0,
  discountPercent,
  vatPercent = 0,
  selectedLineIds,
}) {
  const countedLines = listCountedLines(lines, selectedLineIds);
  const subtotal = countedLines.reduce((sum, line) => sum.plus(calculateLineAmount(line)), Big(0));
  const discount = discountPercent
    ? calculatePercentage(subtotal, discountPercent)
    : Big(discountAmount);
  const taxableAmount = subtotal.minus(discount);
  const vatAmount = calculatePercentage(taxableAmount, vatPercent);
  return {
    countedLines,
    subtotal: subtotal.toNumber(),
    discountPercent,
    discountAmount: discount.toNumber(),
    vatPercent,
    vatAmount: vatAmount.toNumber(),
    total: taxableAmount.plus(vatAmount).toNumber(),
  };
}

/** Takes `{ lines, discountAmount, discountPercent, vatPercent, selectedLineIds }`. */
export function calculateOfferTotals(offer) {
  const { subtotal, vatAmount, total } = calculateOfferBreakdown(offer);
  return { subtotal, vatAmount, total };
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

/**
 * Returns the list price of a stone, a sample or a service, or null. A `pricing` holds the Maps
 * `productsById` and `pricesById` (of `pricesPerM2`), and `servicePrices` by service id.
 */
export function findListPrice(line, { productsById, pricesById, servicePrices }) {
  if (line.kind === 'service') return servicePrices[line.serviceId] ?? null;
  if (line.purpose === 'sample') return servicePrices.supply_sample ?? null;
  return getListUnitPrice(line, productsById.get(line.productId), pricesById.get(line.productId));
}
