/** Staff-only prices. `reader` is a transaction, or `firestore` for a read that takes no lock. */
import { DEFAULT_PRICING_SETTINGS, listLineProductIds } from '@marmar/domain';

const createDataMap = (snapshots, getData) =>
  new Map(snapshots.map((snapshot) => [snapshot.id, getData(snapshot)]));

/** Returns the `pricing` of the stones in `lines` and of their alternatives. */
export async function readPricing(reader, lines, { firestore }) {
  const productIds = [...new Set(lines.flatMap(listLineProductIds))].filter(Boolean);
  const [pricingSnapshot, companySnapshot, ...snapshots] = await reader.getAll(
    firestore.doc('settings/pricing'),
    firestore.doc('settings/company'),
    ...productIds.map((productId) => firestore.doc(`products/${productId}`)),
    ...productIds.map((productId) => firestore.doc(`prices/${productId}`)),
  );
  return {
    ...DEFAULT_PRICING_SETTINGS,
    ...pricingSnapshot.data(),
    vatPercent: companySnapshot.get('vatPercent'),
    productsById: createDataMap(snapshots.slice(0, productIds.length), (snapshot) =>
      snapshot.data(),
    ),
    pricesById: createDataMap(snapshots.slice(productIds.length), (snapshot) =>
      snapshot.get('pricesPerM2'),
    ),
  };
}
