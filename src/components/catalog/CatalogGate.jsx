/** Renders `children` once a catalog is known, and its loading, offline or error state before. */
import { useCatalog, useCatalogRetry } from '../../context/CatalogContext';
import { useDeferredChunk } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { AsyncContent } from '../ui';

export function CatalogGate({ skeleton, children }) {
  const isLoading = useCatalog((catalog) => catalog.revision === null);
  const syncError = useCatalog((catalog) => catalog.syncError);
  const retrySync = useCatalogRetry();
  const { loadError, startDeferredLoad } = useDeferredChunk();
  const error = isLoading ? (loadError ?? syncError) : null;
  const retry = loadError ? startDeferredLoad : retrySync;
  return (
    <AsyncContent
      resource={{ isLoading, error, retry }}
      skeleton={skeleton}
      offlineHint={strings.home.firstStartOfflineHint}
    >
      {() => children}
    </AsyncContent>
  );
}
