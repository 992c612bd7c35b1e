import { listLineProductIds } from '@marmar/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useBrowsingLists } from '../../context/BrowsingListsContext';
import { useCatalog, useCatalogStore } from '../../context/CatalogContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { prefetchThumbnails } from '../../services/prefetchThumbnails';
import { useErrorReporter } from '../../state/errorReporting';
import { recordActivity, waitUntilIdle } from '../../utils/appActivity';
import { queryCatalog } from '../../utils/search';
import { useIndexBuilder } from './useSearchIndex';

/** Prefetches the user's own stones, then the categories, then the catalog in its default order. */
export function useThumbnailPrefetch() {
  const { mediaStore } = useServices();
  const { compareSelection, favorites } = useBrowsingLists();
  const { getLines } = useQuoteCartActions();
  const catalogStore = useCatalogStore();
  const indexBuilder = useIndexBuilder();
  const reportError = useErrorReporter();
  const isSynced = useCatalog((catalog) => catalog.isSynced);
  const canPrefetch = useIsOnline() && isSynced;
  const [requestedUrls] = useState(() => new Set());

  const listUrls = useEffectEvent(() => {
    const { categories, productsById } = catalogStore.getState();
    const ownProductIds = [
      ...getLines().flatMap(listLineProductIds),
      ...compareSelection.getState().value,
      ...favorites.getState().value,
    ];
    return [
      ...ownProductIds.map((id) => productsById.get(id)?.imageKeys[0]),
      ...categories.map((category) => category.imageKey),
      ...queryCatalog(indexBuilder.getIndex(), '').map((product) => product.imageKeys[0]),
    ]
      .filter(Boolean)
      .map((imageKey) => mediaStore.urlFor(imageKey, 'thumbnail'));
  });

  useEffect(() => {
    if (!canPrefetch) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    // The screens are about to request the images of the catalog that has just arrived.
    recordActivity();
    waitUntilIdle()
      .then(() => signal.aborted || prefetchThumbnails(listUrls(), { requestedUrls, signal }))
      .catch(reportError);
    return () => controller.abort();
  }, [canPrefetch, reportError, requestedUrls]);
}
