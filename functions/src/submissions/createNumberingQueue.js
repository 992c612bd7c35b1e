/**
 * Concurrent transactions on the one counter abort each other, so one runs at a time. It takes
 * several waiting requests, and an account's first, so that a flood of guests delays nobody long.
 */
import { getPhoneKey } from '@marmar/domain';

import { REQUESTS_PER_TRANSACTION } from '../requests/requestDocuments.js';

/** Selects the first of `jobs` that share no sender or attachment. */
function selectBatch(jobs) {
  const batch = [];
  const usedKeys = new Set();
  for (const job of jobs) {
    if (job.conflictKeys.some((key) => usedKeys.has(key))) continue;
    job.conflictKeys.forEach((key) => usedKeys.add(key));
    if (batch.push(job) === REQUESTS_PER_TRANSACTION) break;
  }
  return batch;
}

/** Returns `enqueueRequest(requestId, data)`, which settles with its `numberBatch(requestIds)`. */
export function createNumberingQueue(numberBatch) {
  let jobs = [];

  async function runJobs() {
    while (jobs.length > 0) {
      const batch = selectBatch(jobs.sort((first, second) => first.isGuest - second.isGuest));
      const result = numberBatch(batch.map(({ requestId }) => requestId));
      batch.forEach(({ resolve }) => resolve(result));
      await Promise.allSettled([result]);
      jobs = jobs.filter((job) => !batch.includes(job));
    }
  }

  return (requestId, { userId, guest, attachmentIds = [] }) =>
    new Promise((resolve) => {
      const conflictKeys = [userId ?? getPhoneKey(guest.phone), ...attachmentIds];
      jobs.push({ requestId, isGuest: !userId, conflictKeys, resolve });
      if (jobs.length === 1) runJobs();
    });
}
