import { omitUndefined } from '@marmar/domain';

const STONE_FIELD_NAMES = ['type', 'finish', 'origin', 'slabLengthCm', 'slabWidthCm', 'imageKeys'];

/** An image never changes, and stays while an offer refers to it, so its key serves as a copy. */
const createOfferStone = ({ imageKeys, ...fields } = {}) =>
  omitUndefined({ ...fields, imageKey: imageKeys?.[0] });

/** Returns the catalog's current details of each stone in `lines`, by product id. */
export async function readOfferStones(transaction, lines, { firestore }) {
  const productIds = [...new Set(lines.flatMap((line) => line.productId ?? []))];
  if (productIds.length === 0) return {};
  const snapshots = await transaction.getAll(
    ...productIds.map((productId) => firestore.doc(`products/${productId}`)),
    { fieldMask: STONE_FIELD_NAMES },
  );
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.id, createOfferStone(snapshot.data())]),
  );
}
