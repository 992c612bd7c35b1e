/** What version 1.1.0 stored; see tests/fixtures/stored/1.1.0/README.md. */
import { Timestamp } from 'firebase-admin/firestore';

// Imported, because Jest has no `import.meta` and Playwright no `__dirname` to build a path from.
import customerPending from '../fixtures/stored/1.1.0/device/customerPending.json' with { type: 'json' };
import customerSent from '../fixtures/stored/1.1.0/device/customerSent.json' with { type: 'json' };
import guestNumbered from '../fixtures/stored/1.1.0/device/guestNumbered.json' with { type: 'json' };
import guestPending from '../fixtures/stored/1.1.0/device/guestPending.json' with { type: 'json' };
import guestPendingEdited from '../fixtures/stored/1.1.0/device/guestPendingEdited.json' with { type: 'json' };
import guestRejected from '../fixtures/stored/1.1.0/device/guestRejected.json' with { type: 'json' };
import staffEdits from '../fixtures/stored/1.1.0/device/staffEdits.json' with { type: 'json' };
import encodedDocuments from '../fixtures/stored/1.1.0/firestore.json' with { type: 'json' };

const DEVICE_FIXTURES = {
  customerPending,
  customerSent,
  guestNumbered,
  guestPending,
  guestPendingEdited,
  guestRejected,
  staffEdits,
};

/** Returns an object of storage key to raw string. */
export function readDeviceFixture(scenario) {
  const entries = DEVICE_FIXTURES[scenario];
  if (!entries) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(DEVICE_FIXTURES)}, got ${scenario}`,
    );
  }
  return { ...entries };
}

function decodeValue(key, value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
  return value;
}

/** Returns an object of document path to data, with Admin SDK Timestamps and Buffers. */
export function readFirestoreFixture() {
  return JSON.parse(JSON.stringify(encodedDocuments), decodeValue);
}

/** Overwrites the counters, settings and test logins' profiles, so `firestore` must not be shared. */
export async function writeFirestoreFixture(firestore) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(readFirestoreFixture())) {
    batch.set(firestore.doc(path), data);
  }
  await batch.commit();
}
