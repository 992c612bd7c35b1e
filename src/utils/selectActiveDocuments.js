/** Returns what customers browse: the active products, and the active categories in their order. */
export function selectActiveDocuments({ products, categories }) {
  return {
    products: products.filter((product) => product.active),
    categories: categories
      .filter((category) => category.active)
      .sort(
        (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
      ),
  };
}
