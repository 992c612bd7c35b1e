/** What one request adds to the sales figures. The report's counters and the export both use it. */
import { getEffectiveSelection } from '../offers/offerSelection.js';

/** The `assigneeKey` of a request without an assignee. */
export const UNASSIGNED_KEY = 'unassigned';

const convertToPiastres = (amount = 0) => Math.round(amount * 100);

/**
 * `record` is a request merged with its staff document. Spam and a replaced request count as 0.
 * `selection` is the priced selection of the latest offer, or null when that is not counted.
 */
export function getRequestFigures(record) {
  const { assigneeId, isSpam, isSuperseded, replacedByRequestId } = record;
  const isCounted = !isSpam && !replacedByRequestId;
  const { result, reason, amount } = (isCounted && record.saleOutcome) || {};
  const isWon = result === 'won';
  // Version 1.1.0 left a copied request open, marked it `isSuperseded`, and counted the copy's offer.
  const selection = isCounted && (isWon || !isSuperseded) ? getEffectiveSelection(record) : null;
  return {
    assigneeKey: assigneeId ?? UNASSIGNED_KEY,
    selection,
    result,
    lossReason: result === 'lost' ? reason : undefined,
    sales: {
      requestCount: Number(isCounted),
      offeredCount: selection ? 1 : 0,
      offeredPiastres: convertToPiastres(selection?.total),
      wonCount: Number(isWon),
      wonPiastres: isWon ? convertToPiastres(amount) : 0,
      lostCount: Number(result === 'lost'),
    },
  };
}
