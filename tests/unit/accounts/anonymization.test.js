import {
  createAnonymousInternal,
  createAnonymousRequest,
  LINE_FIELDS,
  mapLineFields,
  migrateInternal,
  migrateRequest,
} from '@marmar/domain';

import { mapObjects, omitPersonalFields } from '../../support/personalFields.js';
import { readFirestoreFixture } from '../../support/storedFixtures.js';

const documents = readFirestoreFixture();
const paths = Object.keys(documents);
const requestPaths = paths.filter((path) => documents[path].sequenceNumber);
const internalPaths = paths.filter((path) => path.endsWith('/internal/staff'));
const NO_SENDER = { userId: null, guest: null, customerSnapshot: null };

const addUnknownFields = (document) =>
  mapObjects(document, (object) => ({ ...object, unknownField: 'نص كتبه العميل' }));

test.each(requestPaths)(
  '%s loses personal and unknown fields at any depth, and no other',
  (path) => {
    const request = migrateRequest(documents[path]);
    expect(createAnonymousRequest(addUnknownFields(request))).toEqual({
      ...omitPersonalFields(request),
      ...NO_SENDER,
    });
  },
);

test.each(internalPaths)(
  '%s loses personal and unknown fields at any depth, and no other',
  (path) => {
    const internal = migrateInternal(documents[path]);
    expect(createAnonymousInternal(addUnknownFields(internal), (text) => text)).toEqual(
      omitPersonalFields(internal),
    );
  },
);

test('keeps every field of LINE_FIELDS except the note', () => {
  const [line] = createAnonymousRequest({ items: [mapLineFields(() => null)] }).items;
  expect(Object.keys(LINE_FIELDS).filter((name) => !(name in line))).toEqual(['note']);
});

test('the migration erases the text that version 1.1.0 left in an anonymized request', () => {
  const storedRequest = documents['requests/anonymized'];
  const customerTexts = [storedRequest.items[0].note, storedRequest.projectCity];
  const findCustomerTexts = (request) =>
    customerTexts.filter((text) => JSON.stringify(request).includes(text));
  const request = migrateRequest(storedRequest);

  expect(findCustomerTexts(storedRequest)).toHaveLength(2);
  expect(findCustomerTexts(request)).toEqual([]);
  expect(request.offer).toMatchObject({ total: 142472.41, notes: storedRequest.offer.notes });
});
