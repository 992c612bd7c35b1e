import { seedAttachment } from '../../../dev/seed/seedAttachment.js';
import { eraseGuest } from '../../../functions/src/inbox/eraseGuest.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';
import { setUpInbox } from './setUpInbox.js';

const GUEST = { name: 'زائر للمحو', phone: '01000000077', city: 'طنطا', company: 'شركة للمحو' };

const inbox = setUpInbox();
const { backend, users, createRequest } = inbox;
const eraseSender = (request) => inbox.callAction(eraseGuest, request, { caller: users.admin });

test("erases every guest request of the phone, with its files and keys, and nobody else's", async () => {
  const attachmentIds = [await seedAttachment(backend)];
  const requests = [
    await createRequest({ user: null, guest: GUEST, projectName: 'مشروع للمحو' }),
    await createRequest({ user: null, guest: { ...GUEST, phone: '+201000000077' }, attachmentIds }),
  ];
  const otherGuestRequest = await createRequest({ user: null });
  const accountRequest = await createRequest({
    user: await backend.createUser({ phone: GUEST.phone }),
  });

  expect(await eraseSender(requests[0])).toEqual({ erasedCount: 2 });
  expect(await eraseSender(requests[0])).toEqual({ erasedCount: 0 });

  const documents = await Promise.all(
    [inbox.readRequest, inbox.readEntry].flatMap((readDocument) => requests.map(readDocument)),
  );
  expect(JSON.stringify(documents)).not.toMatch(/محو|1000000077/);
  expect(await backend.readDocument(`attachments/${attachmentIds[0]}`)).toBeUndefined();
  expect((await backend.firestore.collectionGroup('chunks').get()).size).toBe(0);
  expect(await inbox.searchIds(GUEST.phone)).toEqual([accountRequest.id]);
  expect((await inbox.readRequest(otherGuestRequest)).guest).toEqual(otherGuestRequest.guest);
});

test("refuses an account's request", async () => {
  expect(await getRefusalCode(eraseSender(await createRequest()))).toBe('sender-has-account');
});
