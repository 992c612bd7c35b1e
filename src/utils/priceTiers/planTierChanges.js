import { PRICE_TIERS } from '@marmar/domain/constants';

/**
 * `changes` are the `entries` to save, each with its `priceTier`. `conflictCount` products have
 * another tier already, and change only if `isReplacing`. `tierCounts` follows the limits alone.
 */
export function planTierChanges(entries, { limits, isReplacing }) {
  const proposals = entries.map((entry) => ({
    ...entry,
    priceTier: PRICE_TIERS[limits.filter((limit) => entry.price > limit).length],
  }));
  const differences = proposals.filter(({ product, priceTier }) => product.priceTier !== priceTier);
  const additions = differences.filter(({ product }) => !product.priceTier);
  return {
    changes: isReplacing ? differences : additions,
    conflictCount: differences.length - additions.length,
    tierCounts: PRICE_TIERS.map((priceTier) => ({
      priceTier,
      productCount: proposals.filter((proposal) => proposal.priceTier === priceTier).length,
    })),
  };
}
