import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';
import { summarizeStats } from '../../utils/report/summarizeStats';

/** Follows the report of a memoized `period`. */
export function useReport(period) {
  const { reportApi } = useServices();
  return useSubscription(
    useCallback(
      (onData, onError) =>
        reportApi.watchDailyStats(
          period,
          (dailyStats) => onData(summarizeStats(dailyStats, period)),
          onError,
        ),
      [period, reportApi],
    ),
  );
}
