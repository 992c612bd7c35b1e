import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import { CATALOG_PATH } from '@marmar/domain/webPaths';

const CATALOG_TIMEOUT_MS = 30_000;

async function requestCatalog() {
  if (!('hasCatalogEndpoint' in document.documentElement.dataset)) return null;
  const response = await fetch(CATALOG_PATH);
  return response.ok ? response.json() : null;
}

/** The returned function makes one request. It resolves to null on a static server or a failure. */
export function createCatalogFetcher() {
  let catalogPromise = null;
  return () =>
    (catalogPromise ??= runWithTimeout(requestCatalog(), CATALOG_TIMEOUT_MS).catch(() => null));
}
