/** The synchronized catalog. */
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { createCatalogStore } from '../services/createCatalogStore';
import { hostPage } from '../services/hostPage';
import { useStoreSelector } from '../state/useStoreSelector';
import { useServices } from './ServicesContext';

const SYNC_RETRY_DELAY_MS = 30_000;

const CatalogContext = createContext(null);

export function CatalogProvider({ children }) {
  const { storage, catalogApi } = useServices();
  const [store] = useState(() =>
    createCatalogStore({ storage, fetchCatalog: hostPage.fetchCatalog }),
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const syncError = useStoreSelector(store, (state) => state.syncError);
  const value = useMemo(
    () => ({ store, retrySync: () => setAttemptCount((count) => count + 1) }),
    [store],
  );

  useEffect(() => {
    store.loadCache();
    return catalogApi && store.startSync(catalogApi);
  }, [attemptCount, catalogApi, store]);

  useEffect(() => {
    if (!syncError) return undefined;
    const timer = setTimeout(value.retrySync, SYNC_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [syncError, value]);

  return <CatalogContext value={value}>{children}</CatalogContext>;
}

/** For reading the catalog in an event handler without rendering on its changes. */
export function useCatalogStore() {
  return useContext(CatalogContext).store;
}

/**
 * Selects from `{ products, categories, productsById, categoriesById, revision, syncError }`.
 * `revision` is null until a catalog is known, and `isSynced` false while it may be out of date.
 */
export function useCatalog(selector) {
  return useStoreSelector(useCatalogStore(), selector);
}

/** Returns the product, archived or not, or undefined. */
export function useProduct(productId) {
  return useCatalog((catalog) => catalog.productsById.get(productId));
}

/** Returns the active products among `productIds`, in that order. */
export function useActiveProducts(productIds) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  return useMemo(
    () => productIds.map((id) => productsById.get(id)).filter((product) => product?.active),
    [productIds, productsById],
  );
}

export function useIsCatalogKnown() {
  return useCatalog((catalog) => catalog.revision !== null);
}

/** The user's Retry, which also skips Firestore's reconnection delay. */
export function useCatalogRetry() {
  const { catalogApi } = useServices();
  const { store, retrySync } = useContext(CatalogContext);
  return () => (store.getState().isServerReachable ? retrySync() : catalogApi.restartConnection());
}
