/**
 * Handler of the write trigger of `counters/catalog`. It packs all products into a few documents,
 * which a new device reads in place of one document per product. The pages may be outdated or
 * absent: the device adds the products that are newer than their `revision`.
 */
import { Timestamp } from 'firebase-admin/firestore';

// Packing reads every product, so it waits for this many changed ones.
export const MIN_CHANGED_PRODUCT_COUNT = 100;
// Half of Firestore's limit for a document.
const MAX_PAGE_BYTE_COUNT = 512 * 1024;

/** The JSON of a product as a device holds it, with timestamps in epoch milliseconds. */
const serializeProduct = (snapshot) =>
  JSON.stringify({ ...snapshot.data(), id: snapshot.id }, (key, value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );

function packPages(productJsons) {
  const pages = [];
  let byteCount = Infinity;
  for (const json of productJsons) {
    if (byteCount > MAX_PAGE_BYTE_COUNT) {
      pages.push([]);
      byteCount = 0;
    }
    pages.at(-1).push(json);
    byteCount += Buffer.byteLength(json);
  }
  return pages.map((jsons) => `[${jsons.join()}]`);
}

export async function refreshProductPages({ firestore }) {
  const pages = firestore.collection('productPages');
  const products = firestore.collection('products');
  // Read before the products, so that the pages hold every write up to this revision.
  const revision = (await firestore.doc('counters/catalog').get()).get('revision') ?? 0;
  const { docs: storedPages } = await pages.select('revision').get();
  const storedRevision = storedPages[0]?.get('revision') ?? 0;
  const changes = await products.where('revision', '>', storedRevision).count().get();
  const isRestored = storedRevision > revision;
  if (changes.data().count < MIN_CHANGED_PRODUCT_COUNT && !isRestored) return;

  const pageJsons = packPages((await products.get()).docs.map(serializeProduct));
  const batch = firestore.batch();
  pageJsons.forEach((json, index) => batch.set(pages.doc(String(index)), { revision, json }));
  for (const { id, ref } of storedPages) {
    if (Number(id) >= pageJsons.length) batch.delete(ref);
  }
  await batch.commit();
}
