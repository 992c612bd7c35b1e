import { pickFields } from '@marmar/domain';

const STONE_FIELD_NAMES = ['type', 'finish', 'origin', 'slabLengthCm', 'slabWidthCm', 'imageKey'];

/** An image never changes, and stays while an offer refers to it, so its key serves as a copy. */
const createOfferStone = (product) =>
  pickFields({ ...product, imageKey: product?.imageKeys?.[0] }, STONE_FIELD_NAMES);

/** Returns the catalog's current details of each stone in `lines`, by product id. */
export function createOfferStones(lines, productsById) {
  const productIds = lines.flatMap((line) => line.productId ?? []);
  return Object.fromEntries(productIds.map((id) => [id, createOfferStone(productsById.get(id))]));
}
