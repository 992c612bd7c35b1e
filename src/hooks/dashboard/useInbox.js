import { getDueHour } from '@marmar/domain';
import { useCallback, useMemo, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../state/useStoreSelector';
import { useSubscription } from '../../state/useSubscription';
import { createSearchSources, createViewSource } from '../../utils/createInboxSources';
import { createStore } from '../../utils/createStore';
import { useDebouncedValue } from '../useDebouncedValue';
import { useNow } from '../useNow';
import { useInboxEntries } from './useInboxEntries';

const DEFAULT_CRITERIA = { searchText: '', view: 'all', isMine: false };

const prependItems = (firstItems, items) => [
  ...firstItems,
  ...items.filter((item) => !firstItems.some(({ id }) => id === item.id)),
];

function prependResource(pinnedResource, resource) {
  if (!pinnedResource.data) return pinnedResource;
  return { ...resource, data: resource.data && prependItems(pinnedResource.data, resource.data) };
}

/** The search text and the filters last as long as the caller, which can outlive the inbox. */
export function useInboxCriteriaStore() {
  return useState(() => createStore(DEFAULT_CRITERIA))[0];
}

/** The inbox's criteria, its live pages and the count of each view. */
export function useInbox(criteriaStore) {
  const { inboxApi, inboxEntryApi, migrationApi } = useServices();
  const { user } = useAccount();
  const criteria = useStoreSelector(criteriaStore);
  const typedText = criteria.searchText.trim();
  const debouncedText = useDebouncedValue(typedText);
  const searchText = typedText && debouncedText;
  const { view } = criteria;
  const assigneeId = criteria.isMine ? user.uid : undefined;
  const isMigrated = useSubscription(migrationApi.watchIsComplete).data ?? true;
  const dueHour = getDueHour(new Date(useNow()));
  // No other list restarts when the hour changes.
  const listDueHour = !searchText && view === 'followUp' ? dueHour : undefined;

  const { source, pinnedSource } = useMemo(
    () =>
      searchText
        ? createSearchSources(searchText)
        : { source: createViewSource({ view, assigneeId, dueHour: listDueHour }) },
    [assigneeId, listDueHour, searchText, view],
  );
  const listEntries = useInboxEntries(source, isMigrated);
  const pinnedEntries = useInboxEntries(pinnedSource, isMigrated);
  const entries = pinnedSource ? prependResource(pinnedEntries, listEntries) : listEntries;
  const { data: viewCounts = {} } = useSubscription(
    useCallback(
      (onData, onError) =>
        inboxEntryApi.watchViewCounts({ assigneeId, dueHour, isMigrated }, onData, onError),
      [assigneeId, dueHour, inboxEntryApi, isMigrated],
    ),
  );

  async function fetchRequests() {
    if (source.filter && !searchText) return inboxApi.fetchRequests(source.filter);
    return inboxEntryApi.fetchRequests(await fetchEntries());
  }

  /** The loaded entries, and the others of the list up to `maxCount`. */
  async function fetchEntries(maxCount) {
    const otherEntries = await inboxEntryApi.fetchEntries(source.selector, maxCount);
    return prependItems(entries.data ?? [], otherEntries);
  }

  return {
    criteria,
    isSearching: Boolean(searchText),
    isMigrated,
    entries,
    viewCounts,
    updateCriteria: criteriaStore.setState,
    resetCriteria: () => criteriaStore.setState(DEFAULT_CRITERIA),
    fetchEntries,
    fetchRequests,
  };
}
