import { DomainError, getLineErrorCode } from '@marmar/domain';

/** Returns `lines` with the catalog's product names, or throws for a line that cannot be quoted. */
export async function resolveRequestLines(transaction, lines, { firestore }) {
  const productIds = [...new Set(lines.map((line) => line.productId))];
  const snapshots = await transaction.getAll(
    ...productIds.map((productId) => firestore.doc(`products/${productId}`)),
    { fieldMask: ['active', 'nameAr', 'thicknessesMm'] },
  );
  const productsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  return lines.map((line, index) => {
    const { productId } = line;
    const product = productsById.get(productId);
    const errorCode = getLineErrorCode(line, product);
    if (errorCode) {
      throw new DomainError(errorCode, `items[${index}] (product ${productId}): ${errorCode}`, {
        productId,
      });
    }
    return { ...line, productName: product.nameAr };
  });
}
