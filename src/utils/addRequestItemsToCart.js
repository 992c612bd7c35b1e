import { addCartItem, createCartItem, getLineErrorCode } from '@marmar/domain/lines/lineList';

/**
 * Adds the items of a past request that the catalog still offers and the cart's limits allow.
 * Returns the new cart `items`, and the others as `skippedLines` of `{ item, errorCode }`.
 */
export function addRequestItemsToCart(cartItems, requestItems, productsById) {
  let items = cartItems;
  const skippedLines = [];
  for (const item of requestItems) {
    const { productName, ...line } = item;
    const product = productsById.get(line.productId);
    let errorCode = getLineErrorCode(line, product);
    try {
      if (!errorCode) items = addCartItem(items, createCartItem(product, line));
    } catch (error) {
      errorCode = error.code;
    }
    if (errorCode) skippedLines.push({ item, errorCode });
  }
  const addedCount = requestItems.length - skippedLines.length;
  const hasMergedLines = items.length < cartItems.length + addedCount;
  return { items, skippedLines, addedCount, hasMergedLines };
}
