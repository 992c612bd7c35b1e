/** Report data: one document per day, whatever the number of requests. */
import { collection, query, where } from 'firebase/firestore';

import { watchQuery } from './documents';

export function createReportApi({ firestore }) {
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
  };
}
