/** Sums of the `sales` counters of `getRequestFigures`, for the report and for the export. */
export const sumField = (records, field) =>
  records.reduce((sum, record) => sum + (record[field] ?? 0), 0);

/** `winRate` is null while no request is decided. */
export function summarizeSales(salesList, lostCount = sumField(salesList, 'lostCount')) {
  const wonCount = sumField(salesList, 'wonCount');
  const decidedCount = wonCount + lostCount;
  return {
    requestCount: sumField(salesList, 'requestCount'),
    offeredCount: sumField(salesList, 'offeredCount'),
    offeredValue: sumField(salesList, 'offeredPiastres') / 100,
    wonCount,
    wonValue: sumField(salesList, 'wonPiastres') / 100,
    decidedCount,
    winRate: decidedCount > 0 ? wonCount / decidedCount : null,
  };
}

/** Sums `[[assigneeKey, sales]]` into one row per assignee who has a request, best seller first. */
export function summarizeSalespeople(entries) {
  const assigneeKeys = [...new Set(entries.map(([assigneeKey]) => assigneeKey))].sort();
  return assigneeKeys
    .map((assigneeKey) => ({
      assigneeKey,
      ...summarizeSales(entries.filter(([key]) => key === assigneeKey).map(([, sales]) => sales)),
    }))
    .filter(({ requestCount }) => requestCount !== 0)
    .sort(
      (first, second) =>
        second.wonValue - first.wonValue || second.offeredValue - first.offeredValue,
    );
}
