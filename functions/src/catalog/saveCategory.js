/** Creates, edits, moves, archives or restores a category. */
import { categorySchema, DomainError, saveCategorySchema } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';
import { mergeStoredFields } from './mergeStoredFields.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';

const FIELD_NAMES = Object.keys(categorySchema.shape);

/** The catalog import finds a category by its name, so names are unique. */
function assertUniqueName(otherSnapshots, nameAr) {
  const duplicate = otherSnapshots.find((snapshot) => snapshot.get('nameAr') === nameAr);
  if (duplicate) {
    throw new DomainError('category-name-taken', `nameAr is used by category ${duplicate.id}`);
  }
}

async function assertNoActiveProducts(transaction, firestore, categoryId) {
  const activeProducts = firestore
    .collection('products')
    .where('categoryId', '==', categoryId)
    .where('active', '==', true);
  const productCount = (await transaction.get(activeProducts.count())).data().count;
  if (productCount > 0) {
    throw new DomainError(
      'category-not-empty',
      `category ${categoryId} has ${productCount} active products`,
      { productCount },
    );
  }
}

/** Renumbers the other active categories around `sortIndex` and returns the free `sortOrder`. */
function reserveSortOrder(otherSnapshots, sortIndex, writeDocument) {
  const activeSnapshots = otherSnapshots.filter((snapshot) => snapshot.get('active'));
  activeSnapshots.forEach((snapshot, index) => {
    const sortOrder = index < sortIndex ? index + 1 : index + 2;
    if (snapshot.get('sortOrder') !== sortOrder) {
      writeDocument(snapshot.ref, { ...snapshot.data(), sortOrder });
    }
  });
  return Math.min(sortIndex, activeSnapshots.length) + 1;
}

/** Without `sortIndex`, an active category keeps its position and a new or restored one is last. */
export const saveCategory = defineCallable({
  roles: ['admin'],
  schema: saveCategorySchema,
  execute: ({ data }, { firestore }) =>
    runCatalogTransaction(firestore, async ({ transaction, writeDocument }) => {
      const { categoryId, expectedRevision, category, sortIndex } = data;
      const snapshot = await transaction.get(firestore.doc(`categories/${categoryId}`));
      const storedRevision = snapshot.get('revision') ?? 0;
      const isMoved = sortIndex !== undefined;
      const { document, isUnchanged } = mergeStoredFields(snapshot, category, FIELD_NAMES);
      if (!isMoved && isUnchanged) return { revision: storedRevision };
      assertRevision(expectedRevision, storedRevision);

      const { docs } = await transaction.get(
        firestore.collection('categories').orderBy('sortOrder'),
      );
      const otherSnapshots = docs.filter(({ id }) => id !== categoryId);
      if (category.nameAr !== snapshot.get('nameAr'))
        assertUniqueName(otherSnapshots, category.nameAr);
      if (!category.active) await assertNoActiveProducts(transaction, firestore, categoryId);

      const sortOrder =
        !isMoved && snapshot.get('active')
          ? snapshot.get('sortOrder')
          : reserveSortOrder(otherSnapshots, sortIndex ?? Infinity, writeDocument);
      return { revision: writeDocument(snapshot.ref, { ...document, sortOrder }) };
    }),
});
