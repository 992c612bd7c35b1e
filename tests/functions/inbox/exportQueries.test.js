import { setUpInbox } from './setUpInbox.js';

// More than one query selects.
const REQUEST_COUNT = 65;

const inbox = setUpInbox();

test('an export pairs each request with its own staff document, in the given order', async () => {
  const { firestore } = inbox.backend;
  const storedRequest = await inbox.readRequest(await inbox.createRequest());
  const expected = Array.from({ length: REQUEST_COUNT }, (_, index) => ({
    id: `request-${REQUEST_COUNT - index}`,
    internalNote: index % 3 === 0 ? undefined : `note ${index}`,
  }));
  const batch = firestore.batch();
  for (const { id, internalNote } of expected) {
    batch.set(firestore.doc(`requests/${id}`), storedRequest);
    if (internalNote) batch.set(firestore.doc(`requests/${id}/internal/staff`), { internalNote });
  }
  await batch.commit();

  const requests = await inbox.entryApi.fetchRequests(expected);
  const records = await inbox.reportApi.mergeStaffDocuments(requests);

  expect(records.map(({ id, internalNote }) => ({ id, internalNote }))).toEqual(expected);
});
