/** Staff-only list prices. Those of stones are a Map of product id to `pricesPerM2`. */
import { DEFAULT_PRICING_SETTINGS } from '@marmar/domain/offers/offerLimits';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
} from 'firebase/firestore';

import { watchDocument, watchQuery } from './documents';

// Above this count, one query for the collection replaces a request per document.
const MAX_DOCUMENT_FETCH_COUNT = 200;
const ADJUSTMENT_TIMEOUT_MS = 300_000;

const createPriceMap = (snapshots) =>
  new Map(
    snapshots
      .filter((snapshot) => snapshot.exists())
      .map((snapshot) => [snapshot.id, snapshot.get('pricesPerM2')]),
  );

export function createPriceApi({ firestore, callFunction }) {
  const prices = collection(firestore, 'prices');
  const fetchAllPrices = async () => createPriceMap((await getDocsFromServer(prices)).docs);
  const settings = doc(firestore, 'settings/pricing');
  const addDefaults = (data) => ({ ...DEFAULT_PRICING_SETTINGS, ...data });
  return {
    fetchPricingSettings: async () => addDefaults((await getDocFromServer(settings)).data()),
    watchPricingSettings: (onData, onError) =>
      watchDocument(settings, (data) => onData(addDefaults(data)), onError),
    async fetchPrices(productIds) {
      const ids = [...new Set(productIds)];
      if (ids.length > MAX_DOCUMENT_FETCH_COUNT) return fetchAllPrices();
      return createPriceMap(await Promise.all(ids.map((id) => getDocFromServer(doc(prices, id)))));
    },
    fetchAllPrices,
    adjustPrices: (data) =>
      callFunction('adjustPrices', data, { timeoutMs: ADJUSTMENT_TIMEOUT_MS }),
    /** Reports null when there has been none. */
    watchLatestAdjustment: (onData, onError) =>
      watchQuery(
        query(collection(firestore, 'priceAdjustments'), orderBy('createdAt', 'desc'), limit(1)),
        ([adjustment = null]) => onData(adjustment),
        onError,
      ),
  };
}
