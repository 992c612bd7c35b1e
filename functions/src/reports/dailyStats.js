/**
 * `dailyStats/{date}` sums the counters of the requests created on that Cairo date, so all figures
 * of a period describe the same requests. Values are integers and an absent key is 0. A document
 * has one key per requested product, however many requests there are.
 */
import { getCairoDate, getLatestOffer } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';

/** The first status change by staff. A request that staff entered has no response time. */
function listResponseCounters([creation, firstChange]) {
  if (creation.byStaffId || !firstChange?.byStaffId) return [];
  return [
    ['respondedCount', 1],
    ['responseTimeMs', firstChange.at.toMillis() - creation.at.toMillis()],
  ];
}

const convertToPiastres = (amount) => Math.round(amount * 100);

/** Version 1.1.0 left a copied request open, marked it `isSuperseded`, and counted the copy's offer. */
function listSaleCounters(offer, { saleOutcome, isSuperseded }) {
  const isWon = saleOutcome?.result === 'won';
  const counters = [];
  if (offer && (isWon || !isSuperseded))
    counters.push(['offeredCount', 1], ['offeredPiastres', convertToPiastres(offer.total)]);
  if (isWon) counters.push(['wonCount', 1], ['wonPiastres', convertToPiastres(saleOutcome.amount)]);
  if (saleOutcome?.result === 'lost') counters.push([`lossReasonCounts.${saleOutcome.reason}`, 1]);
  return counters;
}

/** Returns what one request contributes, as `[fieldPath, value]` pairs. */
function listCounters(request) {
  if (request.isSpam) return [];
  // The copy is counted in its place. Staff entered that, so it has no response time of its own.
  if (request.replacedByRequestId) return listResponseCounters(request.statusHistory);
  const productIds = new Set(request.items.map((line) => line.productId));
  return [
    ['requestCount', 1],
    [`statusCounts.${request.status}`, 1],
    ...[...productIds].map((productId) => [`productCounts.${productId}`, 1]),
    ...listResponseCounters(request.statusHistory),
    ...listSaleCounters(getLatestOffer(request), request),
  ];
}

/**
 * Adds the difference between two states of a request, each with the `saleOutcome` and
 * `isSuperseded` of its internal document. `before` is null for a new request. It only writes, so
 * it takes no read lock on the day's document.
 */
export function updateDailyStats(transaction, { before, after }, { firestore }) {
  const deltas = new Map(listCounters(after));
  for (const [fieldPath, value] of before ? listCounters(before) : []) {
    deltas.set(fieldPath, (deltas.get(fieldPath) ?? 0) - value);
  }

  const date = getCairoDate(after.createdAt.toDate());
  const fields = { date };
  for (const [fieldPath, delta] of deltas) {
    if (delta === 0) continue;
    const [name, key] = fieldPath.split('.');
    const increment = FieldValue.increment(delta);
    fields[name] = key ? { ...fields[name], [key]: increment } : increment;
  }
  transaction.set(firestore.doc(`dailyStats/${date}`), fields, { merge: true });
}
