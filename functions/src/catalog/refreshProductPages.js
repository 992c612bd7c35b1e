/** Handler of the write trigger of `counters/catalog`. It packs the products into `productPages`. */
import { fetchAllProducts, getPagesRevision } from '@marmar/domain';

import { createProductSource, fetchDocuments } from './catalogSource.js';

// A new device reads fewer than this many product documents beside the pages.
export const MIN_CHANGED_PRODUCT_COUNT = 100;
// Half of Firestore's limit for a document.
const MAX_PAGE_BYTE_COUNT = 512 * 1024;

function packPages(products) {
  const pages = [];
  let byteCount = Infinity;
  for (const product of products) {
    if (byteCount > MAX_PAGE_BYTE_COUNT) {
      pages.push([]);
      byteCount = 0;
    }
    const json = JSON.stringify(product);
    pages.at(-1).push(json);
    byteCount += Buffer.byteLength(json);
  }
  return pages.map((jsons) => `[${jsons.join()}]`);
}

export async function refreshProductPages({ firestore }) {
  const pageCollection = firestore.collection('productPages');
  const source = createProductSource(firestore);

  // Read before the products, so that the pages hold every write up to this revision.
  const revision = (await firestore.doc('counters/catalog').get()).get('revision') ?? 0;
  const storedPages = await fetchDocuments(pageCollection.select('revision', 'pageCount'));
  const storedRevision = storedPages.length > 0 ? getPagesRevision(storedPages, revision) : 0;
  const changedCount = await source.countProducts(storedRevision);
  if (changedCount < MIN_CHANGED_PRODUCT_COUNT && storedRevision !== null) return;

  const pageJsons = packPages(await fetchAllProducts(source, revision));
  const pageCount = pageJsons.length;
  for (const { id } of storedPages) {
    if (Number(id) >= pageCount) await pageCollection.doc(id).delete();
  }
  // One commit per page, since all pages together can exceed Firestore's limit for a commit.
  for (const [index, json] of pageJsons.entries()) {
    await pageCollection.doc(String(index)).set({ revision, pageCount, json });
  }
}
