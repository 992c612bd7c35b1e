import { useCatalog } from '../context/CatalogContext';
import { createSearchIndex } from '../utils/search';

const searchIndexes = new WeakMap();

function selectSearchIndex({ products }) {
  if (!searchIndexes.has(products)) searchIndexes.set(products, createSearchIndex(products));
  return searchIndexes.get(products);
}

/** The index of the active products, built once per catalog revision for all its users. */
export function useSearchIndex() {
  return useCatalog(selectSearchIndex);
}
