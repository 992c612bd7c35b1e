/** What Home's first view lists. `products` and `categories` are the active ones, in order. */
import { STONE_USES } from '@marmar/domain/constants';

import { findColorImageKey } from './findColorImageKey';
import { groupByKey } from './groupByKey';

export const findHeroImageKey = ({ categories, products }) =>
  findColorImageKey(products, 'black') ?? categories[0]?.imageKey;

/** Returns `{ id, nameAr, imageKey, productCount }` for each category that has a product. */
export function listHomeCategories({ categories, products }) {
  const productsByCategory = groupByKey(products, (product) => product.categoryId);
  return categories
    .filter(({ id }) => productsByCategory.has(id))
    .map(({ id, nameAr, imageKey }) => {
      const categoryProducts = productsByCategory.get(id);
      return {
        id,
        nameAr,
        imageKey:
          imageKey || categoryProducts.find(({ imageKeys }) => imageKeys.length > 0)?.imageKeys[0],
        productCount: categoryProducts.length,
      };
    });
}

/** Returns the uses that at least one product suits. */
export function listHomeUses(products) {
  return STONE_USES.filter((stoneUse) =>
    products.some((product) => product.suitableUses?.includes(stoneUse)),
  );
}
