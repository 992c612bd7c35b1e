/**
 * `productPages` holds all products in a few `{ revision, json }` documents, which are read in place
 * of one document per product. They may be outdated, incomplete or absent.
 */
import { mergeById } from './mergeById.js';

async function fetchPagedProducts({ fetchPages, fetchProducts, countProducts }, catalogRevision) {
  const pages = await fetchPages();
  const revisions = pages.map((page) => page.revision);
  // Pages are newer than the catalog after a backup is restored.
  if (pages.length === 0 || Math.max(...revisions) > catalogRevision) return null;
  const [changedProducts, productCount] = await Promise.all([
    fetchProducts(Math.min(...revisions)),
    countProducts(),
  ]);
  const pagedProducts = pages.flatMap((page) => JSON.parse(page.json));
  const products = mergeById(pagedProducts, changedProducts);
  return products.length === productCount ? products : null;
}

/**
 * Resolves to every product: the pages with the products written since, or else all documents.
 * `source.fetchProducts(afterRevision)` fetches all of them when `afterRevision` is null.
 */
export async function fetchAllProducts(source, catalogRevision) {
  const products = await fetchPagedProducts(source, catalogRevision).catch(() => null);
  return products ?? source.fetchProducts(null);
}
