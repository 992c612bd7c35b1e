/** Reads the requests themselves, so that no document keyed by a phone outlives an account. */
import { DomainError, getPhoneKey, MAX_REQUESTS_PER_HOUR } from '@marmar/domain';

const WINDOW_MS = 60 * 60 * 1000;

/** Returns the `statusHistory` of the sender's last MAX_REQUESTS_PER_HOUR requests, newest first. */
export async function readSenderHistories(transaction, { userId, guest }, { firestore }) {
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
  return docs.map((snapshot) => snapshot.get('statusHistory'));
}

/** Refuses a sender whose last MAX_REQUESTS_PER_HOUR requests were all numbered within the window. */
export function assertRateLimit(statusHistories, { getNow }) {
  if (statusHistories.length < MAX_REQUESTS_PER_HOUR) return;
  const [{ at: numberedAt }] = statusHistories.at(-1);
  if (getNow() - numberedAt.toDate() < WINDOW_MS) {
    throw new DomainError(
      'rate-limited',
      `sender already has ${MAX_REQUESTS_PER_HOUR} requests in the last ${WINDOW_MS} ms`,
    );
  }
}

/** True when staff have entered or advanced one of the sender's requests. */
export const isKnownSender = (statusHistories) =>
  statusHistories.flat().some(({ status, byStaffId }) => byStaffId && status !== 'cancelled');
