/** Renders the real routes and screens over in-memory services. */
import path from 'node:path';
import { DEFAULT_PRICING_SETTINGS } from '@marmar/domain';

import { renderRouter } from 'expo-router/testing-library';

import { createFakeMediaStore } from '../../../dev/fakes/createFakeMediaStore';
import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import * as components from '../../../src/components/deferredComponents';
import { ServicesProvider } from '../../../src/context/ServicesContext';
import * as screens from '../../../src/screens';
import { createAttachmentUploader } from '../../../src/services/attachments/createAttachmentUploader';
import { createSubmissionController } from '../../../src/services/createSubmissionController';
import { createPageExit } from '../../../src/services/pageExit';
import { storedFormats } from '../../../src/services/storage/storedFormats';
import { createEmitter } from '../../../src/utils/createEmitter';
import { addSampleLine } from '../../../src/utils/quoteCart/addSampleLine';
import { createMemoryStorage } from '../../support/createMemoryStorage';

/** A `watch…` method that reports `value` once, whichever parameter is its listener. */
export const createConstantWatcher =
  (value) =>
  (...parameters) => {
    parameters.find((parameter) => typeof parameter === 'function')(value);
    return () => {};
  };

export const createFixedClock = (nowMs) => ({
  getNow: () => nowMs,
  fetchNow: async () => nowMs,
  subscribe: () => () => {},
});

function createGuestBackend() {
  const resultEmitter = createEmitter();
  return {
    authApi: { watchUser: createConstantWatcher(null) },
    catalogApi: {
      watchRevision: createConstantWatcher({ revision: 1, isFromCache: false }),
      watchCompanySettings: createConstantWatcher(null),
      fetchChanges: async () => sampleCatalog,
    },
    serverClock: createFixedClock(Date.now()),
    submissionApi: {
      createRequestId: () => 'request-1',
      createClaimToken: () => 'claim-token',
      createRequest: jest.fn(() =>
        Promise.resolve({ number: 'Q-000123' }).then(resultEmitter.emit),
      ),
      watchResult: (id, onData) => resultEmitter.subscribe(onData),
    },
  };
}

export const createNotificationApi = (unreadNotifications = []) => ({
  countUnread: async () => unreadNotifications.length,
  watchUnread: createConstantWatcher(unreadNotifications),
});

/** The overrides that sign a staff member in. */
export function createStaffServices(role = 'staff') {
  const staff = {
    uid: 'staff',
    id: 'staff',
    email: 'staff@marmar.test',
    name: 'موظف',
    role,
  };
  return {
    authApi: { watchUser: createConstantWatcher(staff), fetchRoleClaim: async () => role },
    profileApi: { watchProfile: createConstantWatcher(staff) },
    migrationApi: {
      migrateStoredData: jest.fn(async () => {}),
      watchIsComplete: createConstantWatcher(false),
    },
    inboxEntryApi: {
      watchEntry: createConstantWatcher(null),
      watchEntryPage: createConstantWatcher([]),
      watchViewCounts: createConstantWatcher({}),
    },
    customerApi: { fetchHistory: async () => ({ requests: [], hasMore: false }) },
    notificationApi: createNotificationApi(),
  };
}

/** Returns the services, whose methods a test can inspect. `overrides` replaces whole services. */
export function renderApp(initialUrl, overrides) {
  const services = {
    settings: {},
    pageExit: createPageExit(),
    storage: createMemoryStorage(),
    connectivity: { watchConnection: createConstantWatcher(true) },
    mediaStore: createFakeMediaStore((imageKey) => `https://images.test/${imageKey}`),
    loadDocumentImages: async () => ({}),
    crashReporter: { loadClient() {}, captureError: jest.fn() },
    pushService: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'denied',
      onReceive: () => () => {},
      onOpen: () => () => {},
      dismissAll: async () => {},
    },
    loadDeferred: async () => ({ addSampleLine, components, storedFormats }),
    loadBackend: async () => ({ screens, createSubmissionController }),
    attachmentUploader: createAttachmentUploader({ ...overrides }),
    ...createGuestBackend(),
    ...overrides,
  };
  renderRouter(path.resolve(__dirname, '../../../app'), {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  return services;
}

export const createPriceApi = (pricesById) => ({
  fetchPrices: async () => new Map(Object.entries(pricesById)),
  fetchPricingSettings: async () => DEFAULT_PRICING_SETTINGS,
});
