/** The services that talk to Firebase. Screens reach them through `useServices()`. */
import { createAdminApi } from './adminApi';
import { createAuthApi } from './authApi';
import { createCatalogApi } from './catalogApi';
import { createCatalogImportApi } from './catalogImportApi';
import { createFirebaseClient } from './firebaseClient';
import { createMediaApi } from './mediaApi';
import { createInboxApi } from './inboxApi';
import { createPriceApi } from './priceApi';
import { createNotificationApi } from './notificationApi';
import { createProfileApi } from './profileApi';
import { createRequestApi } from './requestApi';
import { createReportApi } from './reportApi';
import { createRequestActionsApi } from './requestActionsApi';
import { createSubmissionApi } from './submissionApi';

export function createBackend(options) {
  const client = createFirebaseClient(options);
  return {
    adminApi: createAdminApi(client),
    authApi: createAuthApi(client),
    catalogApi: createCatalogApi(client),
    catalogImportApi: createCatalogImportApi(client),
    inboxApi: createInboxApi(client),
    mediaApi: createMediaApi(client),
    notificationApi: createNotificationApi(client),
    priceApi: createPriceApi(client),
    profileApi: createProfileApi(client),
    reportApi: createReportApi(client),
    requestActionsApi: createRequestActionsApi(client),
    requestApi: createRequestApi(client),
    submissionApi: createSubmissionApi(client),
  };
}
