/**
 * What one staff member sees of a request's `internalNote` and `offerDraft`: the server's values
 * merged with the member's edits. Unsaved edits are kept in `editStore`. It makes no calls.
 *
 * `store` holds `internal` and, by field:
 * - `values`, `edits`, and the `errors` of their last save
 * - `statuses`: untouched, saving, saved, conflict, or unsent for a draft that can no longer be sent
 * - `conflicts`, and `replacements` of what the member saved or confirmed. Both are lists of
 *   `{ path, ownVersion, otherVersion }`.
 */
import { canSendOffer, omitUndefined } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { createStore } from '../utils/createStore';
import { createSentDraft, isDraftInOffer } from '../utils/offer/sentDraft';
import { hasOverlappingPath, listChangedPaths, listDifferences } from '../utils/valuePaths';
import {
  FIELDS,
  isEditSaved,
  listEditConflicts,
  listEditedPaths,
  normalizeValue,
  rebaseEdit,
  resolveEditConflicts,
} from './fieldEdits';

const mapFields = (getValue) =>
  omitUndefined(Object.fromEntries(FIELDS.map((field) => [field, getValue(field)])));

export function createRequestEditor({ storageKey, editStore, onEditErased }) {
  const store = createStore({ internal: null, edits: {}, statuses: {}, errors: {} });
  const sources = { request: null, internal: null, defaultDraft: null };
  const edits = {};
  const errors = {};
  const replacements = mapFields(() => []);

  const getStoredValue = (field) =>
    sources.internal[field] ?? (field === 'offerDraft' ? sources.defaultDraft : '');
  const getValue = (field) => edits[field]?.value ?? getStoredValue(field);

  /** Sending clears the stored draft, so a replaced value is then compared with the offer. */
  function getReplacingValue(field) {
    const { offer } = sources.request;
    return field === 'offerDraft' && offer ? createSentDraft(offer) : getValue(field);
  }

  function persistEdits(unsavedEdits) {
    const entry =
      Object.keys(unsavedEdits).length > 0
        ? { requestNumber: sources.request.number, ...unsavedEdits }
        : undefined;
    if (!isEqual(entry, editStore.getState().value[storageKey]))
      editStore.update((entries) => omitUndefined({ ...entries, [storageKey]: entry }));
  }

  function publishState() {
    const conflicts = mapFields((field) => (edits[field] ? listEditConflicts(edits[field]) : []));
    const unsavedEdits = mapFields((field) =>
      edits[field] && !isEditSaved(field, edits[field]) ? edits[field] : undefined,
    );
    function getStatus(field) {
      if (!edits[field]) return 'untouched';
      if (field === 'offerDraft' && !canSendOffer(sources.request)) return 'unsent';
      if (conflicts[field].length > 0) return 'conflict';
      return unsavedEdits[field] ? 'saving' : 'saved';
    }
    persistEdits(unsavedEdits);
    store.setState({
      internal: sources.internal,
      values: mapFields(getValue),
      edits: { ...edits },
      errors: { ...errors },
      statuses: mapFields(getStatus),
      conflicts,
      replacements: mapFields((field) =>
        replacements[field].flatMap(({ path, ownVersion }) =>
          listDifferences([path], ownVersion, getReplacingValue(field)),
        ),
      ),
    });
  }

  function setEdit(field, edit, error) {
    edits[field] = edit;
    errors[field] = error;
    publishState();
  }

  /** A path that is replaced again keeps its first `ownVersion`. */
  function addReplacements(field, paths, ownVersion) {
    const newPaths = paths.filter(
      (path) => !replacements[field].some((entry) => isEqual(entry.path, path)),
    );
    replacements[field].push(...newPaths.map((path) => ({ path, ownVersion })));
  }

  function mergeStoredValue(field) {
    const { internal, defaultDraft } = sources;
    // Version 1.1.0 stores a null base for an edit of an empty field.
    const baseValue = edits[field].baseValue ?? (field === 'offerDraft' ? defaultDraft : '');
    const edit = { ...edits[field], baseValue };
    if ((edit.baseRevision ?? 0) < internal.erasedRevision) {
      edits[field] = undefined;
      if (!isEditSaved(field, edit)) onEditErased();
      return;
    }
    // Without a stored draft there is nothing to merge: none was saved yet, or it was sent.
    const storedValue = internal[field] ?? (field === 'offerDraft' ? baseValue : '');
    const result = rebaseEdit(field, edit, storedValue, internal.revision);
    edits[field] = result.edit;
    addReplacements(field, result.replacedPaths, edit.value);
  }

  /** Takes any of `{ request, internal, defaultDraft }`. The state appears once all have arrived. */
  function receiveSources(changes) {
    Object.assign(sources, changes);
    const { request, internal, defaultDraft } = sources;
    if (!request || !internal || !defaultDraft) return;
    const previousInternal = store.getState().internal;
    if (!previousInternal) {
      const storedEdits = editStore.getState().value[storageKey];
      FIELDS.forEach((field) => (edits[field] = storedEdits?.[field]));
    }
    if (previousInternal?.revision < internal.erasedRevision)
      FIELDS.forEach((field) => (replacements[field] = []));
    FIELDS.filter((field) => edits[field]).forEach(mergeStoredValue);
    const draftEdit = edits.offerDraft;
    const isDraftSent =
      draftEdit &&
      isDraftInOffer(draftEdit.value, request.offer, listEditedPaths('offerDraft', draftEdit));
    if (isDraftSent) edits.offerDraft = undefined;
    publishState();
  }

  return {
    store,
    setEdit,
    getRequest: () => sources.request,
    receiveRequest: (request) => receiveSources({ request }),
    /** `draft` is shown while the server holds none. */
    receiveDefaultDraft: (draft) =>
      receiveSources({ defaultDraft: normalizeValue('offerDraft', draft) }),
    receiveInternal(internal) {
      if (!(internal.revision < sources.internal?.revision)) receiveSources({ internal });
    },
    editField(field, value) {
      const changedPaths = listChangedPaths(getValue(field), value);
      replacements[field] = replacements[field].filter(
        ({ path }) => !hasOverlappingPath(changedPaths, path),
      );
      const base = { baseValue: getStoredValue(field), baseRevision: sources.internal.revision };
      setEdit(field, { ...base, ...edits[field], value });
    },
    resolveConflicts: (field, paths, isOwnKept) =>
      setEdit(field, resolveEditConflicts(edits[field], paths, isOwnKept)),
    /** Lists under `replacements` what colleagues have changed since `ownVersion`. */
    showReplacements(field, ownVersion) {
      // A change at an edited path is the member's own, or was listed when it was merged.
      const editedPaths = edits[field] ? listEditedPaths(field, edits[field]) : [];
      const paths = listChangedPaths(ownVersion, getValue(field)).filter(
        (path) => !hasOverlappingPath(editedPaths, path),
      );
      addReplacements(field, paths, ownVersion);
      publishState();
    },
    dismissReplacements(field) {
      replacements[field] = [];
      publishState();
    },
  };
}
