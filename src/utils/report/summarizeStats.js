import { splitPeriod } from './periods';
import { sumField, summarizeSales, summarizeSalespeople } from './summarizeSales';

const TOP_PRODUCT_COUNT = 8;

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
  const respondedCount = sumField(dailyStats, 'respondedCount');
  const lossReasons = rankCounts(dailyStats, 'lossReasonCounts');
  const sales = summarizeSales(dailyStats, sumField(lossReasons, 'count'));
  const salespeople = summarizeSalespeople(
    dailyStats.flatMap((stats) => Object.entries(stats.salesByAssignee ?? {})),
  );
  const { interval, periods } = splitPeriod(period);
  return {
    ...sales,
    // Null until the migration has recounted the days that version 1.1.0 wrote.
    salespeople: sumField(salespeople, 'requestCount') === sales.requestCount ? salespeople : null,
    statusCounts: Object.fromEntries(
      rankCounts(dailyStats, 'statusCounts').map(({ key, count }) => [key, count]),
    ),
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
