import { useMemo } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { createSearchIndex, queryCatalog } from '../../utils/search';
import { useSearchIndex } from '../catalog/useSearchIndex';

/** The products that match `query`, best match first, for each filter of the staff list. */
export function useAdminProducts(query) {
  const activeIndex = useSearchIndex();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const archivedIndex = useMemo(
    () => createSearchIndex([...productsById.values()].filter((product) => !product.active)),
    [productsById],
  );
  return useMemo(() => {
    const active = queryCatalog(activeIndex, query);
    return {
      active,
      archived: queryCatalog(archivedIndex, query),
      withoutImages: active.filter((product) => product.imageKeys.length === 0),
      outOfStock: active.filter((product) => !product.inStock),
    };
  }, [activeIndex, archivedIndex, query]);
}
