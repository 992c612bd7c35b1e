/** The catalog in memory: the stored copy at once, then the documents newer than its revision. */
import { indexById, mergeById } from '@marmar/domain/mergeById';

import { createStore } from '../utils/createStore';
import { evictCatalogCopy, readCatalogCopy, writeCatalogCopy } from './storage/catalogCache';

const EMPTY_CATALOG = { revision: null, products: [], categories: [] };

/** `products` and `categories` hold what customers browse; the maps include archived documents. */
function deriveCatalogState({ revision, products, categories }) {
  return {
    revision,
    productsById: indexById(products),
    categoriesById: indexById(categories),
    products: products.filter((product) => product.active),
    categories: categories
      .filter((category) => category.active)
      .sort(
        (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
      ),
  };
}

export function createCatalogStore({ storage }) {
  const store = createStore({
    ...deriveCatalogState(EMPTY_CATALOG),
    isCacheLoaded: false,
    isServerReachable: true,
    isSynced: false,
    syncError: null,
  });
  let catalog = EMPTY_CATALOG;
  let syncQueue = null;

  function setLoadedCatalog(loadedCatalog) {
    catalog = loadedCatalog;
    store.setState({ ...deriveCatalogState(catalog), isCacheLoaded: true });
  }

  function loadCache() {
    syncQueue ??= readCatalogCopy(storage)
      .catch(() => EMPTY_CATALOG)
      .then(setLoadedCatalog);
    return syncQueue;
  }

  async function fetchRevision(catalogApi, revision) {
    if (revision === catalog.revision) return;
    const isFullRead = catalog.revision === null || revision < catalog.revision;
    const baseCatalog = isFullRead ? EMPTY_CATALOG : catalog;
    const changes = await catalogApi.fetchChanges(baseCatalog.revision, revision);
    catalog = {
      revision,
      products: mergeById(baseCatalog.products, changes.products),
      categories: mergeById(baseCatalog.categories, changes.categories),
    };
    store.setState(deriveCatalogState(catalog));
    // Without a copy the next start fetches the catalog, so a failed write is not reported.
    await writeCatalogCopy(storage, catalog, {
      baseRevision: baseCatalog.revision,
      documents: [...changes.products, ...changes.categories],
    }).catch(() => evictCatalogCopy(storage));
  }

  /** Follows the server's revision until the returned function is called. */
  function startSync(catalogApi) {
    const reportSyncError = (syncError) => store.setState({ syncError });
    let latestRevision;
    reportSyncError(null);
    return catalogApi.watchRevision(({ revision, companyRevision, isFromCache }) => {
      store.setState(
        isFromCache ? { isServerReachable: false, isSynced: false } : { isServerReachable: true },
      );
      if (isFromCache) return;
      latestRevision = revision;
      syncQueue = loadCache()
        .then(() => fetchRevision(catalogApi, latestRevision))
        .then(
          () => store.setState({ isSynced: true, syncError: null, companyRevision }),
          reportSyncError,
        );
    }, reportSyncError);
  }

  return { getState: store.getState, subscribe: store.subscribe, loadCache, startSync };
}
