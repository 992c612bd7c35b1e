/** Builds every Cloud Function from the services that an entry point supplies. */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { DEFAULT_REGION } from '../region.cjs';
import { createAccountFunctions } from './accounts/index.js';
import { createAttachmentFunctions } from './attachments/index.js';
import { createCatalogFunctions } from './catalog/index.js';
import { createInboxFunctions } from './inbox/index.js';
import { createMediaFunctions } from './media/index.js';
import { createNotificationFunctions } from './notifications/index.js';
import { createRequestFunctions } from './requests/index.js';
import { createStaffFunctions } from './staff/index.js';
import { createSubmissionFunctions } from './submissions/index.js';
import { createPublicFunctions } from './web/index.js';

// Bounds the cost of a flood. A function's own options override it.
const MAX_INSTANCE_COUNT = 10;

/** `pushSecrets` are the secret parameters that a function must declare in order to call `sendPush`. */
export function createFunctions({ sendPush, pushSecrets = [], region = DEFAULT_REGION }) {
  const globalOptions = { region, maxInstances: MAX_INSTANCE_COUNT };
  setGlobalOptions(globalOptions);
  const app = initializeApp();
  const dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: () => new Date(),
    sendPush,
    pushSecrets,
  };
  return {
    ...createSubmissionFunctions(dependencies),
    ...createRequestFunctions(dependencies),
    ...createInboxFunctions(dependencies),
    ...createAccountFunctions(dependencies, globalOptions),
    ...createNotificationFunctions(dependencies),
    ...createStaffFunctions(dependencies),
    ...createCatalogFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createAttachmentFunctions(dependencies),
    ...createPublicFunctions(dependencies),
  };
}
