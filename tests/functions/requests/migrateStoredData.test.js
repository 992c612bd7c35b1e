import { REQUEST_FORMAT_VERSION } from '@marmar/domain';

import { saveCompanySettings } from '../../../functions/src/catalog/saveCompanySettings.js';
import { handleRequestUpdate } from '../../../functions/src/notifications/notifyRequestChange.js';
import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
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
    const { offer, offerHistory, offerDraft, offerResponse, ...keptFields } =
      storedDocuments[path] ?? {};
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

test('offers take the settings of the upgrade, whatever is saved before or during the migration', async () => {
  const { revision, vatPercent, offerValidityDays, ...expectedCompany } =
    storedDocuments['settings/company'];
  const admin = await backend.createUser({ role: 'admin' });
  const saveName = (name, expectedRevision) =>
    backend.callHandler(saveCompanySettings, admin, {
      expectedRevision,
      settings: { name, vatPercent, offerValidityDays },
    });
  await saveName('اسم جديد', revision);
  await backend.callHandler(changeRequestStatus, staff, {
    requestId: 'itemized-offer',
    status: 'contacted',
  });
  await Promise.all([saveName('اسم أحدث', revision + 1), migratePage()]);

  const offers = Object.values(await readRequestDocuments())
    .flatMap(({ offer, offerHistory = [] }) => [offer, ...offerHistory])
    .filter(Boolean);
  expect(offers.map(({ company }) => company)).toEqual(Array(15).fill(expectedCompany));
});

test('keeps responses and sale amounts, announces nothing, and lets notifications expire', async () => {
  const before = await backend.firestore.doc('requests/closed-won').get();
  await migratePage();
  const after = await before.ref.get();
  await handleRequestUpdate({ data: { before, after } }, backend);

  expect(after.data()).not.toHaveProperty('offerResponse');
  expect(await readRequestDocuments()).toMatchObject({
    'requests/closed-won': {
      isSold: true,
      offerResponses: [{ ...before.get('offerResponse'), total: 142_472.41 }],
    },
    'requests/closed-won/internal/staff': { saleOutcome: { result: 'won', amount: 142_472.41 } },
    'requests/closed-lost': { isSold: false },
  });
  const { docs } = await backend.firestore.collectionGroup('notifications').get();
  expect(
    docs
      .filter((snapshot) => snapshot.get('expiresAt'))
      .map(({ ref }) => ref.path)
      .sort(),
  ).toEqual(
    Object.keys(storedDocuments)
      .filter((path) => path.includes('/notifications/'))
      .sort(),
  );
});

test.each([
  ['cancelled', changeRequestStatus, { requestId: 'superseded-source', status: 'cancelled' }],
  ['replaced', createStaffRequest, { requestId: 'copy', sourceRequestId: 'superseded-source' }],
])(
  'a superseded request that is %s has its offer subtracted only once',
  async (outcome, handler, data) => {
    const path = 'dailyStats/2027-01-08';
    const { offeredCount, offeredPiastres, wonCount, wonPiastres } = storedDocuments[path];
    await migratePage();
    await backend.callHandler(handler, staff, data);
    expect(await backend.readDocument(path)).toMatchObject({
      offeredCount,
      offeredPiastres,
      wonCount,
      wonPiastres,
    });
  },
);
