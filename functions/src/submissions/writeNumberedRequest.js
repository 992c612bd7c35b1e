import {
  formatRequestNumber,
  getPhoneKey,
  omitUndefined,
  REQUEST_FORMAT_VERSION,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { updateDailyStats } from '../reports/dailyStats.js';

/**
 * Gives a validated request the next number, writes it with its result, and returns it with its id.
 * `fields` is the output of `submissionSchema` with resolved `items` and a `customerSnapshot`.
 * It reads the counter, so call it before any write of `transaction`.
 */
export async function writeNumberedRequest(
  transaction,
  { requestId, fields, byStaffId },
  { firestore, getNow },
) {
  const counterSnapshot = await transaction.get(firestore.doc('counters/requests'));
  const sequenceNumber = (counterSnapshot.get('lastNumber') ?? 0) + 1;
  const now = Timestamp.fromDate(getNow());
  const request = {
    customerSnapshot: null,
    assigneeId: null,
    ...fields,
    number: formatRequestNumber(sequenceNumber),
    sequenceNumber,
    phoneKey: getPhoneKey((fields.guest ?? fields.customerSnapshot).phone),
    status: 'submitted',
    statusHistory: [omitUndefined({ status: 'submitted', at: now, byStaffId })],
    revision: 1,
    formatVersion: REQUEST_FORMAT_VERSION,
    createdAt: now,
    updatedAt: now,
  };
  transaction.set(counterSnapshot.ref, { lastNumber: sequenceNumber });
  transaction.set(firestore.doc(`requests/${requestId}`), request);
  transaction.set(firestore.doc(`submissionResults/${requestId}`), { number: request.number });
  updateDailyStats(transaction, { before: null, after: request }, { firestore });
  return { id: requestId, ...request };
}
