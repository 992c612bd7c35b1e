/** The status machine of a request, and what follows from its stored fields. */
import { STAFF_ROLES } from '../constants.js';
import { isPastDate } from '../dates.js';
import { MAX_OFFER_RESPONSES } from '../offers/offerLimits.js';

const FORWARD_STATUSES = ['submitted', 'under_review', 'contacted', 'offer_sent', 'closed'];

export const OFFER_DECISIONS = ['accepted', 'change_requested', 'declined'];
export const LOSS_REASONS = [
  'price',
  'competitor',
  'unavailable',
  'delivery_time',
  'postponed',
  'no_response',
  'other',
];

export function isFinalStatus(status) {
  return status === 'closed' || status === 'cancelled';
}

/** True once staff have assigned or advanced a request, unless it is cancelled. */
export function isHandledByStaff({ status, assigneeId }) {
  return status === 'submitted' ? Boolean(assigneeId) : status !== 'cancelled';
}

/**
 * Returns the statuses that `role` may move `request` to, in timeline order. For a customer it
 * assumes the owner. From offer_sent, `contacted` is the request's one step back. A request
 * whose sender has deleted the account can only be ended.
 */
export function getAllowedStatuses(request, role) {
  const { status, offerHistory } = request;
  if (isFinalStatus(status)) return [];
  if (!STAFF_ROLES.includes(role)) {
    return role === 'customer' && status === 'submitted' ? ['cancelled'] : [];
  }
  if (!getRequestContact(request)) return ['closed', 'cancelled'];
  const canRevise = status === 'offer_sent' && !offerHistory?.length;
  return [
    ...(canRevise ? ['contacted'] : []),
    ...FORWARD_STATUSES.slice(FORWARD_STATUSES.indexOf(status) + 1),
    'cancelled',
  ];
}

export function canSendOffer(request) {
  return getAllowedStatuses(request, 'staff').includes('offer_sent');
}

/** True for the transition that withdraws an offer in order to revise it. */
export function isRevisionStep(previousStatus, status) {
  return previousStatus === 'offer_sent' && status === 'contacted';
}

/** Returns `status`, or replaced for a request that was cancelled in favor of its copy. */
export function getDisplayStatus({ status, replacedByRequestId }) {
  return status === 'cancelled' && replacedByRequestId ? 'replaced' : status;
}

/** Names `statusHistory[index]`: offer_withdrawn, offer_revised, or else its display status. */
export function getStepName({ statusHistory, replacedByRequestId }, index) {
  const { status } = statusHistory[index];
  const earlierStatuses = statusHistory.slice(0, index).map((entry) => entry.status);
  if (isRevisionStep(earlierStatuses.at(-1), status)) return 'offer_withdrawn';
  if (status === 'offer_sent' && earlierStatuses.includes(status)) return 'offer_revised';
  return getDisplayStatus({ status, replacedByRequestId });
}

/** Returns the sender's contact details, or null once their account has been deleted. */
export function getRequestContact({ guest, customerSnapshot }) {
  return guest ?? customerSnapshot ?? null;
}

/** Returns the current offer, else the withdrawn one, else null. */
export function getLatestOffer({ offer, offerHistory }) {
  return offer ?? offerHistory?.at(-1) ?? null;
}

/**
 * An offer is valid through the end of `validUntil` in Cairo. `now` is the server's time, as a Date
 * or epoch ms. A client that has not received it passes null, which leaves the check to the server.
 */
export function isOfferExpired({ validUntil }, now) {
  return isPastDate(validUntil, now);
}

/** Oldest first. An entry with a `requestNumber` answers an offer of that replaced request. */
export function listOfferResponses({ offerResponses = [] }, offerVersion) {
  return offerResponses.filter(
    (response) => response.offerVersion === offerVersion && !response.requestNumber,
  );
}

/** The customer's latest response to the current offer, or null. */
export function getCurrentResponse(request) {
  return listOfferResponses(request, request.offer?.version).at(-1) ?? null;
}

/** Returns the error code that blocks a response to version `offerVersion`, or null. */
export function getOfferResponseErrorCode(request, offerVersion, now) {
  const { status, offer } = request;
  if (request.replacedByRequestId) return 'request-replaced';
  if (isFinalStatus(status)) return 'request-final';
  if (!offer) return 'offer-withdrawn';
  if (offer.version !== offerVersion) return 'offer-superseded';
  if (getCurrentResponse(request)?.decision === 'accepted') return 'offer-accepted';
  if (isOfferExpired(offer, now)) return 'offer-expired';
  const responseCount = listOfferResponses(request, offerVersion).length;
  return responseCount >= MAX_OFFER_RESPONSES ? 'response-limit' : null;
}
