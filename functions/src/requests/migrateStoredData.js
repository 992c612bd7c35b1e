/** Rewrites the stored requests in the current format, one page per call. Idempotent. */
import {
  emptyArgumentsSchema,
  getCairoDate,
  REQUEST_FORMAT_VERSION,
  STAFF_ROLES,
} from '@marmar/domain';

import { awaitAll } from '../awaitAll.js';
import { defineCallable } from '../callable.js';
import { readLineSummary } from '../inbox/readLineSummary.js';
import { addMissingExpiry } from '../notifications/requestNotifications.js';
import { recountDailyStats } from '../reports/recountDailyStats.js';
import { readCompanyAtUpgrade } from './offerCompany.js';
import { readRequest, writeInternal, writeRequest } from './requestDocuments.js';

export const MIGRATION_PAGE_SIZE = 50;

/** Independent of `formatVersion`, which any callable's write may already have raised. */
function addMissingCompany(request, company) {
  const addCompany = (offer) => offer && { company, ...offer };
  return {
    ...request,
    offer: addCompany(request.offer),
    offerHistory: request.offerHistory?.map(addCompany),
  };
}

/** The revisions stay, so that nobody's open edit is refused. */
async function rewriteRequest(requestId, company, dependencies) {
  await dependencies.firestore.runTransaction(async (transaction) => {
    const { request, internal } = await readRequest(transaction, requestId, dependencies);
    const lineSummary = await readLineSummary(transaction, request, dependencies);
    writeRequest(transaction, addMissingCompany(request, company), dependencies, lineSummary);
    if (internal.revision > 0) writeInternal(transaction, internal, dependencies);
  });
  await addMissingExpiry(requestId, dependencies);
}

/** Returns `{ isComplete }`. `migrations/{formatVersion}` holds the progress between calls. */
export const migrateStoredData = defineCallable({
  roles: STAFF_ROLES,
  schema: emptyArgumentsSchema,
  async execute(call, dependencies) {
    const { firestore } = dependencies;
    const progressSnapshot = await firestore.doc(`migrations/${REQUEST_FORMAT_VERSION}`).get();
    const { lastSequenceNumber = 0, lastDate } = progressSnapshot.data() ?? {};
    if (progressSnapshot.get('isComplete')) return { isComplete: true };
    const { docs } = await firestore
      .collection('requests')
      .orderBy('sequenceNumber')
      .startAfter(lastSequenceNumber)
      .limit(MIGRATION_PAGE_SIZE)
      .select('sequenceNumber', 'createdAt')
      .get();
    const company = await readCompanyAtUpgrade(dependencies);
    await awaitAll(docs.map(({ id }) => rewriteRequest(id, company, dependencies)));
    const dates = docs.map((snapshot) => getCairoDate(snapshot.get('createdAt').toDate()));
    const newDates = [...new Set(dates)].filter((date) => date !== lastDate);
    await awaitAll(newDates.map((date) => recountDailyStats(date, dependencies)));
    const isComplete = docs.length < MIGRATION_PAGE_SIZE;
    await progressSnapshot.ref.set(
      isComplete
        ? { isComplete }
        : { lastSequenceNumber: docs.at(-1).get('sequenceNumber'), lastDate: dates.at(-1) },
      { merge: true },
    );
    return { isComplete };
  },
});
