import { useMemo } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { createSearchIndex, queryCatalog } from '../../utils/search';
import { useSearchIndex } from '../catalog/useSearchIndex';

/** `filter` names one of the lists of `useAdminProducts`. An empty value matches every product. */
export const DEFAULT_PRODUCT_CRITERIA = { query: '', categoryId: '', type: '', filter: 'active' };

/** The products that match the criteria, best match first, for each filter of the staff list. */
export function useAdminProducts({ query, categoryId, type }) {
  const activeIndex = useSearchIndex();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const archivedIndex = useMemo(
    () => createSearchIndex([...productsById.values()].filter((product) => !product.active)),
    [productsById],
  );
  return useMemo(() => {
    const findProducts = (searchIndex) =>
      queryCatalog(searchIndex, query).filter(
        (product) =>
          (!categoryId || product.categoryId === categoryId) && (!type || product.type === type),
      );
    const active = findProducts(activeIndex);
    return {
      active,
      archived: findProducts(archivedIndex),
      withoutImages: active.filter((product) => product.imageKeys.length === 0),
      outOfStock: active.filter((product) => !product.inStock),
    };
  }, [activeIndex, archivedIndex, categoryId, query, type]);
}
