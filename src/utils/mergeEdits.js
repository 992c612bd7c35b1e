import isEqual from 'fast-deep-equal';

/**
 * A three-way merge by field: edited fields keep their value, and the others take the stored one.
 * `conflictingFields` were changed to different values on both sides.
 */
export function mergeEdits(baseValues, editedValues, storedValues) {
  const values = { ...storedValues };
  const conflictingFields = [];
  for (const [field, storedValue] of Object.entries(storedValues)) {
    if (isEqual(editedValues[field], baseValues[field])) continue;
    values[field] = editedValues[field];
    if (![baseValues[field], editedValues[field]].some((value) => isEqual(value, storedValue))) {
      conflictingFields.push(field);
    }
  }
  return { values, conflictingFields };
}
