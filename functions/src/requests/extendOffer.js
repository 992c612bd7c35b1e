import {
  DomainError,
  extendOfferSchema,
  getCurrentResponse,
  MAX_OFFER_EXTENSIONS,
  STAFF_ROLES,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { notifyRequestChange } from '../notifications/notifyRequestChange.js';
import { logDeliveryFailure } from '../notifications/pushNotification.js';
import { assertNotFinal, readRequest, updateRequest } from './requestDocuments.js';
import { assertNotExpired } from './resolveOffer.js';

function assertExtensible(request, validUntil) {
  const { id, offer } = request;
  if (!offer || getCurrentResponse(request)?.decision === 'accepted')
    throw new DomainError('extension-not-allowed', `request ${id} has no unaccepted offer`);
  if (validUntil < offer.validUntil) {
    throw new DomainError(
      'valid-until-not-later',
      `validUntil must be after ${offer.validUntil}, got ${validUntil}`,
      { field: 'validUntil' },
    );
  }
  if (offer.extensions?.length >= MAX_OFFER_EXTENSIONS) {
    throw new DomainError(
      'extension-limit',
      `the offer of request ${id} has the maximum of ${MAX_OFFER_EXTENSIONS} extensions`,
    );
  }
}

/** Returns the request as `{ before, after }`. A call with the current date writes nothing. */
async function recordExtension(transaction, { caller, data }, dependencies) {
  const { requestId, validUntil } = data;
  const now = dependencies.getNow();
  const { request } = await readRequest(transaction, requestId, dependencies);
  assertNotFinal(request);
  assertNotExpired(data, now, 'validUntil');
  if (validUntil === request.offer?.validUntil) return { before: request, after: request };
  assertExtensible(request, validUntil);
  const { extensions = [], validUntil: previousValidUntil } = request.offer;
  const at = Timestamp.fromDate(now);
  const extension = { previousValidUntil, validUntil, at, byStaffId: caller.uid };
  const offer = { ...request.offer, validUntil, extensions: [...extensions, extension] };
  return { before: request, after: updateRequest(transaction, request, { offer }, dependencies) };
}

/** Moves the current offer's `validUntil` forward. Its version, prices and status stay. */
export const extendOffer = defineCallable({
  roles: STAFF_ROLES,
  schema: extendOfferSchema,
  async execute(call, dependencies) {
    const change = await dependencies.firestore.runTransaction((transaction) =>
      recordExtension(transaction, call, dependencies),
    );
    await notifyRequestChange(change, dependencies).catch(logDeliveryFailure);
    return { revision: change.after.revision };
  },
});
