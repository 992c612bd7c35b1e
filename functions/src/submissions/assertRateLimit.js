import { DomainError, getPhoneKey, MAX_REQUESTS_PER_HOUR } from '@marmar/domain';

const WINDOW_MS = 60 * 60 * 1000;

/**
 * Refuses a sender whose last MAX_REQUESTS_PER_HOUR requests were all numbered within the window.
 * It reads the requests themselves, so that no document keyed by a phone outlives an account.
 */
export async function assertRateLimit(transaction, { userId, guest }, { firestore, getNow }) {
  const requests = firestore.collection('requests');
  const senderRequests = userId
    ? requests.where('userId', '==', userId)
    : requests.where('phoneKey', '==', getPhoneKey(guest.phone));
  const { docs } = await transaction.get(
    senderRequests
      .orderBy('sequenceNumber', 'desc')
      .limit(MAX_REQUESTS_PER_HOUR)
      .select('statusHistory'),
  );
  if (docs.length < MAX_REQUESTS_PER_HOUR) return;
  const [{ at: numberedAt }] = docs.at(-1).get('statusHistory');
  if (getNow() - numberedAt.toDate() < WINDOW_MS) {
    throw new DomainError(
      'rate-limited',
      `sender already has ${MAX_REQUESTS_PER_HOUR} requests in the last ${WINDOW_MS} ms`,
    );
  }
}
