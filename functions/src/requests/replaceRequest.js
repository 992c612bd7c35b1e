/** The copy of an open request continues its sale and ends it, so that one offer is live at most. */
import { omitUndefined } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { updateDailyStats } from '../reports/dailyStats.js';
import { updateRequest } from './requestDocuments.js';

/** The fields that link a copy to the request that it replaces. */
export function createReplacementFields({ id, number, offerResponses }) {
  return omitUndefined({
    replacesRequestId: id,
    replacesNumber: number,
    offerResponses: offerResponses?.map((response) => ({ requestNumber: number, ...response })),
  });
}

/** Cancels `request` in favor of `copy`, and returns it as `{ before, after }`. */
export function replaceRequest(transaction, { request, internal, copy, byStaffId }, dependencies) {
  const status = 'cancelled';
  const at = Timestamp.fromDate(dependencies.getNow());
  const changes = {
    status,
    statusHistory: [...request.statusHistory, { status, at, byStaffId }],
    replacedByRequestId: copy.id,
    replacedByNumber: copy.number,
  };
  const updatedRequest = updateRequest(transaction, request, changes, dependencies);
  updateDailyStats(
    transaction,
    { before: { ...internal, ...request }, after: { ...internal, ...updatedRequest } },
    dependencies,
  );
  return { before: request, after: updatedRequest };
}
