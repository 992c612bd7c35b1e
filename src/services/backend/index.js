/** The services that talk to Firebase. Screens reach them through `useServices()`. */
import { createAuthApi } from './authApi';
import { createCatalogApi } from './catalogApi';
import { createFirebaseClient } from './firebaseClient';
import { createPriceApi } from './priceApi';
import { createNotificationApi } from './notificationApi';
import { createProfileApi } from './profileApi';
import { createRequestApi } from './requestApi';
import { createRequestActionsApi } from './requestActionsApi';
import { createSubmissionApi } from './submissionApi';

export function createBackend(options) {
  const client = createFirebaseClient(options);
  return {
    authApi: createAuthApi(client),
    catalogApi: createCatalogApi(client),
    priceApi: createPriceApi(client),
    notificationApi: createNotificationApi(client),
    profileApi: createProfileApi(client),
    requestApi: createRequestApi(client),
    requestActionsApi: createRequestActionsApi(client),
    submissionApi: createSubmissionApi(client),
  };
}
