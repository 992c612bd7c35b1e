import { summarizeRequest, summarizeStones } from '@marmar/domain';
import { useCallback, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePagedSubscription } from '../../state/usePagedSubscription';
import { useSubscription } from '../../state/useSubscription';

const convertToEntry = (request) => ({
  ...summarizeRequest(request),
  id: request.id,
  stones: summarizeStones(request.items, new Map()),
});

/** The live pages of a source of `createInboxSources`, which may be undefined. */
export function useInboxEntries(source, isMigrated) {
  const { inboxEntryApi, requestApi } = useServices();
  const watchPage = useMemo(() => {
    if (!source) return null;
    const { selector, filter, range } = source;
    if (isMigrated || !filter)
      return (...parameters) => inboxEntryApi.watchEntryPage(selector, ...parameters);
    return (pageRange, onData, onError) =>
      requestApi.watchRequestPage(
        filter,
        { ...pageRange, ...range },
        (requests) => onData(requests.map(convertToEntry)),
        onError,
      );
  }, [inboxEntryApi, isMigrated, requestApi, source]);
  return usePagedSubscription(
    watchPage,
    source?.selector.view === 'followUp' ? 'dueKey' : undefined,
  );
}

/** The live entry of `request`, or a nullish value until it is loaded and migrated. */
export function useInboxEntry({ sequenceNumber }) {
  const { inboxEntryApi } = useServices();
  return useSubscription(
    useCallback(
      (onData, onError) => inboxEntryApi.watchEntry(sequenceNumber, onData, onError),
      [inboxEntryApi, sequenceNumber],
    ),
  ).data;
}
