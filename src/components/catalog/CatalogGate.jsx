/** Renders `children` once a catalog is known, and its loading, offline or error state before. */
import { useCatalog, useCatalogRetry, useIsCatalogKnown } from '../../context/CatalogContext';
import { useDeferredChunk } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { AsyncContent } from '../ui';

/** What a screen shows while it waits for the catalog. */
export function CatalogPlaceholder({ skeleton }) {
  const isCatalogKnown = useIsCatalogKnown();
  const syncError = useCatalog((catalog) => catalog.syncError);
  const retrySync = useCatalogRetry();
  const { loadError, startDeferredLoad } = useDeferredChunk();
  const retry = loadError ? startDeferredLoad : retrySync;
  return (
    <AsyncContent
      resource={{ isLoading: true, error: loadError ?? syncError, retry }}
      skeleton={skeleton}
      offlineHint={isCatalogKnown ? undefined : strings.home.firstStartOfflineHint}
    />
  );
}

export function CatalogGate({ skeleton, children }) {
  return useIsCatalogKnown() ? children : <CatalogPlaceholder skeleton={skeleton} />;
}
