/** Amounts of an offer draft while it is being typed. */
import {
  calculateLineAmount,
  calculateOfferTotals,
  offerLineSchema,
  offerSchema,
  parseDecimal,
} from '@marmar/domain';

const parseLine = (draftLine) => offerLineSchema.safeParse(draftLine).data;

/** Returns null for an unavailable line, and for one that is not yet valid. */
export function previewLineAmount(draftLine) {
  const line = parseLine(draftLine);
  return line && line.kind !== 'unavailable' ? calculateLineAmount(line) : null;
}

/** Returns the totals of the valid parts of `draft`. `isComplete` is false when it has other parts. */
export function previewDraftTotals(draft) {
  const isComplete = offerSchema.safeParse(draft).success;
  if (draft.mode === 'plain')
    return { total: Math.max(0, parseDecimal(draft.total) ?? 0), isComplete };
  const adjustments = {
    discountAmount: parseDecimal(draft.discountAmount) ?? 0,
    vatPercent: parseDecimal(draft.vatPercent) ?? 0,
  };
  const totals = calculateOfferTotals({
    ...adjustments,
    lines: draft.lines.map(parseLine).filter(Boolean),
  });
  return { ...adjustments, ...totals, total: Math.max(0, totals.total), isComplete };
}
