/** One product edit inside a catalog transaction, shared by `saveProduct` and `importProducts`. */
import { isDeepStrictEqual } from 'node:util';

import { DomainError, selectOfferedPrices } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { assertRevision } from '../callable.js';
import { matchesStoredFields } from './matchesStoredFields.js';

function assertCategoryAvailable(categorySnapshot, product) {
  if (!categorySnapshot.exists || (product.active && !categorySnapshot.get('active'))) {
    throw new DomainError(
      'category-unavailable',
      `categoryId ${product.categoryId} is unknown or archived`,
    );
  }
}

const listEditPaths = ({ productId, product }) => [
  `products/${productId}`,
  `prices/${productId}`,
  `categories/${product.categoryId}`,
];

/** Reads the documents of all `edits` in one call. Resolves to the `snapshots` of each edit. */
export async function readEditSnapshots(firestore, transaction, edits) {
  const paths = [...new Set(edits.flatMap(listEditPaths))];
  const snapshots = await transaction.getAll(...paths.map((path) => firestore.doc(path)));
  const snapshotsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  return edits.map((edit) => listEditPaths(edit).map((path) => snapshotsByPath.get(path)));
}

/**
 * Applies `edit` (see `saveProductSchema`) and returns the product's revision. An edit that is
 * already stored writes nothing, so a retry is safe. A refused edit throws before any write.
 */
export function writeProduct({ transaction, writeDocument }, { edit, snapshots, now }) {
  const { expectedRevision, product } = edit;
  const [productSnapshot, priceSnapshot, categorySnapshot] = snapshots;
  const storedRevision = productSnapshot.get('revision') ?? 0;
  const storedPrices = priceSnapshot.get('pricesPerM2') ?? {};
  const pricesPerM2 = selectOfferedPrices(edit.pricesPerM2 ?? storedPrices, product.thicknessesMm);
  if (
    matchesStoredFields(productSnapshot, product) &&
    isDeepStrictEqual(pricesPerM2, storedPrices)
  ) {
    return storedRevision;
  }
  assertRevision(expectedRevision, storedRevision);
  assertCategoryAvailable(categorySnapshot, product);

  const createdAt = productSnapshot.get('createdAt') ?? Timestamp.fromDate(now);
  transaction.set(priceSnapshot.ref, { pricesPerM2 });
  return writeDocument(productSnapshot.ref, { ...product, createdAt });
}
