import { REQUEST_FORMAT_VERSION } from '@marmar/domain';

import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import {
  migrateStoredData,
  MIGRATION_PAGE_SIZE,
} from '../../../functions/src/requests/migrateStoredData.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { omitPersonalFields } from '../../support/personalFields.js';
import { readFirestoreFixture, writeFirestoreFixture } from '../../support/storedFixtures.js';

const storedDocuments = readFirestoreFixture();
let backend;
let staff;

beforeEach(async () => {
  backend = createIsolatedBackend();
  await writeFirestoreFixture(backend.firestore);
  staff = await backend.createUser({ role: 'staff' });
});
afterEach(() => backend.close());

const migratePage = () => backend.callHandler(migrateStoredData, staff, {});

async function readRequestDocuments() {
  const snapshots = await Promise.all(
    ['requests', 'internal'].map((id) => backend.firestore.collectionGroup(id).get()),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])),
  );
}

test('rewrites every numbered request by pages, keeps its fields, and changes nothing when repeated', async () => {
  const batch = backend.firestore.batch();
  for (let index = 0; index < MIGRATION_PAGE_SIZE; index += 1) {
    const request = {
      ...storedDocuments['requests/guest-submitted'],
      sequenceNumber: 1000 + index,
    };
    batch.set(backend.firestore.doc(`requests/extra-${index}`), request);
  }
  await batch.commit();
  expect([await migratePage(), await migratePage()]).toEqual([
    { isComplete: false },
    { isComplete: true },
  ]);

  const documents = await readRequestDocuments();
  for (const [path, document] of Object.entries(documents)) {
    const { offer, offerHistory, offerDraft, ...keptFields } = storedDocuments[path] ?? {};
    const isUnnumbered = document.items && !document.number;
    const isAnonymized = path === 'requests/anonymized';
    expect(document).toMatchObject(isAnonymized ? omitPersonalFields(keptFields) : keptFields);
    expect(document.offer?.total).toBe(offer?.total);
    expect(document.formatVersion).toBe(isUnnumbered ? undefined : REQUEST_FORMAT_VERSION);
  }
  expect(JSON.stringify(documents['requests/anonymized'])).not.toMatch(/اتصلوا|"projectCity"/);

  await backend.firestore.doc(`migrations/${REQUEST_FORMAT_VERSION}`).delete();
  await migratePage();
  expect(await readRequestDocuments()).toEqual(documents);
});

test('an offer that is not yet migrated can be withdrawn and sent again with the same total', async () => {
  const requestId = 'itemized-offer';
  const path = `requests/${requestId}`;
  await backend.callHandler(changeRequestStatus, staff, { requestId, status: 'contacted' });
  const { offerDraft: offer } = await backend.readDocument(`${path}/internal/staff`);
  await backend.callHandler(changeRequestStatus, staff, { requestId, status: 'offer_sent', offer });
  const request = await backend.readDocument(path);
  const listAmounts = ({ lines }) => lines.map(({ id, amount }) => [id, amount]);
  expect(request.offer.total).toBe(storedDocuments[path].offer.total);
  expect(listAmounts(request.offer)).toEqual(listAmounts(request.offerHistory[0]));
});
