/** Public catalog reads. */
import { IMPORT_BATCH_SIZE } from '@marmar/domain/catalog/catalogLimits';
import { fetchAllProducts } from '@marmar/domain/catalog/productPages';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import { fetchQuery, watchDocument } from './documents';

// Beyond this many changed products, as after a price adjustment, the pages cost fewer reads.
const MAX_CHANGED_PRODUCT_COUNT = 2 * IMPORT_BATCH_SIZE;

export function createCatalogApi({ firestore }) {
  async function fetchDocuments(collectionName, afterRevision) {
    const constraints = afterRevision === null ? [] : [where('revision', '>', afterRevision)];
    return fetchQuery(query(collection(firestore, collectionName), ...constraints));
  }

  const productSource = {
    fetchPages: () => fetchDocuments('productPages', null),
    fetchProducts: (afterRevision) => fetchDocuments('products', afterRevision),
    countProducts: async () =>
      (await getCountFromServer(collection(firestore, 'products'))).data().count,
  };

  /** A revision changes at most one batch, so a device that is a few behind skips the count. */
  async function needsAllProducts(afterRevision, serverRevision) {
    if (afterRevision === null) return true;
    if ((serverRevision - afterRevision) * IMPORT_BATCH_SIZE <= MAX_CHANGED_PRODUCT_COUNT)
      return false;
    const snapshot = await getCountFromServer(
      query(collection(firestore, 'products'), where('revision', '>', afterRevision)),
    );
    return snapshot.data().count > MAX_CHANGED_PRODUCT_COUNT;
  }

  return {
    watchRevision: (onData, onError) =>
      onSnapshot(
        doc(firestore, 'counters/catalog'),
        { includeMetadataChanges: true },
        (snapshot) =>
          onData({
            revision: snapshot.get('revision') ?? 0,
            revisionIds: snapshot.get('revisionIds'),
            companyRevision: snapshot.get('companyRevision') ?? 0,
            isFromCache: snapshot.metadata.fromCache,
          }),
        onError,
      ),
    /** Fetches at least the documents written after `afterRevision`, or all of them when it is null. */
    async fetchChanges(afterRevision, serverRevision = 0) {
      const [products, categories] = await Promise.all([
        (await needsAllProducts(afterRevision, serverRevision))
          ? fetchAllProducts(productSource, serverRevision)
          : productSource.fetchProducts(afterRevision),
        fetchDocuments('categories', afterRevision),
      ]);
      return { products, categories };
    },
    /** Reconnects at once. Firestore's own retry delay grows to a minute while it is offline. */
    async restartConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    watchCompanySettings: (onData, onError) =>
      watchDocument(doc(firestore, 'settings/company'), onData, onError),
  };
}
