import { getCairoTimeRange } from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { readRequest } from '../requests/requestDocuments.js';
import { replaceDailyStats } from './dailyStats.js';

/**
 * Rebuilds the counters of `date` from its requests, since version 1.1.0 counted none by assignee.
 * The transaction reads every request, so a concurrent change is counted exactly once.
 */
export function recountDailyStats(date, dependencies) {
  const { firestore } = dependencies;
  const { startTime, endTime } = getCairoTimeRange({ startDate: date, endDate: date });
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      firestore
        .collection('requests')
        .where('createdAt', '>=', startTime)
        .where('createdAt', '<', endTime)
        .select('number'),
    );
    const results = await awaitAll(
      docs
        .filter((snapshot) => snapshot.get('number'))
        .map(({ id }) => readRequest(transaction, id, dependencies)),
    );
    const records = results.map(({ request, internal }) => ({ ...internal, ...request }));
    replaceDailyStats(transaction, { date, records }, dependencies);
  });
}
