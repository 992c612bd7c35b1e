/** The reliability scenario: concurrent clients, duplicate sends and redelivered trigger events. */
import { randomUUID } from 'node:crypto';

import { formatRequestNumber } from '@marmar/domain';
import { setLogLevel } from 'firebase/firestore';

import { numberRequest } from '../../functions/src/submissions/numberRequest.js';
import { createIsolatedBackend } from './backend.js';
import { createClient } from './client.js';
import { buildRequestLine, buildSubmission } from './factories.js';
import { waitForSubmissionResult } from './waitForSubmissionResult.js';

const MAX_DELIVERY_ATTEMPTS = 5;

/** Calls the handler again after a failure, as the trigger's `retry` option does. */
export async function deliverEvent(requestId, dependencies, attempt = 1) {
  try {
    return await numberRequest(requestId, dependencies);
  } catch (error) {
    if (attempt === MAX_DELIVERY_ATTEMPTS) throw error;
    return deliverEvent(requestId, dependencies, attempt + 1);
  }
}

/** The emulator never redelivers, so this queue stands in for the one trigger instance. */
function createEventQueue(backend) {
  let lastDelivery = Promise.resolve();
  return (requestId) => {
    lastDelivery = lastDelivery.then(() => deliverEvent(requestId, backend));
    return lastDelivery;
  };
}

/** Resolves to `[requestId, number]`. The resend races the first delivery. */
async function submitTwice(client, submission, { backend, enqueueEvent }) {
  const requestId = randomUUID();
  await client.sendRequest(requestId, submission);
  const [{ number }] = await Promise.all([
    waitForSubmissionResult(backend, requestId),
    enqueueEvent(requestId).then(() => enqueueEvent(requestId)),
    client.sendRequest(requestId, submission).catch((error) => {
      if (error.code !== 'permission-denied') throw error;
    }),
  ]);
  return [requestId, number];
}

async function summarizeRequests(backend, receivedNumbersById) {
  const { docs } = await backend.firestore.collection('requests').select('number').get();
  const storedNumbers = new Set(docs.map((snapshot) => snapshot.get('number')));
  return {
    requestCount: docs.length,
    lastNumber: (await backend.readDocument('counters/requests')).lastNumber,
    gapCount: docs.filter((_, index) => !storedNumbers.has(formatRequestNumber(index + 1))).length,
    repeatCount: docs.length - storedNumbers.size,
    mismatchCount: docs.filter(
      (snapshot) => snapshot.get('number') !== receivedNumbersById.get(snapshot.id),
    ).length,
  };
}

/** What `runSubmissionLoad` returns when no request is lost, repeated or misreported. */
export const getExpectedLoadSummary = (submissionCount) => ({
  requestCount: submissionCount,
  lastNumber: submissionCount,
  gapCount: 0,
  repeatCount: 0,
  mismatchCount: 0,
});

export async function runSubmissionLoad({ submissionCount, clientCount }) {
  setLogLevel('silent');
  const backend = createIsolatedBackend();
  const clients = await Promise.all(
    Array.from({ length: clientCount }, () => createClient({ projectId: backend.projectId })),
  );
  try {
    const submission = buildSubmission({
      items: [buildRequestLine(await backend.createProduct())],
    });
    const enqueueEvent = createEventQueue(backend);
    const receivedNumbersById = new Map();
    await Promise.all(
      clients.map(async (client, clientIndex) => {
        for (let index = clientIndex; index < submissionCount; index += clientCount) {
          const guest = { ...submission.guest, phone: `012${String(index).padStart(8, '0')}` };
          receivedNumbersById.set(
            ...(await submitTwice(client, { ...submission, guest }, { backend, enqueueEvent })),
          );
        }
      }),
    );
    return await summarizeRequests(backend, receivedNumbersById);
  } finally {
    await Promise.all([backend, ...clients].map((connection) => connection.close()));
  }
}
