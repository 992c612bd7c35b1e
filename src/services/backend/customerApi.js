/** What staff read and do about one customer. */
import { MAX_HISTORY_REQUEST_COUNT } from '@marmar/domain/inbox/inboxLimits';
import { getRequestContact, isFinalStatus } from '@marmar/domain/requests/requestStatus';
import { getDocFromServer, limit } from 'firebase/firestore';

import { fetchQuery } from './documents';
import { createRequestQuery, getInternalReference } from './requestApi';

export function createCustomerApi({ firestore, callFunction, migrations }) {
  const { migrateRequest, migrateSaleOutcome } = migrations;
  async function fetchLatestRequests(filter) {
    // One more for the excluded request, and one to tell whether others exist.
    const latestRequests = createRequestQuery(
      firestore,
      filter,
      limit(MAX_HISTORY_REQUEST_COUNT + 2),
    );
    return (await fetchQuery(latestRequests)).map(migrateRequest);
  }

  async function addOutcome(request) {
    if (!isFinalStatus(request.status)) return request;
    const snapshot = await getDocFromServer(getInternalReference(firestore, request.id));
    const { saleOutcome, isSpam } = migrateSaleOutcome({
      request,
      internal: snapshot.data() ?? {},
    }).internal;
    return { ...request, saleOutcome, isSpam };
  }

  return {
    /**
     * Resolves to `{ requests, hasMore, contact }`: the newest requests of a phone or an account,
     * neither spam nor replaced, each with its `saleOutcome`, and the newest one's contact details.
     */
    async fetchHistory({ phoneKey, userId, excludedId }) {
      const filters = userId ? [{ phoneKey }, { userId }] : [{ phoneKey }];
      const pages = await Promise.all(filters.map(fetchLatestRequests));
      const candidates = [...new Map(pages.flat().map((request) => [request.id, request])).values()]
        .filter(({ id }) => id !== excludedId)
        .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
      const latestRequests = await Promise.all(
        candidates.slice(0, MAX_HISTORY_REQUEST_COUNT).map(addOutcome),
      );
      const requests = latestRequests.filter(
        ({ isSpam, replacedByRequestId }) => !isSpam && !replacedByRequestId,
      );
      return {
        requests,
        hasMore: candidates.length > MAX_HISTORY_REQUEST_COUNT,
        contact: requests[0] && {
          city: requests[0].projectCity,
          ...getRequestContact(requests[0]),
        },
      };
    },
    /** `{ requestId }` -> `{ erasedCount }`. Admin only. */
    eraseGuest: (data) => callFunction('eraseGuest', data),
  };
}
