/**
 * `dailyStats/{date}` sums the counters of the requests created on that Cairo date, so all figures
 * of a period describe the same requests. Values are integers and an absent key is 0. A document
 * has one key per requested product and per assignee, however many requests there are.
 */
import { getCairoDate, getRequestFigures } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';

/** The first status change by staff. A request that staff entered has no response time. */
function listResponseCounters([creation, firstChange]) {
  if (creation.byStaffId || !firstChange?.byStaffId) return [];
  return [
    ['respondedCount', 1],
    ['responseTimeMs', firstChange.at.toMillis() - creation.at.toMillis()],
  ];
}

/** Returns what a request, merged with its staff document, contributes as `[fieldPath, value]`. */
function listCounters(record) {
  if (record.isSpam) return [];
  const { assigneeKey, lossReason, sales } = getRequestFigures(record);
  const responseCounters = listResponseCounters(record.statusHistory);
  // A replaced request keeps its response time, since its copy has none.
  if (sales.requestCount === 0) return responseCounters;
  const { lostCount, ...totals } = sales;
  const productIds = new Set(record.items.map((line) => line.productId));
  return [
    ...Object.entries(totals),
    ...Object.entries(sales).map(([name, value]) => [
      `salesByAssignee.${assigneeKey}.${name}`,
      value,
    ]),
    ...(lossReason ? [[`lossReasonCounts.${lossReason}`, lostCount]] : []),
    [`statusCounts.${record.status}`, 1],
    ...[...productIds].map((productId) => [`productCounts.${productId}`, 1]),
    ...responseCounters,
  ];
}

/** Sums `counters` by path into nested fields of `convertSum(sum)`. A sum of 0 is omitted. */
function sumCounters(counters, convertSum = (sum) => sum) {
  const sums = new Map();
  for (const [fieldPath, value] of counters)
    sums.set(fieldPath, (sums.get(fieldPath) ?? 0) + value);
  const fields = {};
  for (const [fieldPath, sum] of sums) {
    if (sum === 0) continue;
    const keys = fieldPath.split('.');
    const parent = keys.slice(0, -1).reduce((map, key) => (map[key] ??= {}), fields);
    parent[keys.at(-1)] = convertSum(sum);
  }
  return fields;
}

/**
 * Adds the difference between two states of a request, each merged with its staff document.
 * `before` is null for a new request. It only writes, so it takes no read lock on the day's document.
 */
export function updateDailyStats(transaction, { before, after }, { firestore }) {
  const removedCounters = before ? listCounters(before) : [];
  const increments = sumCounters(
    [...listCounters(after), ...removedCounters.map(([fieldPath, value]) => [fieldPath, -value])],
    (delta) => FieldValue.increment(delta),
  );
  const date = getCairoDate(after.createdAt.toDate());
  transaction.set(firestore.doc(`dailyStats/${date}`), { date, ...increments }, { merge: true });
}

export function replaceDailyStats(transaction, { date, records }, { firestore }) {
  const counts = sumCounters(records.flatMap(listCounters));
  transaction.set(firestore.doc(`dailyStats/${date}`), { date, ...counts });
}
