/** One client sends guest requests from distinct phones, and then two real customers send one each. */
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { GUEST_LIMITS } from '@marmar/domain';

import { createNumberingQueue } from '../../functions/src/submissions/createNumberingQueue.js';
import { notifyNewRequest } from '../../functions/src/submissions/notifyNewRequest.js';
import { numberRequests } from '../../functions/src/submissions/numberRequest.js';
import { buildSubmission } from './factories.js';

/**
 * Returns `submitRequest(fields)`, which writes a request and runs the handlers of its two triggers.
 * It resolves to the submission's result, with its `id` and the `waitMs` until that result.
 */
export function createSubmitter(dependencies) {
  const enqueueRequest = createNumberingQueue((ids) => numberRequests(ids, dependencies));
  return async function submitRequest(fields) {
    const id = randomUUID();
    const submission = buildSubmission(fields);
    const startTime = performance.now();
    await dependencies.firestore.doc(`requests/${id}`).set(submission);
    await enqueueRequest(id, submission);
    const waitMs = Math.round(performance.now() - startTime);
    await notifyNewRequest(id, dependencies);
    return { id, waitMs, ...(await dependencies.readDocument(`submissionResults/${id}`)) };
  };
}

export async function runGuestFlood(backend, { items, requestCount, durationMs }) {
  const submitRequest = createSubmitter({ ...backend, guestLimits: GUEST_LIMITS });
  const user = await backend.createUser();
  const sendTimes = Array.from({ length: requestCount }, (_, index) =>
    delay((index * durationMs) / requestCount),
  );
  const floodResults = sendTimes.map((sendTime) => sendTime.then(() => submitRequest({ items })));
  await sendTimes.at(-1);
  const [guest, customer, ...flood] = await Promise.all([
    submitRequest({ items }),
    submitRequest({ items, user }),
    ...floodResults,
  ]);
  return { guest, customer, flood };
}
