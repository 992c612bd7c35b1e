/** Amounts and measures of an offer draft while it is being typed. */
import {
  calculateLineAmount,
  calculateOfferTotals,
  offerLineSchema,
  offerSchema,
  parseDecimal,
} from '@marmar/domain';

const parseLine = (draftLine) => offerLineSchema.safeParse(draftLine).data;

/** Returns `draftLine` with a numeric quantity, which is 0 while the typed one is not a number. */
export const parseLineQuantity = (draftLine) => ({
  ...draftLine,
  quantity: Math.max(0, parseDecimal(draftLine.quantity) ?? 0),
});

/** Returns the stone lines that are offered, for measuring. */
export const previewOfferedStones = (draftLines) =>
  draftLines.filter(({ kind }) => kind === 'item').map(parseLineQuantity);

/** Returns null for an unavailable line, and for one that is not yet valid. */
export function previewLineAmount(draftLine) {
  const line = parseLine(draftLine);
  return line && line.kind !== 'unavailable' ? calculateLineAmount(line) : null;
}

/** Returns the totals of the valid parts of `draft`. `isComplete` is false when it has other parts. */
export function previewDraftTotals(draft) {
  const { success: isComplete, data: offer } = offerSchema.safeParse(draft);
  if (draft.mode === 'plain')
    return { total: Math.max(0, parseDecimal(draft.total) ?? 0), isComplete };
  const adjustments = {
    discountAmount: parseDecimal(draft.discountAmount) ?? 0,
    vatPercent: parseDecimal(draft.vatPercent) ?? 0,
  };
  const totals = calculateOfferTotals({
    ...adjustments,
    lines: offer?.lines ?? draft.lines.map(parseLine).filter(Boolean),
  });
  return { ...adjustments, ...totals, total: Math.max(0, totals.total), isComplete };
}
