import {
  applyWorktopArea,
  DomainError,
  getLineErrorCode,
  listLineProductIds,
  omitProductFinish,
  omitUndefined,
} from '@marmar/domain';

function resolveLine(line, lineIndex, productsById) {
  const [product, ...alternatives] = listLineProductIds(line).map((productId) => {
    const errorCode = getLineErrorCode(line, productsById.get(productId));
    if (errorCode) {
      throw new DomainError(errorCode, `items[${lineIndex}] (product ${productId}): ${errorCode}`, {
        productId,
      });
    }
    return productsById.get(productId);
  });
  return omitUndefined({
    ...applyWorktopArea(omitProductFinish(line, product)),
    productName: product.nameAr,
    alternativeProductNames:
      alternatives.length > 0 ? alternatives.map(({ nameAr }) => nameAr) : undefined,
  });
}

/**
 * Returns `lines` with the catalog's product names and each worktop's area as its quantity. Throws
 * for a line that cannot be quoted in its stone or in one of its alternatives.
 */
export async function resolveRequestLines(transaction, lines, { firestore }) {
  if (lines.length === 0) return [];
  const productIds = [...new Set(lines.flatMap(listLineProductIds))];
  const snapshots = await transaction.getAll(
    ...productIds.map((productId) => firestore.doc(`products/${productId}`)),
    { fieldMask: ['active', 'nameAr', 'finish', 'thicknessesMm'] },
  );
  const productsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  return lines.map((line, lineIndex) => resolveLine(line, lineIndex, productsById));
}
