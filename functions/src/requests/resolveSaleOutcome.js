import {
  DomainError,
  getEffectiveSelection,
  priceSelection,
  resolveSelection,
} from '@marmar/domain';

/**
 * Returns the `saleOutcome` to store, and the `selectedLineIds` that were sold. The amount is the
 * total of the customer's acceptance, else of the caller's selection, else without a current offer
 * the caller's amount.
 */
export function resolveSaleOutcome({ selectedLineIds, ...saleOutcome }, request) {
  if (saleOutcome.result !== 'won') return { saleOutcome };
  const { offer } = request;
  if (offer) {
    const acceptedSelection = getEffectiveSelection(request);
    const selection = acceptedSelection.isChosen
      ? acceptedSelection
      : priceSelection(offer, resolveSelection(offer, selectedLineIds));
    return {
      saleOutcome: { ...saleOutcome, amount: selection.total },
      selectedLineIds: selection.selectedLineIds,
    };
  }
  if (saleOutcome.amount === undefined) {
    throw new DomainError(
      'sale-amount-required',
      `saleOutcome.amount is required, because request ${request.id} has no current offer`,
      { field: 'saleOutcome.amount' },
    );
  }
  return { saleOutcome };
}
