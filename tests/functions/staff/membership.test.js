import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { listPendingInvitations } from '../../../functions/src/staff/invitations.js';
import { setUserRole } from '../../../functions/src/staff/setUserRole.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';

const INVITED_EMAIL = 'mistyped@marmar.test';
let backend;
let admin;

beforeEach(async () => {
  backend = createIsolatedBackend();
  admin = await backend.createUser({ role: 'admin' });
});
afterEach(() => backend.close());

const setRole = ({ email }, role) => backend.callHandler(setUserRole, admin, { email, role });
const listInvitedIds = async () =>
  (await backend.callHandler(listPendingInvitations, admin, {})).userIds;

/** A client can sign in only to the app's project, so tests/e2e covers a real sign-in. */
function simulateSignIn() {
  const getUsers = backend.auth.getUsers.bind(backend.auth);
  const metadata = { lastRefreshTime: new Date().toUTCString() };
  jest.spyOn(backend.auth, 'getUsers').mockImplementation(async (identifiers) => ({
    users: (await getUsers(identifiers)).users.map((user) => ({ ...user, metadata })),
  }));
}

test.each(['staff', 'customer'])(
  'an admin can become %s only once the invited admin has signed in',
  async (role) => {
    const { uid } = await setRole({ email: INVITED_EMAIL }, 'admin');
    expect(await listInvitedIds()).toEqual([uid]);
    expect(await getRefusalCode(setRole(admin, role))).toBe('last-admin');

    simulateSignIn();
    expect(await listInvitedIds()).toEqual([]);
    expect(await getRefusalCode(setRole(admin, role))).toBeNull();
  },
);

test('an invitation stays pending through a promotion, a removal and a second grant', async () => {
  for (const role of ['staff', 'admin', 'customer']) await setRole({ email: INVITED_EMAIL }, role);
  expect(await listInvitedIds()).toEqual([]);
  const { uid } = await setRole({ email: INVITED_EMAIL }, 'admin');
  expect(await listInvitedIds()).toEqual([uid]);
});

test.each([
  ['disabled', (uid) => backend.auth.updateUser(uid, { disabled: true })],
  ['deleted and not yet erased', (uid) => backend.auth.deleteUser(uid)],
])('an admin whose account is %s does not count', async (description, blockAccount) => {
  await blockAccount((await backend.createUser({ role: 'admin' })).uid);
  expect(await getRefusalCode(setRole(admin, 'customer'))).toBe('last-admin');
});

test("a removed member's name stays for the report until the account is deleted", async () => {
  const member = await backend.createUser({ role: 'staff' });
  await setRole(member, 'customer');
  expect(await backend.readDocument(`formerStaff/${member.uid}`)).toEqual({ name: member.name });
  await eraseAccount(member, backend);
  expect(await backend.readDocument(`formerStaff/${member.uid}`)).toBeUndefined();
});

test.each([
  ['removal', (member) => setRole(member, 'customer')],
  ['account deletion', (member) => eraseAccount(member, backend)],
])("a member's %s unassigns only their open requests", async (description, removeMember) => {
  const member = await backend.createUser({ role: 'admin' });
  const requests = [];
  for (const overrides of [
    { assigneeId: member.uid, status: 'contacted' },
    { assigneeId: member.uid, status: 'closed' },
    { assigneeId: admin.uid },
  ])
    requests.push(await backend.createRequest({ overrides }));
  const readAssigneeIds = () =>
    Promise.all(
      requests.map(async ({ id }) => (await backend.readDocument(`requests/${id}`)).assigneeId),
    );

  await setRole(member, 'staff');
  expect(await readAssigneeIds()).toEqual([member.uid, member.uid, admin.uid]);
  await removeMember(member);
  expect(await readAssigneeIds()).toEqual([null, member.uid, admin.uid]);
});
