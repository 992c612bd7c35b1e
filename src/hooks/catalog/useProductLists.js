/** Favorites and the compare selection. A card subscribes to its own membership only. */

import { useBrowsingLists } from '../../context/BrowsingListsContext';
import {
  useActiveProducts,
  useCatalogStore,
  useIsCatalogKnown,
} from '../../context/CatalogContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';

export const MAX_COMPARED_PRODUCTS = 3;

const omitId = (ids, omittedId) => ids.filter((id) => id !== omittedId);

function useListedProducts(store) {
  const { value: ids, isLoaded } = useStoreSelector(store);
  const products = useActiveProducts(ids);
  return { products, isLoaded: useIsCatalogKnown() && isLoaded };
}

function useIsListed(store, productId) {
  return useStoreSelector(store, (state) => state.value.includes(productId));
}

/** The active favorites, latest first. An archived one returns when it is restored. */
export function useFavoriteProducts() {
  return useListedProducts(useBrowsingLists().favorites);
}

export function useFavoriteToggle(productId) {
  const store = useBrowsingLists().favorites;
  const isFavorite = useIsListed(store, productId);
  const toggleFavorite = () =>
    store.update((ids) => [...(isFavorite ? [] : [productId]), ...omitId(ids, productId)]);
  return { isFavorite, toggleFavorite };
}

function useCompareActions(store) {
  const catalogStore = useCatalogStore();
  const { showToast } = useToast();

  function addProduct(productId) {
    const { productsById } = catalogStore.getState();
    const otherIds = omitId(store.getState().value, productId).filter(
      (id) => productsById.get(id)?.active,
    );
    if (otherIds.length < MAX_COMPARED_PRODUCTS) store.update(() => [...otherIds, productId]);
    else showToast(strings.compare.limitReached(MAX_COMPARED_PRODUCTS), { tone: 'info' });
  }

  return {
    addProduct,
    removeProduct: (productId) => store.update((ids) => omitId(ids, productId)),
    clearProducts: () => store.update(() => []),
  };
}

export function useCompareSelection() {
  const store = useBrowsingLists().compareSelection;
  return { ...useListedProducts(store), ...useCompareActions(store) };
}

export function useCompareToggle(productId) {
  const store = useBrowsingLists().compareSelection;
  const isCompared = useIsListed(store, productId);
  const { addProduct, removeProduct } = useCompareActions(store);
  return { isCompared, toggleCompared: () => (isCompared ? removeProduct : addProduct)(productId) };
}
