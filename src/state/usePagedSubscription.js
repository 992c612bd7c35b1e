import { useEffect, useMemo } from 'react';

import { createPagedSubscription } from '../utils/createPagedSubscription';
import { useErrorReport } from './errorReporting';
import { useStoreSelector } from './useStoreSelector';

const PAGE_SIZE = 20;

/**
 * The `resource` of a PagedList. `watchPage` is null to wait, or a memoized function such as
 * `(range, onData, onError) => requestApi.watchRequestPage(filter, range, onData, onError)`.
 */
export function usePagedSubscription(watchPage, cursorField) {
  const subscription = useMemo(
    () => createPagedSubscription(watchPage, PAGE_SIZE, cursorField),
    [cursorField, watchPage],
  );
  const { items, ...state } = useStoreSelector(subscription.store);
  useErrorReport(state.error);

  useEffect(() => {
    if (watchPage) subscription.start();
    return subscription.stop;
  }, [subscription, watchPage]);

  return {
    ...state,
    data: items,
    isLoading: !items && !state.error,
    retry: subscription.start,
    refresh: subscription.refresh,
    loadMore: subscription.loadMore,
  };
}
