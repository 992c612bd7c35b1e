import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { claimRequests } from './claimRequests.js';
import { notifyNewRequest } from './notifyNewRequest.js';
import { numberRequest } from './numberRequest.js';

// Concurrent transactions on the one counter abort each other, so events are handled serially.
const TRIGGER_OPTIONS = {
  document: 'requests/{requestId}',
  maxInstances: 1,
  concurrency: 1,
  retry: true,
};

export const createSubmissionFunctions = (dependencies) => ({
  claimRequests: bindCallable(claimRequests, dependencies),
  numberRequest: onDocumentCreated(TRIGGER_OPTIONS, (event) =>
    numberRequest(event.params.requestId, dependencies),
  ),
  // A resend is an update, and the only event of a request whose create event was missed. A
  // separate function, so that staff's updates stay out of the serial queue above.
  numberResentRequest: onDocumentUpdated(
    { document: TRIGGER_OPTIONS.document, retry: true },
    ({ data, params }) =>
      data.after.get('number') ? null : numberRequest(params.requestId, dependencies),
  ),
  // A separate function, so that a slow push does not delay the numbering of later requests.
  notifyNewRequest: onDocumentCreated(
    { document: 'submissionResults/{requestId}', retry: true, secrets: dependencies.pushSecrets },
    (event) => notifyNewRequest(event.params.requestId, dependencies),
  ),
});
