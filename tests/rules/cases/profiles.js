/** The fields of a profile and of a notification. Limits come from the domain package. */
import { MAX_LABEL_LENGTH, omitUndefined } from '@marmar/domain';
import { arrayUnion, deleteField, serverTimestamp } from 'firebase/firestore';

import { buildProfile, getEmail } from '../support/fixtures.js';
import { pairCases } from '../support/pairCases.js';
import { CONTACT_FIELD_ROWS, createTextRows } from './fieldRows.js';

const generateTokens = (count, length = 200) =>
  Array.from({ length: count }, (_, index) => `android:${index}`.padEnd(length, 'x'));

const PROFILE_FIELD_ROWS = [
  ...CONTACT_FIELD_ROWS,
  ...createTextRows('city', MAX_LABEL_LENGTH),
  [
    'more than 20 pushTokens',
    { pushTokens: generateTokens(20) },
    { pushTokens: generateTokens(21) },
  ],
  [
    'pushTokens over 8192 characters',
    { pushTokens: generateTokens(1, 8192) },
    { pushTokens: generateTokens(1, 8193) },
  ],
  ['pushTokens that is not a list', { pushTokens: [] }, { pushTokens: 'ios:1' }],
  ['a map in pushTokens', { pushTokens: ['ios:1'] }, { pushTokens: [{ token: 'ios:1' }] }],
  ['a number in pushTokens', { pushTokens: ['ios:1'] }, { pushTokens: [1] }],
  ['a non-boolean notifyEnabled', { notifyEnabled: false }, { notifyEnabled: 'false' }],
  ['a client-chosen createdAt', { createdAt: serverTimestamp() }, { createdAt: new Date(0) }],
  ["another account's email", {}, { email: getEmail('admin') }],
  ['role admin', {}, { role: 'admin' }],
  ['role customer', {}, { role: 'customer' }],
  ['latestNotification', {}, { latestNotification: { id: 'forged' } }],
  ['an unknown field', {}, { isVerified: true }],
];

function pairProfileCreates([description, allowedFields, deniedFields]) {
  const buildCase = (fields) => ({ data: omitUndefined(buildProfile('newUser', fields)) });
  return pairCases(
    `create rejects ${description}`,
    { caller: 'newUser', operation: 'set', path: 'users/newUser' },
    buildCase(allowedFields),
    buildCase(deniedFields),
  );
}

function pairUpdates(caller, path, [description, allowedData, deniedData]) {
  return pairCases(
    `update of ${path} rejects ${description}`,
    { caller, operation: 'update', path },
    { data: allowedData },
    { data: deniedData },
  );
}

const buildOwnProfileCase = (uid) => ({
  caller: uid,
  path: `users/${uid}`,
  data: buildProfile(uid),
});

export const profileScenarios = [
  ...[
    ...PROFILE_FIELD_ROWS,
    ...['name', 'phone', 'email'].map((key) => [`a missing ${key}`, {}, { [key]: undefined }]),
  ].map(pairProfileCreates),

  ...[
    ...PROFILE_FIELD_ROWS,
    ...['name', 'phone', 'email', 'createdAt'].map((key) => [
      `the removal of ${key}`,
      { company: deleteField() },
      { [key]: deleteField() },
    ]),
  ].map((row) => pairUpdates('owner', 'users/owner', row)),

  ...[
    ['a self-promotion', { phone: '01000000003', createdAt: serverTimestamp() }, { role: 'admin' }],
    ['the removal of role', { pushTokens: arrayUnion('ios:1') }, { role: deleteField() }],
  ].map((row) => pairUpdates('staff', 'users/staff', row)),

  pairCases(
    'create rejects the unexpired token of a deleted account',
    { operation: 'set' },
    buildOwnProfileCase('newUser'),
    buildOwnProfileCase('deletedUser'),
  ),
  pairCases(
    'update rejects the unexpired token of a deleted account',
    { operation: 'update' },
    buildOwnProfileCase('owner'),
    buildOwnProfileCase('deletedUserWithProfile'),
  ),

  ...[
    [
      'a field other than readAt',
      { readAt: serverTimestamp() },
      { readAt: serverTimestamp(), requestId: 'other' },
    ],
    ['a readAt that is not a timestamp', { readAt: new Date(0) }, { readAt: 'now' }],
  ].map((row) => pairUpdates('owner', 'users/owner/notifications/stored', row)),
];
