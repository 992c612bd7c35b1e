import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { syncProfile } from '../../../functions/src/accounts/syncProfile.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { PLAIN_OFFER, setUpWorkflow } from '../requests/setUpWorkflow.js';

const NEW_PHONE = '01233334444';
const OVERRIDES = { name: 'مهندس الموقع', phone: '01555556666' };

const workflow = setUpWorkflow();
const { backend, createRequest, readRequest } = workflow;
let user;

beforeEach(async () => {
  user = await backend.createUser({ company: 'مكتب تجريبي' });
});

/** Returns the trigger's event, which the test delivers. */
async function updateProfile(changes) {
  const reference = backend.firestore.doc(`users/${user.uid}`);
  const before = (await reference.get()).data();
  const { writeTime } = await reference.update(changes);
  return { uid: user.uid, before, after: { ...before, ...changes }, changedAt: writeTime };
}

const correctProfile = async (changes) => syncProfile(await updateProfile(changes), backend);

test('an open request and its phone key follow the profile, and a final one does not', async () => {
  const openRequest = await createRequest({ user });
  const { id, ...closedRequest } = await createRequest({ user, overrides: { status: 'closed' } });

  await correctProfile({ phone: NEW_PHONE, company: '' });

  const { customerSnapshot, phoneKey, revision } = await readRequest(openRequest);
  expect(customerSnapshot).toEqual({ name: user.name, email: user.email, phone: NEW_PHONE });
  expect([phoneKey, revision]).toEqual(['+201233334444', openRequest.revision]);
  expect(await readRequest({ id })).toEqual(closedRequest);
});

test('late and repeated events leave the newest details', async () => {
  const request = await createRequest({ user });
  const firstEvent = await updateProfile({ phone: '01011112222' });
  const secondEvent = await updateProfile({ phone: NEW_PHONE });
  for (const event of [secondEvent, firstEvent, firstEvent]) await syncProfile(event, backend);
  expect((await readRequest(request)).customerSnapshot.phone).toBe(NEW_PHONE);
});

test('an override yields only to a later change of its own field', async () => {
  const earlierEvent = await updateProfile({ phone: '01011112222' });
  const request = await createRequest({ user, contactOverrides: OVERRIDES });
  await syncProfile(earlierEvent, backend);
  await correctProfile({ city: 'طنطا' });
  expect((await readRequest(request)).customerSnapshot).toMatchObject({
    ...OVERRIDES,
    city: 'طنطا',
  });

  await correctProfile({ phone: NEW_PHONE });
  expect((await readRequest(request)).customerSnapshot).toMatchObject({
    ...OVERRIDES,
    phone: NEW_PHONE,
  });
});

test('a copy of a final request does not restore an override that was corrected since', async () => {
  const source = await createRequest({
    user,
    contactOverrides: OVERRIDES,
    overrides: { status: 'closed' },
  });
  await correctProfile({ phone: NEW_PHONE });
  const copy = { id: 'copy' };
  await workflow.callAction(createStaffRequest, copy, { sourceRequestId: source.id });

  expect((await readRequest(source)).customerSnapshot).toMatchObject(OVERRIDES);
  expect((await readRequest(copy)).customerSnapshot).toMatchObject({
    ...OVERRIDES,
    phone: NEW_PHONE,
  });
});

test('an erasure masks replaced details, and a late event does not restore any', async () => {
  const request = await createRequest({ user });
  const offer = { ...PLAIN_OFFER, notes: `${user.name} ${user.phone}` };
  await workflow.changeStatus(request, 'offer_sent', { offer });
  const event = await updateProfile({ name: 'اسم معدل', phone: NEW_PHONE });
  await syncProfile(event, backend);

  await eraseAccount(user, backend);
  await syncProfile(event, backend);

  expect(await readRequest(request)).toMatchObject({
    customerSnapshot: null,
    offer: { notes: '*** ***' },
  });
  expect(await backend.firestore.doc(`users/${user.uid}`).listCollections()).toEqual([]);
});
