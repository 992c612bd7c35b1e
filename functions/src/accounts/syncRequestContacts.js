/** Carries a change of a profile's contact details to the account's open requests. */
import { isDeepStrictEqual } from 'node:util';

import { getPhoneKey, isFinalStatus, listChangedProfileFields } from '@marmar/domain';

import { readRequest, writeRequest } from '../requests/requestDocuments.js';
import { readCustomerSnapshot } from '../submissions/readCustomerSnapshot.js';
import { recordFormerContact } from './formerContacts.js';

/** What was typed for one request yields only to a later change of the same field. */
function selectRemainingOverrides({ contactOverrides, createdAt }, { fieldNames, changedAt }) {
  if (!contactOverrides || changedAt.toMillis() < createdAt.toMillis()) return contactOverrides;
  const entries = Object.entries(contactOverrides).filter(([name]) => !fieldNames.includes(name));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** A final request keeps its snapshot. Its overrides still yield, because a copy inherits them. */
async function syncRequestContact(transaction, requestId, change, dependencies) {
  const { firestore } = dependencies;
  const { request } = await readRequest(transaction, requestId, dependencies);
  if ((await transaction.get(firestore.doc(`deletedUsers/${change.uid}`))).exists) return;

  const contactOverrides = selectRemainingOverrides(request, change);
  const customerSnapshot = isFinalStatus(request.status)
    ? request.customerSnapshot
    : await readCustomerSnapshot(transaction, { ...request, contactOverrides }, dependencies);
  const isSnapshotCurrent = isDeepStrictEqual(customerSnapshot, request.customerSnapshot);
  if (isSnapshotCurrent && isDeepStrictEqual(contactOverrides, request.contactOverrides)) return;

  // The revision stays, so that nobody's open edit is refused.
  const phoneKey = getPhoneKey(customerSnapshot.phone);
  writeRequest(
    transaction,
    { ...request, contactOverrides, customerSnapshot, phoneKey },
    dependencies,
  );
  if (!isSnapshotCurrent)
    recordFormerContact(transaction, change.uid, request.customerSnapshot, dependencies);
}

/** `changedAt` is the Timestamp of the write that turned `before` into `after`. Idempotent. */
export async function syncRequestContacts({ uid, before, after, changedAt }, dependencies) {
  const { firestore } = dependencies;
  const fieldNames = before && after ? listChangedProfileFields(before, after) : [];
  if (fieldNames.length === 0) return;
  const { docs } = await firestore
    .collection('requests')
    .where('userId', '==', uid)
    .select('number', 'status', 'contactOverrides')
    .get();
  for (const snapshot of docs) {
    const { number, status, contactOverrides } = snapshot.data();
    // An unnumbered request reads the profile when it is numbered.
    if (!number || (isFinalStatus(status) && !contactOverrides)) continue;
    await firestore.runTransaction((transaction) =>
      syncRequestContact(transaction, snapshot.id, { uid, fieldNames, changedAt }, dependencies),
    );
  }
}
