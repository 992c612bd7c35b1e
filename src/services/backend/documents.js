/** Reads Firestore documents as plain objects, with timestamps as epoch milliseconds. */
import {
  endAt,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

// The limit of Firestore's `in` operator.
const MAX_KEYS_PER_QUERY = 30;

function convertValue(value) {
  if (value === null || typeof value !== 'object') return value;
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertValue);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertValue(child)]),
  );
}

export function convertDocument(snapshot) {
  if (!snapshot.exists()) return null;
  return { ...convertValue(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id };
}

export const fetchDocument = async (reference) =>
  convertDocument(await getDocFromServer(reference));

export const fetchQuery = async (documentQuery) =>
  (await getDocsFromServer(documentQuery)).docs.map(convertDocument);

/**
 * `fetchDocument` for each of `references`, with far fewer queries. `createQuery(batch)` selects the
 * documents of a batch of them.
 */
export async function fetchDocumentsInBatches(references, createQuery) {
  const documentsByPath = new Map();
  for (let index = 0; index < references.length; index += MAX_KEYS_PER_QUERY) {
    const batch = references.slice(index, index + MAX_KEYS_PER_QUERY);
    for (const snapshot of (await getDocsFromServer(createQuery(batch))).docs)
      documentsByPath.set(snapshot.ref.path, convertDocument(snapshot));
  }
  return references.map(({ path }) => documentsByPath.get(path) ?? null);
}

/**
 * Reports the document, or null once the server confirms that it does not exist. A cached copy is
 * reported only if `canReadCached(snapshot)` returns true.
 */
export function watchDocument(reference, onData, onError, canReadCached) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      // The session cache is shared by successive users and bypasses the rules.
      if (!snapshot.metadata.fromCache || canReadCached?.(snapshot))
        onData(convertDocument(snapshot));
    },
    onError,
  );
}

/** Reports the query's documents. A cached snapshot may be partial or empty, so it is skipped. */
export function watchQuery(documentQuery, onData, onError) {
  return onSnapshot(
    documentQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot.docs.map(convertDocument));
    },
    onError,
  );
}

/** The query constraints of a page range of `createPagedSubscription`. */
export function createPageConstraints(
  { afterCursor, endCursor, maxCount },
  convertCursor = (cursor) => cursor,
) {
  return [
    afterCursor && startAfter(convertCursor(afterCursor)),
    endCursor ? endAt(convertCursor(endCursor)) : limit(maxCount),
  ].filter(Boolean);
}
