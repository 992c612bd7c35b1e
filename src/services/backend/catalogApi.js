/** Public catalog reads. */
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

import { mergeById } from '../../utils/mergeById';
import { convertDocument, watchDocument } from './documents';

export function createCatalogApi({ firestore }) {
  async function fetchDocuments(collectionName, afterRevision) {
    const constraints = afterRevision === null ? [] : [where('revision', '>', afterRevision)];
    const snapshot = await getDocsFromServer(
      query(collection(firestore, collectionName), ...constraints),
    );
    return snapshot.docs.map(convertDocument);
  }

  /** Returns null unless the pages, with the products written since, are the whole catalog. */
  async function fetchPagedProducts(serverRevision) {
    const pages = await fetchDocuments('productPages', null);
    const revisions = pages.map((page) => page.revision);
    if (pages.length === 0 || Math.max(...revisions) > serverRevision) return null;
    const [changedProducts, countSnapshot] = await Promise.all([
      fetchDocuments('products', Math.min(...revisions)),
      getCountFromServer(collection(firestore, 'products')),
    ]);
    const pagedProducts = pages.flatMap((page) => JSON.parse(page.json));
    const products = mergeById(pagedProducts, changedProducts);
    return products.length === countSnapshot.data().count ? products : null;
  }

  async function fetchProducts(afterRevision, serverRevision) {
    const pagedProducts = afterRevision === null ? await fetchPagedProducts(serverRevision) : null;
    return pagedProducts ?? fetchDocuments('products', afterRevision);
  }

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
        fetchProducts(afterRevision, serverRevision),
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
