/** The status machine of a request, and what follows from its stored fields. */
import { STAFF_ROLES } from './constants.js';
import { getCairoDate } from './dates.js';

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

/** Returns the sender's contact details, or null once their account has been deleted. */
export function getRequestContact({ guest, customerSnapshot }) {
  return guest ?? customerSnapshot ?? null;
}

/** Returns the current offer, else the withdrawn one, else null. */
export function getLatestOffer({ offer, offerHistory }) {
  return offer ?? offerHistory?.at(-1) ?? null;
}

/** An offer is valid through the end of `validUntil` in Cairo. `now` is a Date or epoch ms. */
export function isOfferExpired({ validUntil }, now) {
  return validUntil < getCairoDate(new Date(now));
}

/** Returns the error code that blocks a response to version `offerVersion`, or null. */
export function getOfferResponseErrorCode({ status, offer }, offerVersion, now) {
  if (isFinalStatus(status)) return 'request-final';
  if (!offer) return 'offer-withdrawn';
  if (offer.version !== offerVersion) return 'offer-superseded';
  return isOfferExpired(offer, now) ? 'offer-expired' : null;
}
