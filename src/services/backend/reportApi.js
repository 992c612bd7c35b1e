/** The report, which reads one document per day, and the requests behind it for an export. */
import { getCairoTimeRange } from '@marmar/domain/dates';
import { indexById } from '@marmar/domain/mergeById';
import { collection, collectionGroup, query, where } from 'firebase/firestore';

import { fetchDocumentsInBatches, fetchQuery, watchQuery } from './documents';
import { getInternalReference } from './requestApi';

export function createReportApi({ firestore, migrations }) {
  const { migrateInternal, migrateRequest, migrateSaleOutcome } = migrations;
  function mergeStaffDocument(storedRequest, storedInternal) {
    const { request, internal } = migrateSaleOutcome({
      request: storedRequest,
      internal: migrateInternal(storedInternal ?? {}),
    });
    return { ...internal, ...request };
  }

  return {
    watchDailyStats: ({ startDate, endDate }, onData, onError) =>
      watchQuery(
        query(
          collection(firestore, 'dailyStats'),
          where('date', '>=', startDate),
          where('date', '<=', endDate),
        ),
        onData,
        onError,
      ),
    /** Resolves to the numbered requests that the report of `period` covers, newest first. */
    async fetchPeriodRequests(period) {
      const { startTime, endTime } = getCairoTimeRange(period);
      const requests = await fetchQuery(
        query(
          collection(firestore, 'requests'),
          where('createdAt', '>=', startTime),
          where('createdAt', '<', endTime),
        ),
      );
      return requests
        .filter((request) => request.number)
        .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
        .map(migrateRequest);
    },
    async mergeStaffDocuments(requests) {
      const internals = await fetchDocumentsInBatches(
        requests.map(({ id }) => getInternalReference(firestore, id)),
        (batch) => query(collectionGroup(firestore, 'internal'), where('__name__', 'in', batch)),
      );
      return requests.map((request, index) => mergeStaffDocument(request, internals[index]));
    },
    /** Resolves to a Map of id to `{ name, isFormer }`, for current and removed staff. */
    async fetchMembers() {
      const [formerMembers, members] = await Promise.all([
        fetchQuery(collection(firestore, 'formerStaff')),
        fetchQuery(collection(firestore, 'staffProfiles')),
      ]);
      return indexById([
        ...formerMembers.map((member) => ({ ...member, isFormer: true })),
        ...members,
      ]);
    },
  };
}
