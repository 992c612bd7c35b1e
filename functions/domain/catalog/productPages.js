/**
 * `productPages` holds all products in a few `{ revision, pageCount, json }` documents, which are
 * read in place of one document per product. They may be outdated, partly written or absent.
 */
import { mergeById } from '../mergeById.js';

/**
 * Returns the revision of `pages`, or null when they are absent, partly written, or newer than the
 * catalog, as after a backup is restored. Version 1.1.0 wrote no `pageCount`.
 */
export function getPagesRevision(pages, catalogRevision) {
  const revision = pages[0]?.revision;
  const isComplete = pages.every(
    (page) => page.revision === revision && (page.pageCount ?? pages.length) === pages.length,
  );
  return isComplete && revision <= catalogRevision ? revision : null;
}

async function fetchPagedProducts({ fetchPages, fetchProducts, countProducts }, catalogRevision) {
  const pages = await fetchPages();
  const revision = getPagesRevision(pages, catalogRevision);
  if (revision === null) return null;
  const [changedProducts, productCount] = await Promise.all([
    fetchProducts(revision),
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
