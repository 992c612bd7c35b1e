import { DomainError, getLineErrorCode } from '@marmar/domain';

/** Returns `items` with the catalog's product names, or throws for a line that cannot be quoted. */
export async function resolveRequestItems(transaction, items, { firestore }) {
  const productIds = [...new Set(items.map((item) => item.productId))];
  const snapshots = await transaction.getAll(
    ...productIds.map((productId) => firestore.doc(`products/${productId}`)),
    { fieldMask: ['active', 'nameAr', 'thicknessesMm'] },
  );
  const productsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  return items.map((item, index) => {
    const { productId } = item;
    const product = productsById.get(productId);
    const errorCode = getLineErrorCode(item, product);
    if (errorCode) {
      throw new DomainError(errorCode, `items[${index}] (product ${productId}): ${errorCode}`, {
        productId,
      });
    }
    return { ...item, productName: product.nameAr };
  });
}
