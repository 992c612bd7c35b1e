/** Product edits inside a catalog transaction, shared by `saveProduct` and `importProducts`. */
import { isDeepStrictEqual } from 'node:util';

import { DomainError, MAX_PRODUCT_COUNT, selectOfferedPrices } from '@marmar/domain';
import { PRODUCT_DEFAULTS } from '@marmar/domain/catalog/productFields';
import { Timestamp } from 'firebase-admin/firestore';

import { assertRevision } from '../callable.js';
import { enqueuePreviewJob } from '../media/previews/previewJobs.js';
import { mergeStoredFields } from './mergeStoredFields.js';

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

/**
 * Reads what `edits` (see `saveProductSchema`) need, and resolves to `writeProduct(edit)`, which
 * stores the edit's values of `fields` and returns the product's revision. An edit that is already
 * stored writes nothing, so a retry is safe. A refused edit throws before any write.
 */
export async function createProductWriter({ firestore, getNow }, context, { edits, fields }) {
  const { transaction, writeDocument } = context;
  const paths = [...new Set(edits.flatMap(listEditPaths))];
  const snapshots = await transaction.getAll(...paths.map((path) => firestore.doc(path)));
  const snapshotsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  const getSnapshots = (edit) => listEditPaths(edit).map((path) => snapshotsByPath.get(path));
  const hasNewProducts = edits.some((edit) => !getSnapshots(edit)[0].exists);
  let productCount = hasNewProducts
    ? (await transaction.get(firestore.collection('products').count())).data().count
    : null;
  const fieldNames = fields.map(({ name }) => name);
  const createdAt = Timestamp.fromDate(getNow());

  return function writeProduct(edit) {
    const { expectedRevision, product } = edit;
    const [productSnapshot, priceSnapshot, categorySnapshot] = getSnapshots(edit);
    const storedRevision = productSnapshot.get('revision') ?? 0;
    const storedPrices = priceSnapshot.get('pricesPerM2') ?? {};
    const prices = selectOfferedPrices(edit.pricesPerM2 ?? storedPrices, product.thicknessesMm);
    const { document, isUnchanged } = mergeStoredFields(productSnapshot, product, fieldNames);
    if (isUnchanged && isDeepStrictEqual(prices, storedPrices)) return storedRevision;
    assertRevision(expectedRevision, storedRevision);
    assertCategoryAvailable(categorySnapshot, product);
    if (!productSnapshot.exists) {
      if (productCount >= MAX_PRODUCT_COUNT)
        throw new DomainError('catalog-full', `product count limit is ${MAX_PRODUCT_COUNT}`);
      productCount += 1;
    }

    if (
      document.textureImageKey &&
      productSnapshot.exists &&
      document.type !== productSnapshot.get('type')
    )
      enqueuePreviewJob(firestore, transaction, document);
    transaction.set(priceSnapshot.ref, { ...priceSnapshot.data(), pricesPerM2: prices });
    return writeDocument(productSnapshot.ref, { ...PRODUCT_DEFAULTS, createdAt, ...document });
  };
}
