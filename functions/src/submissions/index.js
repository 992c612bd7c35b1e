import { onDocumentCreated } from 'firebase-functions/v2/firestore';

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
  numberRequest: onDocumentCreated(TRIGGER_OPTIONS, (event) =>
    numberRequest(event.params.requestId, dependencies),
  ),
  // A separate function, so that a slow push does not delay the numbering of later requests.
  notifyNewRequest: onDocumentCreated(
    { document: 'submissionResults/{requestId}', secrets: dependencies.pushSecrets },
    (event) => notifyNewRequest(event.params.requestId, dependencies),
  ),
});
