import {
  DomainError,
  getOfferResponseErrorCode,
  omitUndefined,
  respondToOfferSchema,
  ROLES,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { notifyStaff } from '../notifications/notifyUsers.js';
import { assertOwner, readRequest, updateRequest } from './requestDocuments.js';

const RESPONSE_FIELDS = ['offerVersion', 'decision', 'comment'];

async function recordResponse(
  transaction,
  { caller, data: { requestId, ...response } },
  dependencies,
) {
  const now = dependencies.getNow();
  const { request } = await readRequest(transaction, requestId, dependencies);
  assertOwner(request, caller);
  const errorCode = getOfferResponseErrorCode(request, response.offerVersion, now);
  if (errorCode) {
    throw new DomainError(
      errorCode,
      `offerVersion ${response.offerVersion} of request ${requestId} takes no response: ${errorCode}`,
    );
  }
  if (RESPONSE_FIELDS.every((field) => request.offerResponse?.[field] === response[field])) {
    return { request, isRetry: true };
  }
  const offerResponse = omitUndefined({ ...response, at: Timestamp.fromDate(now) });
  return { request: updateRequest(transaction, request, { offerResponse }, dependencies) };
}

/** Records the owner's decision, replacing an earlier one. It changes no status. */
export const respondToOffer = defineCallable({
  roles: ROLES,
  schema: respondToOfferSchema,
  async execute(call, dependencies) {
    const { request, isRetry } = await dependencies.firestore.runTransaction((transaction) =>
      recordResponse(transaction, call, dependencies),
    );
    if (!isRetry) await notifyStaff({ request, type: 'offer_response' }, dependencies);
    return { revision: request.revision };
  },
});
