import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import { useCatalog, useIsCatalogKnown } from '../../context/CatalogContext';
import { parseSharedIds, resolveShortlist } from '../../utils/shortlist';

/** The result of `resolveShortlist`, and whether a catalog is loaded. */
export function useShortlist(ids, maxCount) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const shortlist = useMemo(
    () => resolveShortlist(ids, productsById, maxCount),
    [ids, maxCount, productsById],
  );
  return { ...shortlist, isLoaded: useIsCatalogKnown() };
}

/** The shortlist in the route's `ids` parameter. Editing it changes the route and nothing stored. */
export function useSharedShortlist(maxCount) {
  const navigation = useNavigation();
  const idsParameter = useLocalSearchParams().ids;
  const ids = useMemo(() => parseSharedIds(idsParameter), [idsParameter]);
  const shortlist = useShortlist(ids, maxCount);
  // A link may name products that are newer than the stored catalog.
  const isSynced = useCatalog((catalog) => catalog.isSynced);
  const setIds = (nextIds) => navigation.setParams({ ids: nextIds.join(',') });
  return {
    ...shortlist,
    isShared: idsParameter !== undefined,
    isLoaded:
      shortlist.isLoaded &&
      (isSynced || shortlist.unknownCount === 0 || shortlist.products.length > 0),
    addProduct: (productId) => setIds([...ids, productId]),
    removeProduct: (productId) => setIds(ids.filter((id) => id !== productId)),
  };
}
