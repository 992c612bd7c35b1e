import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { claimRequests } from './claimRequests.js';
import { createNumberingQueue } from './createNumberingQueue.js';
import { notifyNewRequest } from './notifyNewRequest.js';
import { numberRequest, numberRequests } from './numberRequest.js';

const TRIGGER_OPTIONS = { document: 'requests/{requestId}', retry: true };
// One instance receives every event, so that they all share its queue.
const QUEUE_OPTIONS = { maxInstances: 1, concurrency: 500, cpu: 1, memory: '512MiB' };

export function createSubmissionFunctions(dependencies) {
  const enqueueRequest = createNumberingQueue((ids) => numberRequests(ids, dependencies));
  return {
    claimRequests: bindCallable(claimRequests, dependencies),
    numberRequest: onDocumentCreated(
      { ...TRIGGER_OPTIONS, ...QUEUE_OPTIONS },
      ({ data, params }) =>
        data.get('number') ? null : enqueueRequest(params.requestId, data.data()),
    ),
    // A resend is an update, and the only event of a request whose create event was missed. A
    // separate function, so that staff's updates stay out of the instance above.
    numberResentRequest: onDocumentUpdated(TRIGGER_OPTIONS, ({ data, params }) =>
      data.after.get('number') ? null : numberRequest(params.requestId, dependencies),
    ),
    // A separate function, so that a slow push does not delay the numbering of later requests.
    notifyNewRequest: onDocumentCreated(
      { document: 'submissionResults/{requestId}', retry: true, secrets: dependencies.pushSecrets },
      (event) => notifyNewRequest(event.params.requestId, dependencies),
    ),
  };
}
