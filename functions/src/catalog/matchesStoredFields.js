import { isDeepStrictEqual } from 'node:util';

/** True when the document already holds exactly `fields`, as it does when a save is repeated. */
export function matchesStoredFields(snapshot, fields) {
  const { revision, createdAt, sortOrder, ...storedFields } = snapshot.data() ?? {};
  return isDeepStrictEqual(storedFields, fields);
}
