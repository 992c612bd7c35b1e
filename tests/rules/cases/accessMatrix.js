/** Every path × operation × caller. A caller that a row does not list is denied. */
import { serverTimestamp } from 'firebase/firestore';

import {
  buildCustomerRequest,
  buildGuestRequest,
  buildProfile,
  CALLER_CLAIMS,
  STORED_DOCUMENTS,
} from '../support/fixtures.js';

const ANYONE = Object.keys(CALLER_CLAIMS);
const OWNER = ['owner'];
const STAFF = ['staff', 'admin'];
const TIMESTAMPS = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };

const ACCESS_BY_PATH = {
  'users/owner': {
    get: ['owner', 'admin'],
    list: ['admin'],
    create: OWNER,
    update: OWNER,
    createData: buildProfile('owner'),
    updateData: { city: 'الجيزة' },
  },
  'users/owner/notifications/stored': {
    get: OWNER,
    list: OWNER,
    update: OWNER,
    updateData: { readAt: serverTimestamp() },
  },
  'requests/pending': {
    get: [...OWNER, ...STAFF],
    list: STAFF,
    create: OWNER,
    update: OWNER,
    createData: buildCustomerRequest('owner'),
    updateData: TIMESTAMPS,
  },
  'requests/numbered': {
    get: [...OWNER, ...STAFF],
    list: STAFF,
    createData: buildCustomerRequest('owner'),
    updateData: TIMESTAMPS,
  },
  'requests/guest-pending': {
    get: STAFF,
    list: STAFF,
    create: ANYONE,
    update: ANYONE,
    createData: buildGuestRequest(),
    updateData: TIMESTAMPS,
  },
  'requests/numbered/internal/staff': { get: STAFF, list: STAFF },
  'submissionResults/numbered': { get: ANYONE },
  'categories/stored': { get: ANYONE, list: ANYONE },
  'products/stored': { get: ANYONE, list: ANYONE },
  'productPages/stored': { get: ANYONE, list: ANYONE },
  'counters/catalog': { get: ANYONE },
  'counters/requests': {},
  'counters/guestRequests': {},
  'inboxEntries/stored': { get: STAFF, list: STAFF },
  'settings/company': { get: ANYONE },
  'settings/companyAtUpgrade': { get: ANYONE },
  'settings/pricing': { get: STAFF },
  'settings/unlisted': {},
  'migrations/2': { get: STAFF },
  'prices/stored': { get: STAFF, list: STAFF },
  'priceAdjustments/stored': { get: STAFF, list: STAFF },
  'formerStaff/stored': { get: STAFF, list: STAFF },
  'staffProfiles/staff': { get: STAFF, list: STAFF },
  'dailyStats/2026-01-01': { get: STAFF, list: STAFF },
  'users/owner/formerContacts/stored': {},
  'deletedUsers/deletedUser': {},
  'attachments/stored': {},
  'attachments/stored/chunks/0': {},
  'uploadUsage/2026-01-01': {},
  'users/owner/uploadUsage/2026-01-01': {},
  'images/stored': {},
  'images/stored/renditions/zoom': {},
  'previewJobs/stored': {},
  'unlisted/stored': {},
};

function describeCallers(callers) {
  return callers === ANYONE ? 'anyone' : callers.join(', ') || 'no client';
}

export const accessScenarios = Object.entries(ACCESS_BY_PATH).flatMap(([path, access]) => {
  const targetsByOperation = {
    get: { path },
    list: { path: path.slice(0, path.lastIndexOf('/')) },
    create: { path, data: access.createData ?? STORED_DOCUMENTS[path] },
    update: { path, data: access.updateData ?? STORED_DOCUMENTS[path] },
    delete: { path },
  };
  return Object.entries(targetsByOperation).map(([operation, target]) => {
    const allowedCallers = access[operation] ?? [];
    return {
      title: `${path}: ${operation} is open to ${describeCallers(allowedCallers)}`,
      cases: ANYONE.map((caller) => ({
        name: caller,
        caller,
        operation,
        ...target,
        isAllowed: allowedCallers.includes(caller),
      })),
    };
  });
});
