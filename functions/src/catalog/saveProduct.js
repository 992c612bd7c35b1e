/** Creates, edits, archives or restores a product together with its list prices. */
import { isDeepStrictEqual } from 'node:util';

import { DomainError, saveProductSchema, selectOfferedPrices, STAFF_ROLES } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { assertRevision, defineCallable } from '../callable.js';
import { matchesStoredFields } from './matchesStoredFields.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';

function assertCategoryAvailable(categorySnapshot, product) {
  if (!categorySnapshot.exists || (product.active && !categorySnapshot.get('active'))) {
    throw new DomainError(
      'category-unavailable',
      `categoryId ${product.categoryId} is unknown or archived`,
    );
  }
}

/** An absent `pricesPerM2` keeps the stored prices of the thicknesses that remain. */
export const saveProduct = defineCallable({
  roles: STAFF_ROLES,
  schema: saveProductSchema,
  execute: ({ data }, { firestore, getNow }) =>
    runCatalogTransaction(firestore, async ({ transaction, writeDocument }) => {
      const { productId, expectedRevision, product } = data;
      const [productSnapshot, priceSnapshot, categorySnapshot] = await transaction.getAll(
        firestore.doc(`products/${productId}`),
        firestore.doc(`prices/${productId}`),
        firestore.doc(`categories/${product.categoryId}`),
      );
      const storedRevision = productSnapshot.get('revision') ?? 0;
      const storedPrices = priceSnapshot.get('pricesPerM2') ?? {};
      const pricesPerM2 = selectOfferedPrices(
        data.pricesPerM2 ?? storedPrices,
        product.thicknessesMm,
      );
      if (
        matchesStoredFields(productSnapshot, product) &&
        isDeepStrictEqual(pricesPerM2, storedPrices)
      ) {
        return { revision: storedRevision };
      }
      assertRevision(expectedRevision, storedRevision);
      assertCategoryAvailable(categorySnapshot, product);

      const createdAt = productSnapshot.get('createdAt') ?? Timestamp.fromDate(getNow());
      transaction.set(priceSnapshot.ref, { pricesPerM2 });
      return { revision: writeDocument(productSnapshot.ref, { ...product, createdAt }) };
    }),
});
