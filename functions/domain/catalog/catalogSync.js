/**
 * Brings a copy of the catalog up to `counters/catalog`, on a device and on the server. Revision
 * numbers repeat after a backup is restored, so each revision also has a random id. The counter
 * lists the latest ones in `revisionIds`, newest first. Revisions written by 1.1.0 have none.
 */
import { mergeById } from '../mergeById.js';

export const MAX_REVISION_ID_COUNT = 100;
export const EMPTY_CATALOG = { revision: null, products: [], categories: [] };

/** Returns the counter's fields after one more write. */
export const advanceCounter = ({ revision = 0, revisionIds = [] }, revisionId) => ({
  revision: revision + 1,
  revisionIds: [revisionId, ...revisionIds].slice(0, MAX_REVISION_ID_COUNT),
});

function isInHistory(catalog, { revision, revisionIds = [] }) {
  const index = revision - catalog.revision;
  const isListed = catalog.revision !== null && index >= 0 && index < MAX_REVISION_ID_COUNT;
  return isListed && revisionIds[index] === catalog.revisionId;
}

/**
 * Resolves to `{ catalog, baseCatalog, changes }`, or to null when `catalog` is current. A copy that
 * is not in the counter's history is replaced: `fetchChanges` then gets an `afterRevision` of null.
 */
export async function fetchCatalogUpdate(catalog, counter, fetchChanges) {
  const baseCatalog = isInHistory(catalog, counter) ? catalog : EMPTY_CATALOG;
  if (baseCatalog.revision === counter.revision) return null;
  const changes = await fetchChanges(baseCatalog.revision, counter.revision);
  return {
    baseCatalog,
    changes,
    catalog: {
      revision: counter.revision,
      revisionId: counter.revisionIds?.[0],
      products: mergeById(baseCatalog.products, changes.products),
      categories: mergeById(baseCatalog.categories, changes.categories),
    },
  };
}
