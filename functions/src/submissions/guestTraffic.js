/** `counters/guestRequests` holds the day's count of guest requests and the state of a burst. */
import { DomainError, getCairoDate, GUEST_LIMITS } from '@marmar/domain';

import { writeEntryFields } from '../inbox/inboxEntries.js';

const TRAFFIC_PATH = 'counters/guestRequests';

const getLimits = ({ guestLimits }) => ({ ...GUEST_LIMITS, ...guestLimits });

export async function readGuestTraffic(transaction, { firestore, getNow }) {
  const traffic = (await transaction.get(firestore.doc(TRAFFIC_PATH))).data();
  const date = getCairoDate(getNow());
  return {
    arrivals: [],
    lastBurstTimeMs: 0,
    ...traffic,
    date,
    requestCount: traffic?.date === date ? traffic.requestCount : 0,
  };
}

/** Gives an `error` to each valid guest submission that is over the day's limit. */
export function applyDailyLimit(submissions, traffic, dependencies) {
  const { maxRequestsPerDay } = getLimits(dependencies);
  const excessSubmissions = submissions
    .filter(({ fields }) => fields?.guest)
    .slice(Math.max(0, maxRequestsPerDay - traffic.requestCount));
  const message = `guests already have ${maxRequestsPerDay} requests on ${traffic.date}`;
  return submissions.map((submission) =>
    excessSubmissions.includes(submission)
      ? { requestId: submission.requestId, error: new DomainError('guest-request-limit', message) }
      : submission,
  );
}

/** Returns the `arrivals` that fall in the window of each threshold. */
const listWindows = (arrivals, thresholds, nowMs) =>
  thresholds.map(({ windowMs }) => arrivals.filter(({ timeMs }) => nowMs - timeMs < windowMs));

/** Flags the arrivals of a burst, those that led up to it included, and returns the new state. */
function flagBurst(transaction, traffic, requests, dependencies) {
  const { burstThresholds, burstIdleMs } = getLimits(dependencies);
  const timeMs = dependencies.getNow().getTime();
  const newArrivals = requests.map(({ sequenceNumber }) => ({ sequenceNumber, timeMs }));
  const windows = listWindows([...traffic.arrivals, ...newArrivals], burstThresholds, timeMs);
  const isOngoing = timeMs - traffic.lastBurstTimeMs < burstIdleMs;
  const burstArrivals = isOngoing
    ? newArrivals
    : windows.find(({ length }, index) => length >= burstThresholds[index].requestCount);
  if (!burstArrivals) return { arrivals: [...new Set(windows.flat())] };

  for (const arrival of burstArrivals) {
    const isBurstStart = !isOngoing && arrival === newArrivals.at(-1);
    writeEntryFields(transaction, arrival, { isInBurst: true, isBurstStart }, dependencies);
  }
  return { arrivals: [], lastBurstTimeMs: timeMs };
}

/** Counts each numbered `{ request, isKnownSender }` of a guest. A known one is never flagged. */
export function recordGuestTraffic(transaction, traffic, submissions, dependencies) {
  const guestSubmissions = submissions.filter(({ request }) => request.guest);
  if (guestSubmissions.length === 0) return;
  const requests = guestSubmissions
    .filter(({ isKnownSender }) => !isKnownSender)
    .map(({ request }) => request);
  transaction.set(dependencies.firestore.doc(TRAFFIC_PATH), {
    ...traffic,
    ...(requests.length > 0 && flagBurst(transaction, traffic, requests, dependencies)),
    requestCount: traffic.requestCount + guestSubmissions.length,
  });
}
