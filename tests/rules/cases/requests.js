/** Creating, resending and querying requests. */
import {
  CONTACT_METHODS,
  hashClaimToken,
  INSTALLATION_OPTIONS,
  MAX_ADDRESS_LENGTH,
  MAX_ATTACHMENT_COUNT,
  MAX_CART_LINES,
  MAX_EMAIL_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  omitUndefined,
} from '@marmar/domain';
import { orderBy, serverTimestamp, where } from 'firebase/firestore';

import { buildCustomerRequest, buildGuestRequest, GUEST, LINE } from '../support/fixtures.js';
import { pairCases } from '../support/pairCases.js';
import { CONTACT_FIELD_ROWS, createRows, createTextRows } from './fieldRows.js';

const CLAIM_TOKEN_HASH = hashClaimToken('token');

// Together they come nearest to the limit on evaluated expressions.
const OPTIONAL_FIELDS = {
  guest: { ...GUEST, email: 'guest@marmar.test', company: 'شركة' },
  projectName: 'فيلا',
  projectCity: 'طنطا',
  notes: 'ملاحظة',
  neededByDate: '2020-01-31',
  siteAddress: 'الحي الخامس',
  installation: 'both',
  claimTokenHash: CLAIM_TOKEN_HASH,
  attachmentIds: ['attachment'],
};

const SERVER_FIELDS = {
  number: 'Q-000009',
  sequenceNumber: 9,
  statusHistory: [],
  customerSnapshot: GUEST,
  phoneKey: '+201000000002',
  revision: 1,
  formatVersion: 2,
  assigneeId: 'staff',
  offer: { total: 1 },
  offerHistory: [],
  attachments: [{ id: 'stored' }],
  offerResponses: [],
  isSold: true,
  replacedByRequestId: 'numbered',
  replacesRequestId: 'numbered',
  internalNote: 'ملاحظة',
};

const createMissingFieldRows = (object) =>
  Object.keys(object).map((key) => [`a missing ${key}`, {}, { [key]: undefined }]);

const OVERRIDE_ROWS = [
  ...CONTACT_FIELD_ROWS,
  ...createTextRows('email', MAX_EMAIL_LENGTH),
  ['an unknown field', {}, { role: 'admin' }],
];

const GUEST_ROWS = [
  ...OVERRIDE_ROWS,
  ...createTextRows('city', MAX_LABEL_LENGTH),
  ...createMissingFieldRows(GUEST),
  ['an empty city', { city: 'م' }, { city: '' }],
].map(([description, ...fieldSets]) => [
  `a guest with ${description}`,
  ...fieldSets.map((fields) => ({ guest: omitUndefined({ ...GUEST, ...fields }) })),
]);

const FIELD_ROWS = [
  ...GUEST_ROWS,
  ...createTextRows('projectName', MAX_LABEL_LENGTH),
  ...createTextRows('projectCity', MAX_LABEL_LENGTH),
  ...createTextRows('notes', MAX_NOTE_LENGTH),
  ...createTextRows('siteAddress', MAX_ADDRESS_LENGTH),
  ...createRows('neededByDate', [
    ['in another format', '2020-01-31', '31/01/2020'],
    ['with a time', '2020-01-31', '2020-01-31T00:00'],
    ['as a timestamp', '2020-01-31', new Date(0)],
  ]),
  ...createRows(
    'installation',
    INSTALLATION_OPTIONS.map((option) => [`${option} in upper case`, option, option.toUpperCase()]),
  ),
  ...createRows('claimTokenHash', [
    ['of 63 digits', CLAIM_TOKEN_HASH, CLAIM_TOKEN_HASH.slice(1)],
    ['of 65 digits', CLAIM_TOKEN_HASH, `${CLAIM_TOKEN_HASH}0`],
    ['in upper case', CLAIM_TOKEN_HASH, CLAIM_TOKEN_HASH.toUpperCase()],
    ['as null', CLAIM_TOKEN_HASH, null],
  ]),
  [
    'an unknown field beside every optional one',
    OPTIONAL_FIELDS,
    { ...OPTIONAL_FIELDS, claimToken: 'token' },
  ],
  ...createMissingFieldRows(buildGuestRequest()),
  ...Object.entries(SERVER_FIELDS).map(([key, value]) => [`a forged ${key}`, {}, { [key]: value }]),
  ...CONTACT_METHODS.map((contactMethod) => [
    `contactMethod ${contactMethod} in upper case`,
    { contactMethod },
    { contactMethod: contactMethod.toUpperCase() },
  ]),
  ['empty items', { items: [LINE] }, { items: [] }],
  [
    `more than ${MAX_CART_LINES} items`,
    { items: Array(MAX_CART_LINES).fill(LINE) },
    { items: Array(MAX_CART_LINES + 1).fill(LINE) },
  ],
  [
    'neither items nor attachmentIds',
    { items: [], attachmentIds: ['stored'] },
    { items: [], attachmentIds: [] },
  ],
  [
    `more than ${MAX_ATTACHMENT_COUNT} attachmentIds`,
    { attachmentIds: Array(MAX_ATTACHMENT_COUNT).fill('stored') },
    { attachmentIds: Array(MAX_ATTACHMENT_COUNT + 1).fill('stored') },
  ],
  ['attachmentIds as text', { attachmentIds: ['id'] }, { attachmentIds: 'id' }],
  ['items as a map', { items: [LINE] }, { items: LINE }],
  ['a status other than submitted', {}, { status: 'offer_sent' }],
  ['a client-chosen createdAt', {}, { createdAt: new Date(0) }],
  ['a client-chosen updatedAt', {}, { updatedAt: new Date(0) }],
  ["a guest's contactOverrides", {}, { contactOverrides: { name: GUEST.name } }],
  ['neither userId nor guest', {}, { guest: null }],
  ["a guest who sets a customer's userId", {}, { userId: 'owner' }],
];

const CREATE_CASE = {
  caller: 'guest',
  operation: 'set',
  path: 'requests/new',
  data: buildGuestRequest(),
};

const buildSenderCase = (uid, fields) => ({ caller: uid, data: buildCustomerRequest(uid, fields) });
const buildQueryCase = (field, value) => ({
  constraints: [where(field, '==', value), orderBy('sequenceNumber', 'desc')],
});

const createScenarios = [
  ...FIELD_ROWS.map(([description, ...fieldSets]) => [
    description,
    ...fieldSets.map((fields) => ({ data: omitUndefined(buildGuestRequest(fields)) })),
  ]),
  ...OVERRIDE_ROWS.map(([description, ...fieldSets]) => [
    `contactOverrides with ${description}`,
    ...fieldSets.map((contactOverrides) => buildSenderCase('owner', { contactOverrides })),
  ]),
  ['both userId and guest', buildSenderCase('owner'), buildSenderCase('owner', { guest: GUEST })],
  [
    'the unexpired token of a deleted account',
    buildSenderCase('newUser'),
    buildSenderCase('deletedUser'),
  ],
  [
    "a customer's claimTokenHash",
    buildSenderCase('owner'),
    buildSenderCase('owner', { claimTokenHash: CLAIM_TOKEN_HASH }),
  ],
  ['an id that has a result', {}, { path: 'requests/refused' }],
  ['an id with a space', {}, { path: 'requests/new id' }],
  [
    'an id over 128 characters',
    { path: `requests/${'a'.repeat(128)}` },
    { path: `requests/${'a'.repeat(129)}` },
  ],
].map(([description, ...cases]) =>
  pairCases(`create rejects ${description}`, CREATE_CASE, ...cases),
);

const RESEND_CASE = { ...CREATE_CASE, path: 'requests/guest-pending' };
const OWNER_RESEND_CASE = { ...buildSenderCase('owner'), path: 'requests/pending' };

const resendScenarios = [
  ['changed items', {}, { data: buildGuestRequest({ items: [LINE, LINE] }) }],
  [
    'an added claimTokenHash',
    {},
    { data: buildGuestRequest({ claimTokenHash: CLAIM_TOKEN_HASH }) },
  ],
  ["a takeover of a guest's request", { caller: 'owner' }, buildSenderCase('owner')],
  ["an overwrite of a guest's numbered request", {}, { path: 'requests/guest-numbered' }],
  [
    "an overwrite of a customer's numbered request",
    OWNER_RESEND_CASE,
    { ...OWNER_RESEND_CASE, path: 'requests/numbered' },
  ],
  [
    'a direct cancellation by the owner',
    OWNER_RESEND_CASE,
    {
      caller: 'owner',
      operation: 'update',
      path: 'requests/numbered',
      data: { status: 'cancelled', updatedAt: serverTimestamp() },
    },
  ],
].map(([description, ...cases]) =>
  pairCases(`update rejects ${description}`, RESEND_CASE, ...cases),
);

const OWN_QUERY_CASE = {
  caller: 'owner',
  operation: 'list',
  path: 'requests',
  ...buildQueryCase('userId', 'owner'),
};

const queryScenarios = [
  ["a customer's query for another customer's requests", {}, { caller: 'otherCustomer' }],
  [
    "a guest's query for guests' requests",
    { caller: 'staff', ...buildQueryCase('userId', null) },
    { caller: 'guest', ...buildQueryCase('userId', null) },
  ],
  ...Object.entries({ status: 'submitted', assigneeId: 'staff', phoneKey: '+201000000001' }).map(
    ([field, value]) => [
      `a customer's query by ${field}`,
      { caller: 'staff', ...buildQueryCase(field, value) },
      buildQueryCase(field, value),
    ],
  ),
  [
    "a customer's collection group query on internal",
    { caller: 'staff', operation: 'listGroup', path: 'internal' },
    { operation: 'listGroup', path: 'internal' },
  ],
  [
    'a collection group query on notifications',
    {},
    { operation: 'listGroup', path: 'notifications' },
  ],
].map(([description, ...cases]) =>
  pairCases(`list rejects ${description}`, OWN_QUERY_CASE, ...cases),
);

export const requestScenarios = [
  ...createScenarios,
  ...resendScenarios,
  ...queryScenarios,
  pairCases(
    "a customer cannot get another customer's request by id",
    { operation: 'get', path: 'requests/numbered' },
    { caller: 'owner' },
    { caller: 'otherCustomer' },
  ),
];
