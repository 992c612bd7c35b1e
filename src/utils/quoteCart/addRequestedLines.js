import { addCartItem, createLine, getLineErrorCode } from '@marmar/domain';

/**
 * Adds the lines of a past request that the catalog still offers and the cart's limits allow.
 * Returns the cart's new `lines`, and the others as `skippedLines` of `{ line, errorCode }`.
 */
export function addRequestedLines(cartLines, requestedLines, productsById) {
  let lines = cartLines;
  const skippedLines = [];
  for (const line of requestedLines) {
    const product = productsById.get(line.productId);
    let errorCode = getLineErrorCode(line, product);
    try {
      if (!errorCode) lines = addCartItem(lines, createLine(product, line));
    } catch (error) {
      errorCode = error.code;
    }
    if (errorCode) skippedLines.push({ line, errorCode });
  }
  const addedCount = requestedLines.length - skippedLines.length;
  const hasMergedLines = lines.length < cartLines.length + addedCount;
  return { lines, skippedLines, addedCount, hasMergedLines };
}
