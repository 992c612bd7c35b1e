import { IMPORT_BATCH_SIZE, planPriceAdjustment } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';

/** Returns the status of the product's plan, or `unknown` or `stale` when there is no plan. */
function adjustProduct({ transaction, writeDocument }, adjustment, productSnapshot, priceSnapshot) {
  if (!productSnapshot.exists) return 'unknown';
  if (productSnapshot.get('revision') > (adjustment.catalogRevision ?? Infinity)) return 'stale';
  const { status, changes } = planPriceAdjustment(priceSnapshot.get('pricesPerM2'), adjustment);
  if (status === 'changed') {
    const entries = changes.map(({ thicknessMm, newPrice }) => [thicknessMm, newPrice]);
    transaction.update(priceSnapshot.ref, { pricesPerM2: Object.fromEntries(entries) });
    // The new revision refuses a form or an import that is based on the previous prices.
    writeDocument(productSnapshot.ref, productSnapshot.data());
  }
  return status;
}

/**
 * Adjusts the next `pendingIds` of the adjustment document at `reference`, and resolves to that
 * document. The prices and the progress are one commit, so no product is adjusted twice.
 */
export function adjustPriceBatch(reference, { firestore }) {
  return runCatalogTransaction(firestore, async (context) => {
    const { transaction } = context;
    const adjustment = (await transaction.get(reference)).data();
    const productIds = adjustment.pendingIds.splice(0, IMPORT_BATCH_SIZE);
    if (productIds.length === 0) return adjustment;
    const [productSnapshots, priceSnapshots] = await awaitAll(
      ['products', 'prices'].map((collectionId) =>
        transaction.getAll(...productIds.map((id) => firestore.doc(`${collectionId}/${id}`))),
      ),
    );
    for (const [index, snapshot] of productSnapshots.entries()) {
      const status = adjustProduct(context, adjustment, snapshot, priceSnapshots[index]);
      if (status === 'changed') adjustment.changedCount += 1;
      adjustment.skippedIds[status]?.push(snapshot.id);
    }
    transaction.set(reference, adjustment);
    return adjustment;
  });
}
