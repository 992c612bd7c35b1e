import { DomainError } from '@marmar/domain';

/** Returns the outcome to store. A sale's `amount` is the current offer's total, else the caller's. */
export function resolveSaleOutcome(saleOutcome, request) {
  if (saleOutcome.result !== 'won') return saleOutcome;
  const amount = request.offer?.total ?? saleOutcome.amount;
  if (amount === undefined) {
    throw new DomainError(
      'sale-amount-required',
      `saleOutcome.amount is required, because request ${request.id} has no current offer`,
      { field: 'saleOutcome.amount' },
    );
  }
  return { ...saleOutcome, amount };
}
