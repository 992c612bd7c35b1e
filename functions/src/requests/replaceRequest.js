/** The copy of an open request continues its sale and ends it, so that one offer is live at most. */
import { omitUndefined } from '@marmar/domain';

import { applyRequestChange, createStatusChanges } from './applyRequestChange.js';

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
  const requestChanges = {
    ...createStatusChanges(request, { status: 'cancelled', byStaffId }, dependencies),
    replacedByRequestId: copy.id,
    replacedByNumber: copy.number,
  };
  return applyRequestChange(transaction, { request, internal }, { requestChanges }, dependencies);
}
