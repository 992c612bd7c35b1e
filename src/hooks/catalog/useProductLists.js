/**
 * Favorites and the compare selection. A card subscribes to its own membership only. An archived
 * product stays listed until the user removes it.
 */
import { useBrowsingLists } from '../../context/BrowsingListsContext';
import { useCatalogStore } from '../../context/CatalogContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';
import { insertElement } from '../../utils/insertElement';
import { resolveShortlist } from '../../utils/shortlist';
import { useShortlist } from './useShortlist';

export const MAX_COMPARED_PRODUCTS = 3;

const omitId = (ids, omittedId) => ids.filter((id) => id !== omittedId);

function insertId(ids, id, index) {
  const otherIds = omitId(ids, id);
  return insertElement(otherIds, index, id);
}

function useStoredShortlist(store, maxCount) {
  const { value: ids, isLoaded } = useStoreSelector(store);
  const shortlist = useShortlist(ids, maxCount);
  // Only a database restore makes a stored id unknown, and the user could not dismiss its notice.
  return { ...shortlist, unknownCount: 0, isLoaded: shortlist.isLoaded && isLoaded };
}

function useIsListed(store, productId) {
  return useStoreSelector(store, (state) => state.value.includes(productId));
}

function useFavoriteRemoval(store) {
  const catalogStore = useCatalogStore();
  const { showToast } = useToast();

  return function removeWithUndo(productId) {
    const { nameAr } = catalogStore.getState().productsById.get(productId);
    const index = store.getState().value.indexOf(productId);
    const restoreProduct = () => store.update((ids) => insertId(ids, productId, index));
    store.update((ids) => omitId(ids, productId));
    showToast(strings.shortlist.favoriteRemoved(nameAr), {
      tone: 'info',
      action: { label: strings.common.undo, onPress: restoreProduct },
    });
  };
}

/** The favorites, latest first. */
export function useFavoriteProducts() {
  const store = useBrowsingLists().favorites;
  return { ...useStoredShortlist(store), removeProduct: useFavoriteRemoval(store) };
}

export function useFavoriteToggle(productId) {
  const store = useBrowsingLists().favorites;
  const isFavorite = useIsListed(store, productId);
  const removeProduct = useFavoriteRemoval(store);
  const toggleFavorite = () =>
    isFavorite ? removeProduct(productId) : store.update((ids) => insertId(ids, productId, 0));
  return { isFavorite, toggleFavorite };
}

/** `saveProducts` puts `productIds` ahead of the other favorites. */
export function useFavoriteSave(productIds) {
  const store = useBrowsingLists().favorites;
  return {
    isSaved: useStoreSelector(store, ({ value }) => productIds.every((id) => value.includes(id))),
    saveProducts: () => store.update((ids) => [...new Set([...productIds, ...ids])]),
  };
}

function useCompareActions(store) {
  const catalogStore = useCatalogStore();
  const { showToast } = useToast();

  function addProduct(productId) {
    const otherIds = omitId(store.getState().value, productId);
    const { products } = resolveShortlist(otherIds, catalogStore.getState().productsById);
    if (products.length < MAX_COMPARED_PRODUCTS) store.update(() => [...otherIds, productId]);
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
  return { ...useStoredShortlist(store, MAX_COMPARED_PRODUCTS), ...useCompareActions(store) };
}

export function useCompareToggle(productId) {
  const store = useBrowsingLists().compareSelection;
  const isCompared = useIsListed(store, productId);
  const { addProduct, removeProduct } = useCompareActions(store);
  return { isCompared, toggleCompared: () => (isCompared ? removeProduct : addProduct)(productId) };
}
