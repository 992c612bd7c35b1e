/** The chunk with Firebase and the services that use it. Screens reach them through `useServices()`. */
import { createServerClock } from '../createServerClock';
import { createAdminApi } from './adminApi';
import { createAttachmentApi } from './attachmentApi';
import { createAuthApi } from './authApi';
import { createCatalogApi } from './catalogApi';
import { createCatalogImportApi } from './catalogImportApi';
import { createCustomerApi } from './customerApi';
import { createFirebaseClient } from './firebaseClient';
import { createInboxApi } from './inboxApi';
import { createInboxEntryApi } from './inboxEntryApi';
import { createMediaApi } from './mediaApi';
import { createMigrationApi } from './migrationApi';
import { createNotificationApi } from './notificationApi';
import { createPriceApi } from './priceApi';
import { createProfileApi } from './profileApi';
import { createReportApi } from './reportApi';
import { createRequestActionsApi } from './requestActionsApi';
import { createRequestApi } from './requestApi';
import { createSubmissionApi } from './submissionApi';

/**
 * `migrations` is the domain module of that name. An import would share libphonenumber with the
 * deferred chunk. `options.configureFirebase` receives the Firebase clients before their first use.
 */
export function createBackend({ migrations, ...options }) {
  const client = { ...createFirebaseClient(options), migrations };
  return {
    adminApi: createAdminApi(client),
    attachmentApi: createAttachmentApi(client, options.functionsBaseUrl),
    authApi: createAuthApi(client),
    catalogApi: createCatalogApi(client),
    catalogImportApi: createCatalogImportApi(client),
    customerApi: createCustomerApi(client),
    inboxApi: createInboxApi(client),
    inboxEntryApi: createInboxEntryApi(client),
    mediaApi: createMediaApi(client),
    migrationApi: createMigrationApi(client),
    notificationApi: createNotificationApi(client),
    priceApi: createPriceApi(client),
    profileApi: createProfileApi(client),
    reportApi: createReportApi(client),
    requestActionsApi: createRequestActionsApi(client),
    requestApi: createRequestApi(client),
    serverClock: createServerClock(async () => (await client.callFunction('getServerTime')).nowMs),
    submissionApi: createSubmissionApi(client),
  };
}
