import { splitPeriod } from './periods';

const TOP_PRODUCT_COUNT = 8;

const sumField = (records, field) => records.reduce((sum, record) => sum + (record[field] ?? 0), 0);

/** Sums a map field over all days into `[{ key, count }]`, highest count first and none of 0. */
function rankCounts(dailyStats, field) {
  const counts = new Map();
  for (const stats of dailyStats) {
    for (const [key, count] of Object.entries(stats[field] ?? {})) {
      counts.set(key, (counts.get(key) ?? 0) + count);
    }
  }
  return Array.from(counts, ([key, count]) => ({ key, count }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Computes the report from the `dailyStats` documents of `period`. A ratio without data is null. */
export function summarizeStats(dailyStats, period) {
  const wonCount = sumField(dailyStats, 'wonCount');
  const respondedCount = sumField(dailyStats, 'respondedCount');
  const lossReasons = rankCounts(dailyStats, 'lossReasonCounts');
  const decidedCount = wonCount + sumField(lossReasons, 'count');
  const { interval, periods } = splitPeriod(period);
  return {
    requestCount: sumField(dailyStats, 'requestCount'),
    statusCounts: Object.fromEntries(
      rankCounts(dailyStats, 'statusCounts').map(({ key, count }) => [key, count]),
    ),
    offeredCount: sumField(dailyStats, 'offeredCount'),
    offeredValue: sumField(dailyStats, 'offeredPiastres') / 100,
    wonCount,
    wonValue: sumField(dailyStats, 'wonPiastres') / 100,
    decidedCount,
    winRate: decidedCount > 0 ? wonCount / decidedCount : null,
    meanResponseTimeMs:
      respondedCount > 0 ? sumField(dailyStats, 'responseTimeMs') / respondedCount : null,
    lossReasons,
    topProducts: rankCounts(dailyStats, 'productCounts').slice(0, TOP_PRODUCT_COUNT),
    interval,
    series: periods.map(({ startDate, endDate }) => ({
      startDate,
      endDate,
      count: sumField(
        dailyStats.filter(({ date }) => date >= startDate && date <= endDate),
        'requestCount',
      ),
    })),
  };
}
