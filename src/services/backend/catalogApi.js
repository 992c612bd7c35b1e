/** Public catalog reads. */
import { fetchAllProducts } from '@marmar/domain';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import { convertDocument, watchDocument } from './documents';

export function createCatalogApi({ firestore }) {
  async function fetchDocuments(collectionName, afterRevision) {
    const constraints = afterRevision === null ? [] : [where('revision', '>', afterRevision)];
    const snapshot = await getDocsFromServer(
      query(collection(firestore, collectionName), ...constraints),
    );
    return snapshot.docs.map(convertDocument);
  }

  const productSource = {
    fetchPages: () => fetchDocuments('productPages', null),
    fetchProducts: (afterRevision) => fetchDocuments('products', afterRevision),
    countProducts: async () =>
      (await getCountFromServer(collection(firestore, 'products'))).data().count,
  };

  return {
    watchRevision: (onData, onError) =>
      onSnapshot(
        doc(firestore, 'counters/catalog'),
        { includeMetadataChanges: true },
        (snapshot) =>
          onData({
            revision: snapshot.get('revision') ?? 0,
            isFromCache: snapshot.metadata.fromCache,
          }),
        onError,
      ),
    /** Fetches the documents written after `afterRevision`, or all of them when it is null. */
    async fetchChanges(afterRevision, serverRevision = 0) {
      const [products, categories] = await Promise.all([
        afterRevision === null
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
