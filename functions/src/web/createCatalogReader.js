/** An instance's copy of the catalog. Its reads depend on time and on edits, not on visitors. */
import { EMPTY_CATALOG, fetchCatalogUpdate } from '@marmar/domain/catalog/catalogSync';
import { fetchAllProducts } from '@marmar/domain/catalog/productPages';

import { awaitAll } from '../awaitAll.js';
import { convertDocument, createProductSource, fetchDocuments } from '../catalog/catalogSource.js';

const DEFAULT_MAX_AGE_MS = 10_000;

/** The counter is read at most once in `maxAgeMs`. */
export function createCatalogReader({ firestore, getNow }, maxAgeMs = DEFAULT_MAX_AGE_MS) {
  const productSource = createProductSource(firestore);
  let catalog = EMPTY_CATALOG;
  let refreshPromise = Promise.resolve();
  let refreshTimeMs = -Infinity;

  async function fetchChanges(afterRevision, revision) {
    const [products, categories] = await awaitAll([
      afterRevision === null
        ? fetchAllProducts(productSource, revision)
        : productSource.fetchProducts(afterRevision),
      fetchDocuments(firestore.collection('categories')),
    ]);
    return { products, categories };
  }

  async function refreshCatalog() {
    const counter = { revision: 0, ...(await firestore.doc('counters/catalog').get()).data() };
    catalog = (await fetchCatalogUpdate(catalog, counter, fetchChanges))?.catalog ?? catalog;
    return catalog;
  }

  /** Resolves to the same object until the catalog changes. */
  function readCatalog() {
    const nowMs = getNow().getTime();
    if (nowMs - refreshTimeMs >= maxAgeMs) {
      refreshTimeMs = nowMs;
      refreshPromise = refreshPromise.then(refreshCatalog, refreshCatalog);
    }
    return refreshPromise;
  }

  /**
   * Resolves to the product or null. It is read alone when the copy lacks it, so a new instance does
   * not wait for the whole catalog, and a new product's link works at once.
   */
  async function readProduct(productId) {
    const { products } = catalog === EMPTY_CATALOG ? catalog : await readCatalog();
    const product = products.find(({ id }) => id === productId);
    if (product) return product;
    const snapshot = await firestore.doc(`products/${productId}`).get();
    return snapshot.exists ? convertDocument(snapshot) : null;
  }

  return { readCatalog, readProduct };
}
