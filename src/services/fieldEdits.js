/**
 * A member's edit of `internalNote` or `offerDraft`:
 * - `value` is what the member sees, and `baseValue` what the server held at `baseRevision`.
 * - `sentValue` is a save against `baseRevision` whose outcome is unknown.
 * - `conflictPaths` were changed on both sides. The edit is not saved until they are resolved.
 * - `editedPaths` are those that the member changed before `baseRevision`.
 */
import { noteSchema, offerDraftSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { mergeEdits } from '../utils/mergeEdits';
import { mergeDrafts } from '../utils/offer/mergeDrafts';
import {
  copyPathValues,
  getPathValue,
  hasOverlappingPath,
  listChangedPaths,
  listDifferences,
} from '../utils/valuePaths';

export const FIELD_SCHEMAS = { internalNote: noteSchema, offerDraft: offerDraftSchema };
export const FIELDS = Object.keys(FIELD_SCHEMAS);
const FIELD_MERGERS = { internalNote: mergeEdits, offerDraft: mergeDrafts };

/** Returns `value` as the server would store it, or unchanged if the server would refuse it. */
export const normalizeValue = (field, value) => FIELD_SCHEMAS[field].safeParse(value).data ?? value;

export const isEditSaved = (field, { value, baseValue, sentValue }) =>
  sentValue === undefined && isEqual(normalizeValue(field, value), baseValue);

export const listEditConflicts = ({ value, baseValue, conflictPaths = [] }) =>
  listDifferences(conflictPaths, value, baseValue);

/** Lists every path that the member has changed, saved or not. */
export function listEditedPaths(field, { value, baseValue, sentValue, editedPaths = [] }) {
  const paths = [
    ...editedPaths,
    ...listChangedPaths(baseValue, sentValue ?? baseValue),
    ...listChangedPaths(baseValue, normalizeValue(field, value)),
  ];
  return [...new Map(paths.map((path) => [JSON.stringify(path), path])).values()];
}

/** What `storedValue` holds of `sentValue` is the member's own change, and so part of the base. */
function getCommonBase({ baseValue, sentValue = baseValue }, storedValue) {
  const storedPaths = listChangedPaths(baseValue, sentValue).filter((path) =>
    isEqual(getPathValue(sentValue, path), getPathValue(storedValue, path)),
  );
  return copyPathValues(sentValue, baseValue, storedPaths);
}

/**
 * Merges the `storedValue` of `revision` into `edit`. Returns the new `edit`, and the
 * `replacedPaths` at which a colleague changed what the member had saved, or the rest of a line
 * that is in conflict: a price that the member keeps may now belong to another thickness.
 */
export function rebaseEdit(field, edit, storedValue, revision) {
  const ownValue = normalizeValue(field, edit.value);
  const merge = FIELD_MERGERS[field](getCommonBase(edit, storedValue), ownValue, storedValue);
  const editedPaths = listEditedPaths(field, edit);
  const watchedPaths = [...editedPaths, ...merge.conflictPaths.map((path) => path.slice(0, 2))];
  const isSaveUnresolved = revision === edit.baseRevision && !isEqual(edit.sentValue, storedValue);
  return {
    edit: {
      // Normalizing an unaffected value would remove a space that was just typed.
      value: isEqual(merge.values, ownValue) ? edit.value : merge.values,
      baseValue: storedValue,
      baseRevision: revision,
      ...(isSaveUnresolved && { sentValue: edit.sentValue }),
      conflictPaths: [...listEditConflicts(edit).map(({ path }) => path), ...merge.conflictPaths],
      editedPaths,
    },
    replacedPaths: listChangedPaths(ownValue, merge.values).filter((path) =>
      hasOverlappingPath(watchedPaths, path),
    ),
  };
}

/** Resolves the conflicts at `paths` with the member's values, or with the stored ones. */
export function resolveEditConflicts(edit, paths, isOwnKept) {
  const isUnaffected = (path) => !hasOverlappingPath(paths, path);
  const conflictPaths = listEditConflicts(edit)
    .map(({ path }) => path)
    .filter(isUnaffected);
  const value = isOwnKept ? edit.value : copyPathValues(edit.baseValue, edit.value, paths);
  return { ...edit, value, conflictPaths };
}
