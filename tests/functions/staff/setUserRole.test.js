import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { Timestamp } from 'firebase-admin/firestore';

import { notifyCustomer, notifyStaff } from '../../../functions/src/notifications/notifyUsers.js';
import { assignRole } from '../../../functions/src/staff/assignRole.js';
import { setUserRole } from '../../../functions/src/staff/setUserRole.js';
import { createIsolatedBackend } from '../../support/backend.js';

const SCRIPT_PATH = path.join(__dirname, '../../../scripts/grantAdmin.mjs');
let backend;
let admin;

const callSetUserRole = (data, caller = admin) => backend.callHandler(setUserRole, caller, data);
const runScript = (...parameters) =>
  promisify(execFile)(
    process.execPath,
    [SCRIPT_PATH, '--project', backend.projectId, ...parameters],
    { env: process.env },
  );

/** Returns the role in the claim, the profile and the staff profile. */
async function readRoles(uid) {
  return [
    (await backend.auth.getUser(uid)).customClaims?.role,
    (await backend.readDocument(`users/${uid}`))?.role,
    (await backend.readDocument(`staffProfiles/${uid}`))?.role,
  ];
}

beforeEach(async () => {
  backend = createIsolatedBackend();
  admin = await backend.createUser({ role: 'admin' });
});
afterEach(() => backend.close());

test('creates an account for a new email, changes its role and removes its access', async () => {
  const email = 'new@marmar.test';
  const { uid, isNewAccount } = await callSetUserRole({
    email: 'New@Marmar.test ',
    role: 'staff',
    name: 'موظف تجريبي',
  });
  expect(isNewAccount).toBe(true);
  expect(await readRoles(uid)).toEqual(['staff', 'staff', 'staff']);

  expect(await callSetUserRole({ email, role: 'admin' })).toEqual({ uid, isNewAccount: false });
  expect(await backend.readDocument(`staffProfiles/${uid}`)).toEqual({
    name: 'موظف تجريبي',
    email,
    role: 'admin',
  });

  await callSetUserRole({ email, role: 'customer' });
  expect(await readRoles(uid)).toEqual([undefined, undefined, undefined]);
  await expect(
    callSetUserRole({ email, role: 'admin' }, { uid, role: 'admin' }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

test('promotes an existing account only once its email is verified, keeping its profile', async () => {
  const { uid, email, name, phone } = await backend.createUser({ emailVerified: false });
  await expect(callSetUserRole({ email, role: 'staff' })).rejects.toMatchObject({
    details: { code: 'email-unverified' },
  });
  expect(await readRoles(uid)).toEqual([undefined, undefined, undefined]);

  await backend.auth.updateUser(uid, { emailVerified: true });
  await callSetUserRole({ email, role: 'staff', name: 'اسم آخر' });
  expect(await backend.readDocument(`users/${uid}`)).toMatchObject({ role: 'staff', name, phone });
});

test('a removed member keeps only the notifications of their own requests', async () => {
  const { uid, email } = await backend.createUser({ role: 'staff' });
  const buildEvent = (id) => ({
    request: { id, number: 'Q-000001', status: 'submitted', userId: uid },
    key: 'created',
    type: 'new_request',
    label: 'طلب جديد',
    at: Timestamp.now(),
  });
  const listRequestIds = async (userId) => {
    const { docs } = await backend.firestore.collection(`users/${userId}/notifications`).get();
    return docs.map((snapshot) => snapshot.get('requestId'));
  };
  await notifyCustomer(buildEvent('own'), backend);
  await notifyStaff(buildEvent('other'), backend);
  expect(await listRequestIds(uid)).toEqual(['other', 'own']);

  await callSetUserRole({ email, role: 'customer' });

  expect(await listRequestIds(uid)).toEqual(['own']);
  expect(await listRequestIds(admin.uid)).toEqual(['other']);
  expect(await backend.readDocument(`users/${uid}`)).not.toHaveProperty('latestNotification');
});

test('creates no account when removing an unknown email', async () => {
  await expect(
    callSetUserRole({ email: 'unknown@marmar.test', role: 'customer' }),
  ).rejects.toMatchObject({ code: 'not-found' });
  expect((await backend.auth.listUsers()).users).toHaveLength(1);
});

test.each(['staff', 'customer'])('refuses to make the last admin %s', async (role) => {
  await expect(callSetUserRole({ email: admin.email, role })).rejects.toMatchObject({
    details: { code: 'last-admin' },
  });
  expect(await readRoles(admin.uid)).toEqual(['admin', 'admin', 'admin']);
});

test('keeps one working admin when both are demoted concurrently', async () => {
  const admins = [admin, await backend.createUser({ role: 'admin' })];
  const results = await Promise.allSettled(
    admins.map(({ email }) => assignRole({ email, role: 'staff' }, backend)),
  );
  expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['last-admin', undefined]);
  expect((await Promise.all(admins.map(({ uid }) => readRoles(uid)))).sort()).toEqual([
    ['admin', 'admin', 'admin'],
    ['staff', 'staff', 'staff'],
  ]);
});

test('the script grants a new admin and prints the password link', async () => {
  const { stdout } = await runScript('--email', 'owner@marmar.test');
  const { uid } = await backend.auth.getUserByEmail('owner@marmar.test');
  expect(await readRoles(uid)).toEqual(['admin', 'admin', 'admin']);
  expect(stdout).toContain('mode=resetPassword');
});

test('the script prints its usage when the email is missing', async () => {
  await expect(runScript()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
