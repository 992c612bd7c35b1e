/** Writes of a request that the reports count. Each keeps the day's counters equal to the documents. */
import { omitUndefined } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { updateDailyStats } from '../reports/dailyStats.js';
import { updateInternal, updateRequest } from './requestDocuments.js';

/** Returns `{ before, after, internalRevision }`, with the request around the write. Only writes. */
export function applyRequestChange(
  transaction,
  { request, internal },
  { requestChanges, internalChanges },
  dependencies,
) {
  const after = updateRequest(transaction, request, requestChanges, dependencies);
  const internalRevision = internalChanges
    ? updateInternal(transaction, internal, internalChanges, dependencies)
    : internal.revision;
  updateDailyStats(
    transaction,
    { before: { ...internal, ...request }, after: { ...internal, ...internalChanges, ...after } },
    dependencies,
  );
  return { before: request, after, internalRevision };
}

/** Returns the changes that move `request` to `status`. A customer's change has no `byStaffId`. */
export function createStatusChanges(request, { status, byStaffId }, { getNow }) {
  const step = omitUndefined({ status, at: Timestamp.fromDate(getNow()), byStaffId });
  return { status, statusHistory: [...request.statusHistory, step] };
}
