import { onDocumentCreated } from 'firebase-functions/v2/firestore';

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
});
