/** The three-way merge of every form that colleagues share. It knows no field by name. */
import isEqual from 'fast-deep-equal';

import { buildContainer, indexVersions } from './valuePaths';

/** Adds each of `otherKeys` that `keys` lacks, before the key that follows it in `otherKeys`. */
function insertMissingKeys(keys, otherKeys) {
  const mergedKeys = [...keys];
  let insertionIndex = mergedKeys.length;
  for (const key of [...otherKeys].reverse()) {
    if (mergedKeys.includes(key)) insertionIndex = mergedKeys.indexOf(key);
    else mergedKeys.splice(insertionIndex, 0, key);
  }
  return mergedKeys;
}

/** The stored order applies unless the edit has reordered the keys. */
function mergeKeys(childMaps) {
  const [baseKeys, editedKeys, storedKeys] = childMaps.map((children) => [...children.keys()]);
  const [baseChildren, editedChildren] = childMaps;
  const isOrderKept = isEqual(
    baseKeys.filter((key) => editedChildren.has(key)),
    editedKeys.filter((key) => baseChildren.has(key)),
  );
  return isOrderKept
    ? insertMissingKeys(storedKeys, editedKeys)
    : insertMissingKeys(editedKeys, storedKeys);
}

/**
 * Applies the changes of both sides to `baseValues`, by field and by list element (see
 * valuePaths.js). `conflictPaths` were changed differently on each side, and keep the edited value.
 */
export function mergeEdits(baseValues, editedValues, storedValues) {
  const conflictPaths = [];

  function mergeVersions(versions, path) {
    const [baseValue, editedValue, storedValue] = versions;
    if (isEqual(editedValue, baseValue)) return storedValue;
    if (isEqual(storedValue, baseValue) || isEqual(storedValue, editedValue)) return editedValue;
    const childMaps = indexVersions(versions, path);
    if (!childMaps) {
      conflictPaths.push(path);
      return editedValue;
    }
    const entries = mergeKeys(childMaps).map((key) => {
      const childVersions = childMaps.map((children) => children.get(key));
      return [key, mergeVersions(childVersions, [...path, key])];
    });
    return buildContainer(editedValue, entries);
  }

  return { values: mergeVersions([baseValues, editedValues, storedValues], []), conflictPaths };
}
