import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getDueHour, getInboxEntryId } from '@marmar/domain';
import * as migrations from '@marmar/domain/requests/migrations';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { EMULATOR_HOST, getEmulatorPort } from '../../../dev/emulatorSettings.js';
import { createCustomerApi } from '../../../src/services/backend/customerApi.js';
import { createInboxApi } from '../../../src/services/backend/inboxApi.js';
import { createInboxEntryApi } from '../../../src/services/backend/inboxEntryApi.js';
import { createReportApi } from '../../../src/services/backend/reportApi.js';
import { createSearchSources } from '../../../src/utils/createInboxSources.js';
import { setUpWorkflow } from '../requests/setUpWorkflow.js';

const RULES_PATH = path.join(__dirname, '../../../firestore.rules');

/** Resolves to the first value that `watch(...parameters, onData, onError)` reports. */
export async function readFirstValue(watch, ...parameters) {
  let unsubscribe;
  const value = await new Promise((resolve, reject) => {
    unsubscribe = watch(...parameters, resolve, reject);
  });
  unsubscribe();
  return value;
}

/** `setUpWorkflow`, plus the app's own queries, run as staff and subject to the rules. */
export function setUpInbox() {
  const inbox = setUpWorkflow();
  const { backend, users } = inbox;
  const app = initializeApp({ projectId: backend.projectId }, backend.projectId);

  beforeAll(async () => {
    const port = getEmulatorPort('firestore');
    // A running emulator gives a new project the rules that it started with.
    await initializeTestEnvironment({
      projectId: backend.projectId,
      firestore: { host: EMULATOR_HOST, port, rules: readFileSync(RULES_PATH, 'utf8') },
    });
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, EMULATOR_HOST, port, {
      mockUserToken: { sub: users.staff.uid, role: 'staff' },
    });
    inbox.customerApi = createCustomerApi({ firestore, migrations });
    inbox.inboxApi = createInboxApi({ firestore, migrations });
    inbox.reportApi = createReportApi({ firestore, migrations });
    inbox.entryApi = createInboxEntryApi({ firestore, migrations });
  });
  afterAll(() => deleteApp(app));

  const listIds = async (selector) =>
    (await inbox.entryApi.fetchEntries(selector)).map(({ id }) => id);
  return Object.assign(inbox, {
    listIds,
    searchIds: (searchText) => listIds(createSearchSources(searchText).source.selector),
    listDueEntries: (now) =>
      inbox.entryApi.fetchEntries({ view: 'followUp', dueHour: getDueHour(now) }),
    readEntry: ({ sequenceNumber }) =>
      backend.readDocument(`inboxEntries/${getInboxEntryId(sequenceNumber)}`),
  });
}
