/**
 * A live list with one listener per page. Only the last page is limited by count. Loading another
 * page pins it to its cursor range, so insertions and removals leave no gap or duplicate, and an
 * item is fetched at most three times however many pages follow.
 */
import { NETWORK_TIMEOUT_MS } from '@marmar/domain/runWithTimeout';
import { createStore } from './createStore';

/**
 * `watchPage({ afterCursor, endCursor, maxCount }, onData, onError)` reports the items after
 * `afterCursor`, through `endCursor` if set and otherwise `maxCount` of them, and returns its
 * unsubscribe function. An item's cursor is its `cursorField`.
 */
export function createPagedSubscription(watchPage, pageSize, cursorField = 'sequenceNumber') {
  const store = createStore({
    items: undefined,
    error: null,
    hasMore: false,
    isLoadingMore: false,
    isRefreshing: false,
  });
  let pages = [];
  let refreshTimer;

  function publishPages() {
    const lastPage = pages.at(-1);
    store.setState({
      items: pages.flatMap((page) => page.items ?? []),
      hasMore: Boolean(lastPage.hasMore),
      isLoadingMore: !lastPage.items,
      isRefreshing: false,
    });
  }

  function stop() {
    clearTimeout(refreshTimer);
    pages.forEach((page) => page.unsubscribe());
    pages = [];
  }

  function handleError(error) {
    stop();
    store.setState({
      error,
      items: undefined,
      hasMore: false,
      isLoadingMore: false,
      isRefreshing: false,
    });
  }

  function appendPage(afterCursor) {
    const page = { afterCursor };
    pages.push(page);
    page.unsubscribe = watchPage(
      { afterCursor, maxCount: pageSize + 1 },
      (items) => {
        page.items = items.slice(0, pageSize);
        page.hasMore = items.length > pageSize;
        publishPages();
      },
      handleError,
    );
  }

  function start() {
    stop();
    store.setState({ error: null });
    appendPage();
  }

  function loadMore() {
    const page = pages.at(-1);
    if (!page?.hasMore) return;
    const endCursor = page.items.at(-1)[cursorField];
    page.unsubscribe();
    page.unsubscribe = watchPage(
      { afterCursor: page.afterCursor, endCursor },
      (items) => {
        page.items = items;
        publishPages();
      },
      handleError,
    );
    appendPage(endCursor);
    publishPages();
  }

  /** Restarts at the first page, and keeps the current items until it arrives. */
  function refresh() {
    store.setState({ isRefreshing: true });
    start();
    refreshTimer = setTimeout(() => store.setState({ isRefreshing: false }), NETWORK_TIMEOUT_MS);
  }

  return { store, start, stop, loadMore, refresh };
}
