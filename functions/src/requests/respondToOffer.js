import { isDeepStrictEqual } from 'node:util';

import {
  DomainError,
  getOfferResponseErrorCode,
  listOfferResponses,
  omitUndefined,
  priceSelection,
  resolveSelection,
  respondToOfferSchema,
  ROLES,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { notifyRequestChange } from '../notifications/notifyRequestChange.js';
import { logDeliveryFailure } from '../notifications/pushNotification.js';
import { applyRequestChange } from './applyRequestChange.js';
import { assertOwner, readRequest } from './requestDocuments.js';

/** A retry repeats the content of the offer's latest response, or of the one with its id. */
function isRetry(request, { responseId, offerVersion, decision, comment, selectedLineIds }) {
  const hasSameSelection = (response) =>
    decision !== 'accepted' ||
    isDeepStrictEqual(new Set(response.selectedLineIds), new Set(selectedLineIds));
  const responses = listOfferResponses(request, offerVersion);
  return responses
    .filter(
      (response) => response === responses.at(-1) || (responseId && response.id === responseId),
    )
    .some(
      (response) =>
        response.decision === decision &&
        response.comment === comment &&
        hasSameSelection(response),
    );
}

function createAcceptanceFields(offer, lineIds) {
  const { selectedLineIds, total } = priceSelection(offer, resolveSelection(offer, lineIds));
  return { total, ...(selectedLineIds.length > 0 && { selectedLineIds }) };
}

/** Returns the request as `{ before, after }`. */
async function recordResponse(transaction, { caller, data }, dependencies) {
  const { requestId, responseId, offerVersion, decision, comment } = data;
  const now = dependencies.getNow();
  const { request, internal } = await readRequest(transaction, requestId, dependencies);
  assertOwner(request, caller);
  if (isRetry(request, data)) return { before: request, after: request };
  const errorCode = getOfferResponseErrorCode(request, offerVersion, now);
  if (errorCode) {
    throw new DomainError(
      errorCode,
      `offerVersion ${offerVersion} of request ${requestId} takes no response: ${errorCode}`,
    );
  }
  const response = omitUndefined({
    id: responseId,
    offerVersion,
    decision,
    comment,
    ...(decision === 'accepted' && createAcceptanceFields(request.offer, data.selectedLineIds)),
    at: Timestamp.fromDate(now),
  });
  const requestChanges = { offerResponses: [...(request.offerResponses ?? []), response] };
  return applyRequestChange(transaction, { request, internal }, { requestChanges }, dependencies);
}

/** Appends the owner's decision to `offerResponses`. It changes no status. */
export const respondToOffer = defineCallable({
  roles: ROLES,
  schema: respondToOfferSchema,
  async execute(call, dependencies) {
    const change = await dependencies.firestore.runTransaction((transaction) =>
      recordResponse(transaction, call, dependencies),
    );
    await notifyRequestChange(change, dependencies).catch(logDeliveryFailure);
    return { revision: change.after.revision };
  },
});
