/** Reads of the public catalog, in the shape that a device holds: timestamps are epoch milliseconds. */
import { Timestamp } from 'firebase-admin/firestore';

export function convertDocument(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

export const fetchDocuments = async (query) => (await query.get()).docs.map(convertDocument);

/** The `source` of `fetchAllProducts`. An `afterRevision` of null selects every product. */
export function createProductSource(firestore) {
  const queryProducts = (afterRevision) =>
    afterRevision === null
      ? firestore.collection('products')
      : firestore.collection('products').where('revision', '>', afterRevision);
  return {
    fetchPages: () => fetchDocuments(firestore.collection('productPages')),
    fetchProducts: (afterRevision) => fetchDocuments(queryProducts(afterRevision)),
    countProducts: async (afterRevision = null) =>
      (await queryProducts(afterRevision).count().get()).data().count,
  };
}
