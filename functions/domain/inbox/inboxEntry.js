/** What the inbox shows of a request. `inboxEntries` stores it, with null for an absent value. */
import { getCairoDate, getCairoDateParts } from '../dates.js';
import { measureLine, sumLineMeasures } from '../lines/measures.js';
import { getEffectiveSelection } from '../offers/offerSelection.js';
import { getCurrentResponse, getRequestContact } from '../requests/requestStatus.js';

/** Returns YYYY-MM-DDTHH in Cairo, the start of an entry's `dueKey`. It sorts after the bare date. */
export const getDueHour = (date) => `${getCairoDate(date)}T${getCairoDateParts(date).hour}`;

function summarizeOffer(request) {
  const response = getCurrentResponse(request);
  return {
    total: getEffectiveSelection(request).total,
    validUntil: request.offer.validUntil,
    decision: response?.decision ?? null,
  };
}

export function summarizeRequest(request) {
  const { id, number, sequenceNumber, status, createdAt } = request;
  return {
    requestId: id,
    number,
    sequenceNumber,
    status,
    createdAt,
    replacedByRequestId: request.replacedByRequestId ?? null,
    assigneeId: request.assigneeId ?? null,
    customerName: getRequestContact(request)?.name ?? null,
    projectName: request.projectName ?? null,
    neededByDate: request.neededByDate ?? null,
    attachmentCount: request.attachmentIds?.length ?? 0,
    offer: request.offer ? summarizeOffer(request) : null,
    isSold: request.isSold ?? null,
  };
}

/** The stone with the largest area, and the area of all `lines`. Null for a request of files alone. */
export function summarizeStones(lines, productsById) {
  if (lines.length === 0) return null;
  const areasByProductId = new Map();
  for (const line of lines) {
    const { areaM2 } = measureLine(line, productsById.get(line.productId));
    areasByProductId.set(
      line.productId,
      (areasByProductId.get(line.productId) ?? 0) + (areaM2 ?? 0),
    );
  }
  const isSample = (line) => line.purpose === 'sample';
  const [mainLine] = [...lines].sort(
    (first, second) =>
      isSample(first) - isSample(second) ||
      areasByProductId.get(second.productId) - areasByProductId.get(first.productId),
  );
  const { total, omittedLineCount } = sumLineMeasures(lines, productsById).areaM2;
  return {
    productId: mainLine.productId,
    productName: mainLine.productName,
    hasOtherStones: areasByProductId.size > 1,
    isSampleOnly: isSample(mainLine),
    areaM2: total,
    unmeasuredLineCount: omittedLineCount,
  };
}
