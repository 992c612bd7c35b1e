/** Rewrites the stored requests in the current format, one page per call. Idempotent. */
import { migrateStoredDataSchema, REQUEST_FORMAT_VERSION, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { readRequest, writeInternal, writeRequest } from './requestDocuments.js';

export const MIGRATION_PAGE_SIZE = 50;

/** The revisions stay, so that nobody's open edit is refused. */
function rewriteRequest(requestId, dependencies) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { request, internal } = await readRequest(transaction, requestId, dependencies);
    writeRequest(transaction, request, dependencies);
    if (internal.revision > 0) writeInternal(transaction, internal, dependencies);
  });
}

/** Returns `{ isComplete }`. `migrations/{formatVersion}` holds the progress between calls. */
export const migrateStoredData = defineCallable({
  roles: STAFF_ROLES,
  schema: migrateStoredDataSchema,
  async execute(call, dependencies) {
    const { firestore } = dependencies;
    const progressSnapshot = await firestore.doc(`migrations/${REQUEST_FORMAT_VERSION}`).get();
    const { lastSequenceNumber = 0 } = progressSnapshot.data() ?? {};
    if (progressSnapshot.get('isComplete')) return { isComplete: true };
    const { docs } = await firestore
      .collection('requests')
      .orderBy('sequenceNumber')
      .startAfter(lastSequenceNumber)
      .limit(MIGRATION_PAGE_SIZE)
      .select('sequenceNumber')
      .get();
    await Promise.all(docs.map(({ id }) => rewriteRequest(id, dependencies)));
    const isComplete = docs.length < MIGRATION_PAGE_SIZE;
    await progressSnapshot.ref.set(
      isComplete ? { isComplete } : { lastSequenceNumber: docs.at(-1).get('sequenceNumber') },
      { merge: true },
    );
    return { isComplete };
  },
});
