/** A shortlist is an ordered list of product ids: the favorites, the comparison or a shared link. */

// With ids of at most 128 characters, a link stays under the 8 KB that web servers accept.
export const MAX_SHARED_PRODUCTS = 50;

/** Returns the distinct ids in a link's `ids` parameter, which is an array when it is repeated. */
export function parseSharedIds(idsParameter = '') {
  return [...new Set(String(idsParameter).match(/[\w-]+/g))];
}

/** `products` holds the first `maxCount` active products, and `omittedCount` counts the others. */
export function resolveShortlist(ids, productsById, maxCount = Infinity) {
  const knownProducts = ids.map((id) => productsById.get(id)).filter(Boolean);
  const activeProducts = knownProducts.filter((product) => product.active);
  const products = activeProducts.slice(0, maxCount);
  return {
    products,
    archivedProducts: knownProducts.filter((product) => !product.active),
    unknownCount: ids.length - knownProducts.length,
    omittedCount: activeProducts.length - products.length,
  };
}
