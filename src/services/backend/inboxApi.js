/** Staff-only reads of requests. */
import { migrateInternal, migrateRequest, REQUEST_STATUSES } from '@marmar/domain';
import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';

import { retryWithBackoff } from '../../utils/retryWithBackoff';
import { convertDocument, watchDocument, watchQuery } from './documents';
import { createRequestQuery } from './requestApi';

// Firestore bills a count as one read per 1,000 index entries.
const MAX_STATUS_COUNT = 1000;
const EXPORT_PAGE_SIZE = 500;
// More than one, because concurrent writes can commit out of `updatedAt` order.
const WATCHED_CHANGE_COUNT = 10;
const RECOUNT_DELAY_MS = 1000;

export function createInboxApi({ firestore }) {
  async function fetchStatusCount(filter) {
    const snapshot = await getCountFromServer(
      createRequestQuery(firestore, filter, limit(MAX_STATUS_COUNT)),
    );
    const { count } = snapshot.data();
    return [filter.status, { count, isCapped: count === MAX_STATUS_COUNT }];
  }

  return {
    /** Reports `{ [status]: { count, isCapped } }`, and again after any request has changed. */
    watchStatusCounts(assigneeId, onData, onError) {
      const startCount = () =>
        retryWithBackoff(async (signal) => {
          const entries = await Promise.all(
            REQUEST_STATUSES.map((status) => fetchStatusCount({ status, assigneeId })),
          );
          if (!signal.aborted) onData(Object.fromEntries(entries));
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

      // An aggregation cannot be listened to, so the last updated requests are the signal.
      const latestChange = query(
        collection(firestore, 'requests'),
        orderBy('updatedAt', 'desc'),
        limit(WATCHED_CHANGE_COUNT),
      );
      const unsubscribe = watchQuery(latestChange, scheduleCount, onError);
      return () => {
        unsubscribe();
        clearTimeout(timer);
        abortCount?.();
      };
    },
    /** Resolves to every request that matches `filter`, newest first. */
    async fetchRequests(filter) {
      const requests = [];
      let page;
      do {
        const cursor = page ? [startAfter(page.docs.at(-1))] : [];
        page = await getDocsFromServer(
          createRequestQuery(firestore, filter, ...cursor, limit(EXPORT_PAGE_SIZE)),
        );
        requests.push(...page.docs.map(convertDocument).map(migrateRequest));
      } while (page.size === EXPORT_PAGE_SIZE);
      return requests;
    },
    /** A missing document is reported as revision 0. */
    watchInternalDocument: (requestId, onData, onError) =>
      watchDocument(
        doc(firestore, 'requests', requestId, 'internal', 'staff'),
        (internal) => onData(migrateInternal(internal ?? { revision: 0 })),
        onError,
      ),
  };
}
