/** Staff-only reads of `inboxEntries`. An entry's `id` is that of its request. */
import { REQUEST_STATUSES } from '@marmar/domain/constants';
import { getInboxEntryId } from '@marmar/domain/inbox/inboxEntryId';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { retryWithBackoff } from '../../utils/retryWithBackoff';
import {
  createPageConstraints,
  fetchDocumentsInBatches,
  fetchQuery,
  watchDocument,
  watchQuery,
} from './documents';
import { createRequestQuery } from './requestApi';

// Firestore bills a count as one read per 1,000 index entries.
const MAX_VIEW_COUNT = 1000;
const RECOUNT_DELAY_MS = 1000;

const convertEntry = (entry) => entry && { ...entry, id: entry.requestId };

async function fetchCount([view, viewQuery]) {
  const { count } = (await getCountFromServer(query(viewQuery, limit(MAX_VIEW_COUNT)))).data();
  return [view, { count, isCapped: count === MAX_VIEW_COUNT }];
}

/**
 * A `selector` is `{ view, assigneeId, dueHour }`, `{ searchKeys, includesSpam }` or
 * `{ sequenceNumber }`. A view is all, followUp, flagged, spam or a status.
 */
export function createInboxEntryApi({ firestore, migrations }) {
  const { migrateRequest } = migrations;
  const entries = collection(firestore, 'inboxEntries');
  const createQuery = (constraints) => query(entries, ...constraints.filter(Boolean));

  function createEntryQuery({ view, assigneeId, dueHour, sequenceNumber, ...search }) {
    const assigneeFilter = assigneeId && where('assigneeId', '==', assigneeId);
    if (view === 'followUp') {
      const dueFilter = where('dueKey', '<', `${dueHour}~`);
      return createQuery([assigneeFilter, dueFilter, orderBy('dueKey', 'desc')]);
    }
    if (view === 'flagged') {
      return createQuery([
        where('isInBurst', '==', true),
        where('isUnhandled', '==', true),
        orderBy('__name__'),
      ]);
    }
    if (sequenceNumber !== undefined)
      return createQuery([where('sequenceNumber', '==', sequenceNumber)]);
    return createQuery([
      assigneeFilter,
      REQUEST_STATUSES.includes(view) && where('status', '==', view),
      !search.includesSpam && where('isSpam', '==', view === 'spam'),
      ...(search.searchKeys ?? []).map((key) => where(`searchKeys.${key}`, '==', true)),
      orderBy('__name__'),
    ]);
  }

  /** Until the migration is complete, only `requests` has every request of a status. */
  const listViewQueries = ({ isMigrated, assigneeId, dueHour }) =>
    ['followUp', 'flagged', 'spam', ...REQUEST_STATUSES].map((view) => [
      view,
      !isMigrated && REQUEST_STATUSES.includes(view)
        ? createRequestQuery(firestore, { status: view, assigneeId })
        : createEntryQuery({ view, assigneeId, dueHour }),
    ]);

  return {
    async fetchEntries(selector, maxCount) {
      const constraints = maxCount ? [limit(maxCount)] : [];
      const page = await fetchQuery(query(createEntryQuery(selector), ...constraints));
      return page.map(convertEntry);
    },
    async fetchRequests(entryList) {
      const requests = await fetchDocumentsInBatches(
        entryList.map(({ id }) => doc(firestore, 'requests', id)),
        (batch) => query(collection(firestore, 'requests'), where('__name__', 'in', batch)),
      );
      return requests.map(migrateRequest);
    },
    /** Reports null for a request that is not migrated yet. */
    watchEntry: (sequenceNumber, onData, onError) =>
      watchDocument(
        doc(entries, getInboxEntryId(sequenceNumber)),
        (entry) => onData(convertEntry(entry)),
        onError,
      ),
    /** A cursor of `range` is a `dueKey` in the followUp view, and otherwise a `sequenceNumber`. */
    watchEntryPage(selector, range, onData, onError) {
      const convertCursor = selector.view === 'followUp' ? undefined : getInboxEntryId;
      return watchQuery(
        query(createEntryQuery(selector), ...createPageConstraints(range, convertCursor)),
        (page) => onData(page.map(convertEntry)),
        onError,
      );
    },
    /** Reports `{ [view]: { count, isCapped } }`, and again after any entry has changed. */
    watchViewCounts(options, onData, onError) {
      const startCount = () =>
        retryWithBackoff(async (signal) => {
          const counts = await Promise.all(listViewQueries(options).map(fetchCount));
          if (!signal.aborted) onData(Object.fromEntries(counts));
        });
      let abortCount = null;
      let timer = null;

      function scheduleCount() {
        timer ??= setTimeout(
          () => {
            timer = null;
            abortCount?.();
            abortCount = startCount();
          },
          abortCount ? RECOUNT_DELAY_MS : 0,
        );
      }

      // An aggregation cannot be listened to, so the last changed entry is the signal.
      const latestChange = query(entries, orderBy('changedAt', 'desc'), limit(1));
      const unsubscribe = watchQuery(latestChange, scheduleCount, onError);
      return () => {
        unsubscribe();
        clearTimeout(timer);
        abortCount?.();
      };
    },
  };
}
