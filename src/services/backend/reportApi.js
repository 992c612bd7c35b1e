/** The report, which reads one document per day, and the requests behind it for an export. */
import { getCairoTimeRange } from '@marmar/domain/dates';
import { indexById } from '@marmar/domain/mergeById';
import { collection, query, where } from 'firebase/firestore';

import { fetchDocument, fetchQuery, watchQuery } from './documents';
import { getInternalReference } from './requestApi';

const CONCURRENT_READ_COUNT = 100;

export function createReportApi({ firestore, migrations }) {
  const { migrateInternal, migrateRequest, migrateSaleOutcome } = migrations;
  async function mergeStaffDocument(storedRequest) {
    const storedInternal = await fetchDocument(getInternalReference(firestore, storedRequest.id));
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
      const records = [];
      for (let index = 0; index < requests.length; index += CONCURRENT_READ_COUNT) {
        const batch = requests.slice(index, index + CONCURRENT_READ_COUNT);
        records.push(...(await Promise.all(batch.map(mergeStaffDocument))));
      }
      return records;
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
