/** The lines that a request gives at list prices. See `findListPrice` for `pricing`. */
import { omitUndefined } from '../objects.js';
import { createDraftLine, createOfferDraft } from './offerDraft.js';
import { createServiceLine, listRequiredServices } from './offerServices.js';
import { calculateOfferTotals, findListPrice, listCountedLines } from './offerTotals.js';

/** Returns `line`, then one line for each alternative stone, with the id `getId(index)`. */
export function expandAlternatives(
  { alternativeProductIds = [], alternativeProductNames, ...line },
  getId,
) {
  const alternatives = alternativeProductIds.map((productId, index) =>
    omitUndefined({
      ...line,
      id: getId(index),
      baseLineId: line.id,
      productId,
      productName: alternativeProductNames?.[index],
      note: undefined,
    }),
  );
  return [line, ...alternatives];
}

/** The lines of `request` and their alternatives, under the ids that they have in an offer. */
export const listRequestedLines = ({ items }) =>
  items.flatMap((line, lineIndex) =>
    expandAlternatives(line, (index) => `alternative-${lineIndex}-${index}`),
  );

export const applyListPrice = (draftLine, pricing) =>
  createDraftLine(draftLine, findListPrice(draftLine, pricing));

/** One unpriced trip to `siteAddress`, or none without an address or for samples alone. */
export function listDeliveryLines(stoneLines, siteAddress) {
  const isDelivered = siteAddress && stoneLines.some(({ purpose }) => purpose !== 'sample');
  return isDelivered ? [createServiceLine({ serviceId: 'supply_delivery', quantity: 1 }, {})] : [];
}

function prefillLines(request, pricing) {
  const { installation, siteAddress } = request;
  const lines = listRequestedLines(request).map(({ note, ...line }) => createDraftLine(line));
  return [
    ...lines,
    ...listRequiredServices({ lines, installation }, pricing.productsById),
    ...listDeliveryLines(lines, siteAddress),
  ].map((line) => applyListPrice(line, pricing));
}

export const prefillOfferDraft = ({ request, pricing, companySettings, now }) =>
  omitUndefined({
    ...createOfferDraft({ requestedLines: [], companySettings, now }),
    lines: prefillLines(request, pricing),
    installation: request.installation,
  });

/** The subtotal of the prefilled draft, and how many of its lines lack a price or a quantity. */
export function estimateListValue(request, pricing) {
  const lines = listCountedLines(prefillLines(request, pricing));
  const pricedLines = lines.filter(({ quantity, unitPrice }) => quantity && unitPrice);
  return {
    amount: calculateOfferTotals({ lines: pricedLines }).subtotal,
    unpricedLineCount: lines.length - pricedLines.length,
  };
}
