import { isDeepStrictEqual } from 'node:util';

import { omitUndefined } from '@marmar/domain';

/**
 * Returns the stored `document` with each of `fieldNames` taken from `fields`, or removed if absent
 * there. Every other stored field is kept. `isUnchanged` is true when a save is repeated.
 */
export function mergeStoredFields(snapshot, fields, fieldNames) {
  const storedFields = snapshot.data();
  const document = omitUndefined({
    ...storedFields,
    ...Object.fromEntries(fieldNames.map((name) => [name, fields[name]])),
  });
  return { document, isUnchanged: isDeepStrictEqual(document, storedFields) };
}
