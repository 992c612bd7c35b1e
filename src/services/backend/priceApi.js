/** Staff-only list prices. Each method resolves to a Map of product id to `pricesPerM2`. */
import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

const createPriceMap = (snapshots) =>
  new Map(
    snapshots
      .filter((snapshot) => snapshot.exists())
      .map((snapshot) => [snapshot.id, snapshot.get('pricesPerM2')]),
  );

export function createPriceApi({ firestore }) {
  const prices = collection(firestore, 'prices');
  return {
    fetchPrices: async (productIds) =>
      createPriceMap(
        await Promise.all([...new Set(productIds)].map((id) => getDocFromServer(doc(prices, id)))),
      ),
    fetchAllPrices: async () => createPriceMap((await getDocsFromServer(prices)).docs),
  };
}
