import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 600;

/**
 * Resolves to `submissionResults/{requestId}` once it exists. It polls, because the emulator can
 * lose a write that coincides with the start of a listener (firebase/firebase-tools#8654).
 */
export async function waitForSubmissionResult(backend, requestId) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const result = await backend.readDocument(`submissionResults/${requestId}`);
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`request ${requestId} has no result after ${MAX_POLL_COUNT} polls`);
}
