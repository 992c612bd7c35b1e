import { useEffect } from 'react';

import { useCatalog } from '../context/CatalogContext';
import { createSearchIndex, prepareProducts } from '../utils/search';

const PRELOAD_BATCH_SIZE = 250;

const searchIndexes = new WeakMap();

function getSearchIndex(products) {
  if (!searchIndexes.has(products)) searchIndexes.set(products, createSearchIndex(products));
  return searchIndexes.get(products);
}

/** The index of the active products, built once per catalog revision for all its users. */
export function useSearchIndex() {
  return getSearchIndex(useCatalog((catalog) => catalog.products));
}

/** Builds the index before the first keystroke needs it, in batches that let input through. */
export function useSearchIndexPreload() {
  const products = useCatalog((catalog) => catalog.products);

  useEffect(() => {
    let timer;
    function scheduleBatch(startIndex) {
      timer = setTimeout(() => {
        const endIndex = startIndex + PRELOAD_BATCH_SIZE;
        prepareProducts(products.slice(startIndex, endIndex));
        if (endIndex < products.length) scheduleBatch(endIndex);
        else getSearchIndex(products);
      });
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [products]);
}
