import { getPhoneKey, parseRequestNumber } from '@marmar/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { usePagedSubscription } from '../../state/usePagedSubscription';
import { useStoreSelector } from '../../state/useStoreSelector';
import { useSubscription } from '../../state/useSubscription';
import { createStore } from '../../utils/createStore';

const SEARCH_DELAY_MS = 250;
const DEFAULT_CRITERIA = { searchText: '', status: undefined, isMine: false };

/** A search covers all requests. Text that is neither a phone nor a number matches number 0: none. */
function createInboxQuery({ searchText, status, assigneeId }) {
  if (!searchText) return { filter: { status, assigneeId } };
  const phoneKey = getPhoneKey(searchText);
  if (phoneKey) return { filter: { phoneKey } };
  const sequenceNumber = parseRequestNumber(searchText) ?? 0;
  return { filter: {}, range: { afterCursor: sequenceNumber + 1, endCursor: sequenceNumber } };
}

/** The search text and the filters last as long as the caller, which can outlive the inbox. */
export function useInboxCriteriaStore() {
  return useState(() => createStore(DEFAULT_CRITERIA))[0];
}

/** The inbox's criteria, its live pages and its counts by status. */
export function useInbox(criteriaStore) {
  const { inboxApi, requestApi } = useServices();
  const { user } = useAccount();
  const criteria = useStoreSelector(criteriaStore);
  const typedText = criteria.searchText.trim();
  const [debouncedText, setDebouncedText] = useState(typedText);
  const searchText = typedText && debouncedText;
  const { status } = criteria;
  const assigneeId = criteria.isMine ? user.uid : undefined;

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(typedText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  const { filter, range } = useMemo(
    () => createInboxQuery({ searchText, status, assigneeId }),
    [assigneeId, searchText, status],
  );
  const requests = usePagedSubscription(
    useCallback(
      (pageRange, onData, onError) =>
        requestApi.watchRequestPage(filter, { ...pageRange, ...range }, onData, onError),
      [filter, range, requestApi],
    ),
  );
  const { data: statusCounts } = useSubscription(
    useCallback(
      (onData, onError) => inboxApi.watchStatusCounts(assigneeId, onData, onError),
      [assigneeId, inboxApi],
    ),
  );

  return {
    criteria,
    isSearching: Boolean(searchText),
    requests,
    statusCounts,
    updateCriteria: criteriaStore.setState,
    resetCriteria: () => criteriaStore.setState(DEFAULT_CRITERIA),
    fetchRequests: async () => (range ? (requests.data ?? []) : inboxApi.fetchRequests(filter)),
  };
}
