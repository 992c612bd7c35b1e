import {
  formatRequestNumber,
  getPhoneKey,
  omitUndefined,
  REQUEST_FORMAT_VERSION,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';
import { readLineSummary } from '../inbox/readLineSummary.js';
import { updateDailyStats } from '../reports/dailyStats.js';
import { writeRequest } from '../requests/requestDocuments.js';

const createRequest = ({ requestId, fields, byStaffId }, sequenceNumber, now) => ({
  id: requestId,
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
});

/**
 * Gives each `{ requestId, fields, byStaffId? }` the next number, writes it with its result, and
 * returns the requests. `fields` is the output of `submissionSchema` with resolved `items` and a
 * `customerSnapshot`. It reads, so call it before any write of `transaction`.
 */
export async function writeNumberedRequests(transaction, submissions, dependencies) {
  if (submissions.length === 0) return [];
  const { firestore, getNow } = dependencies;
  const [counterSnapshot, ...lineSummaries] = await awaitAll([
    transaction.get(firestore.doc('counters/requests')),
    ...submissions.map(({ fields }) => readLineSummary(transaction, fields, dependencies)),
  ]);
  const lastNumber = counterSnapshot.get('lastNumber') ?? 0;
  const now = Timestamp.fromDate(getNow());
  transaction.set(counterSnapshot.ref, { lastNumber: lastNumber + submissions.length });
  return submissions.map((submission, index) => {
    const request = createRequest(submission, lastNumber + index + 1, now);
    writeRequest(transaction, request, dependencies, lineSummaries[index]);
    transaction.set(firestore.doc(`submissionResults/${request.id}`), { number: request.number });
    updateDailyStats(transaction, { before: null, after: request }, dependencies);
    return request;
  });
}

export async function writeNumberedRequest(transaction, submission, dependencies) {
  return (await writeNumberedRequests(transaction, [submission], dependencies))[0];
}
