import { useEffect } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { createIndexBuilder } from '../../utils/search';

const indexBuilders = new WeakMap();

export function useIndexBuilder() {
  const products = useCatalog((catalog) => catalog.products);
  // The store replaces both arrays together.
  const categories = useCatalog((catalog) => catalog.categories);
  if (!indexBuilders.has(products))
    indexBuilders.set(products, createIndexBuilder(products, { categories }));
  return indexBuilders.get(products);
}

/** The index of the active products, built once per catalog revision for all its users. */
export function useSearchIndex() {
  return useIndexBuilder().getIndex();
}

/** Builds the index before the first keystroke needs it, in steps that let input through. */
export function useSearchIndexPreload() {
  const builder = useIndexBuilder();

  useEffect(() => {
    let timer;
    function scheduleStep() {
      timer = setTimeout(() => builder.runStep() && scheduleStep());
    }
    scheduleStep();
    return () => clearTimeout(timer);
  }, [builder]);
}
