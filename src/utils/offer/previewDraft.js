/** Amounts and measures of an offer draft while it is being typed. */
import {
  calculateLineAmount,
  calculateOfferBreakdown,
  listCountedLines,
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

/** Returns the stone lines in the total, for measuring. */
export const previewOfferedStones = (draftLines) =>
  listCountedLines(draftLines)
    .filter(({ kind }) => kind === 'item')
    .map(parseLineQuantity);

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
  const totals = calculateOfferBreakdown(
    offer ?? {
      lines: draft.lines.map(parseLine).filter(Boolean),
      discountAmount: parseDecimal(draft.discountAmount) ?? 0,
      discountPercent: parseDecimal(draft.discountPercent),
      vatPercent: parseDecimal(draft.vatPercent) ?? 0,
    },
  );
  return { ...totals, total: Math.max(0, totals.total), isComplete };
}
