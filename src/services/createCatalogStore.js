/** The catalog in memory: the stored copy at once, then the documents newer than its revision. */
import { EMPTY_CATALOG, fetchCatalogUpdate } from '@marmar/domain/catalog/catalogSync';
import { indexById } from '@marmar/domain/mergeById';

import { createStore } from '../utils/createStore';
import { selectActiveDocuments } from '../utils/selectActiveDocuments';
import { evictCatalogCopy, readCatalogCopy, writeCatalogCopy } from './storage/catalogCache';

/** `products` and `categories` hold what customers browse; the maps include archived documents. */
function deriveCatalogState({ revision, products, categories }) {
  return {
    revision,
    productsById: indexById(products),
    categoriesById: indexById(categories),
    ...selectActiveDocuments({ products, categories }),
  };
}

/** `fetchCatalog` resolves to the whole catalog without Firestore, or to null where it cannot. */
export function createCatalogStore({ storage, fetchCatalog }) {
  const store = createStore({
    ...deriveCatalogState(EMPTY_CATALOG),
    isCacheLoaded: false,
    isDownloading: false,
    isServerReachable: true,
    isSynced: false,
    syncError: null,
  });
  let catalog = EMPTY_CATALOG;
  let syncQueue = null;

  function setCatalog(newCatalog) {
    catalog = newCatalog;
    store.setState({ ...deriveCatalogState(catalog), isCacheLoaded: true, isDownloading: false });
  }

  async function applyUpdate({ catalog: newCatalog, baseCatalog, changes }) {
    setCatalog(newCatalog);
    // Without a copy the next start fetches the catalog, so a failed write is not reported.
    await writeCatalogCopy(storage, catalog, {
      baseRevision: baseCatalog.revision,
      baseRevisionId: baseCatalog.revisionId,
      documents: [...changes.products, ...changes.categories],
    }).catch(() => evictCatalogCopy(storage));
  }

  /** Unless the page already has the response, the screens render while it arrives. */
  function downloadCatalog() {
    const timer = setTimeout(() => store.setState({ isCacheLoaded: true, isDownloading: true }));
    return fetchCatalog().finally(() => clearTimeout(timer));
  }

  async function loadInitialCatalog() {
    const storedCatalog = await readCatalogCopy(storage).catch(() => null);
    const fetchedCatalog = storedCatalog ? null : await downloadCatalog();
    if (!fetchedCatalog) return setCatalog(storedCatalog ?? EMPTY_CATALOG);
    return applyUpdate({
      catalog: fetchedCatalog,
      baseCatalog: EMPTY_CATALOG,
      changes: fetchedCatalog,
    });
  }

  function loadCache() {
    syncQueue ??= loadInitialCatalog();
    return syncQueue;
  }

  async function fetchRevision(catalogApi, counter) {
    const update = await fetchCatalogUpdate(catalog, counter, catalogApi.fetchChanges);
    if (update) await applyUpdate(update);
  }

  /** Follows the server's revision until the returned function is called. */
  function startSync(catalogApi) {
    const reportSyncError = (syncError) => store.setState({ syncError });
    let latestCounter;
    reportSyncError(null);
    return catalogApi.watchRevision(({ revision, revisionIds, companyRevision, isFromCache }) => {
      store.setState(
        isFromCache ? { isServerReachable: false, isSynced: false } : { isServerReachable: true },
      );
      if (isFromCache) return;
      latestCounter = { revision, revisionIds };
      syncQueue = loadCache()
        .then(() => fetchRevision(catalogApi, latestCounter))
        .then(
          () => store.setState({ isSynced: true, syncError: null, companyRevision }),
          reportSyncError,
        );
    }, reportSyncError);
  }

  return { getState: store.getState, subscribe: store.subscribe, loadCache, startSync };
}
