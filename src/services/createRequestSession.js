/**
 * One staff member's work on one request. It autosaves `internalNote` and `offerDraft`, and runs
 * every call in sequence, so that the member's own writes never conflict with each other.
 *
 * An edit is `{ value, baseValue, sentValue? }`, where `baseValue` is the server's value that it
 * started from. When the server holds anything else, the edit is in conflict: it is kept, and is
 * not saved until the member chooses a version. Unsaved edits are kept in `editStore`.
 */
import {
  canSendOffer,
  DomainError,
  isFinalStatus,
  noteSchema,
  offerDraftSchema,
  omitUndefined,
} from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { createStore } from '../utils/createStore';

const AUTOSAVE_DELAY_MS = 800;
const FIELD_SCHEMAS = { internalNote: noteSchema, offerDraft: offerDraftSchema };
const FIELDS = Object.keys(FIELD_SCHEMAS);

/** Compares two values as the server would store them. */
function isSameValue(field, firstValue, secondValue) {
  const normalizeValue = (value) => (FIELD_SCHEMAS[field].safeParse(value).data ?? value) || null;
  return isEqual(normalizeValue(firstValue), normalizeValue(secondValue));
}

/** Returns untouched, conflict, saved or saving. */
function getEditStatus(field, { edits, internal }) {
  const edit = edits[field];
  if (!edit) return 'untouched';
  if (!isSameValue(field, edit.baseValue, internal[field])) return 'conflict';
  return isSameValue(field, edit.baseValue, edit.value) ? 'saved' : 'saving';
}

const mapFields = (getValue) =>
  omitUndefined(Object.fromEntries(FIELDS.map((field) => [field, getValue(field)])));

export function createRequestSession({ requestId, storageKey, editStore, requestActionsApi }) {
  const store = createStore({ internal: null, edits: {}, statuses: {}, errors: {} });
  let request = null;
  // The request revision on which the member began to edit the offer; null before that.
  let offerBaseRevision = null;
  let operationQueue = Promise.resolve();
  let autosaveTimer;

  function updateState(changes) {
    const state = { ...store.getState(), ...changes };
    const statuses = mapFields((field) => getEditStatus(field, state));
    store.setState({ ...changes, statuses });
    const unsavedEdits = mapFields((field) =>
      statuses[field] === 'saved' ? undefined : state.edits[field],
    );
    const entry =
      Object.keys(unsavedEdits).length > 0
        ? { requestNumber: request.number, ...unsavedEdits }
        : undefined;
    if (!isEqual(entry, editStore.getState().value[storageKey]))
      editStore.update((entries) => omitUndefined({ ...entries, [storageKey]: entry }));
  }

  function setEdit(field, edit, error) {
    const { edits, errors } = store.getState();
    updateState({ edits: { ...edits, [field]: edit }, errors: { ...errors, [field]: error } });
  }

  function receiveInternal(internal) {
    const state = store.getState();
    if (internal.revision < state.internal?.revision) return;
    const previousEdits = state.internal ? state.edits : editStore.getState().value[storageKey];
    const edits = mapFields((field) => {
      const edit = previousEdits?.[field];
      // The listener can report a save before its reply arrives, or after the reply was lost.
      const isOwnValue = [edit?.value, edit?.sentValue].some(
        (value) => value !== undefined && isSameValue(field, value, internal[field]),
      );
      return isOwnValue ? { ...edit, baseValue: internal[field] ?? null } : edit;
    });
    updateState({ internal, edits });
    scheduleAutosave();
  }

  function enqueueOperation(operation) {
    const result = operationQueue.then(operation);
    operationQueue = result.catch(() => {});
    return result;
  }

  async function saveField(field) {
    const { internal, edits, statuses } = store.getState();
    const isDraft = field === 'offerDraft';
    if (statuses[field] !== 'saving' || (isDraft && !canSendOffer(request))) return;
    const { value } = edits[field];
    const saveValue = isDraft
      ? requestActionsApi.saveOfferDraft
      : requestActionsApi.saveInternalNote;
    setEdit(field, { ...edits[field], sentValue: value });
    try {
      const { internalRevision } = await saveValue({
        requestId,
        [field]: value,
        expectedRevision: internal.revision,
      });
      receiveInternal({ ...internal, [field]: value, revision: internalRevision });
    } catch (error) {
      // After stale-revision, the listener's next document shows a conflict or repeats the save.
      if (error.code !== 'stale-revision') setEdit(field, store.getState().edits[field], error);
    }
  }

  function saveEdits() {
    clearTimeout(autosaveTimer);
    return Promise.all(FIELDS.map((field) => enqueueOperation(() => saveField(field))));
  }

  function scheduleAutosave() {
    clearTimeout(autosaveTimer);
    if (Object.values(store.getState().statuses).includes('saving'))
      autosaveTimer = setTimeout(saveEdits, AUTOSAVE_DELAY_MS);
  }

  function discardEdit(field) {
    if (field === 'offerDraft') offerBaseRevision = null;
    setEdit(field, undefined);
  }

  async function callWithRevision(callAction, data) {
    const { revision } = await callAction({ requestId, ...data });
    if (offerBaseRevision === data.expectedRevision) offerBaseRevision = revision;
    if (isFinalStatus(data.status)) discardEdit('offerDraft');
  }

  async function sendOffer(offer, displayedRevision) {
    if (store.getState().statuses.offerDraft === 'conflict')
      throw new DomainError('stale-revision', `offerDraft of request ${requestId} is in conflict`);
    const expectedRevision = offerBaseRevision ?? displayedRevision;
    try {
      await requestActionsApi.changeRequestStatus({
        requestId,
        status: 'offer_sent',
        offer,
        expectedRevision,
      });
    } catch (error) {
      // The member is told about the change, so the next attempt uses the displayed revision.
      if (error.code === 'stale-revision') offerBaseRevision = null;
      throw error;
    }
    discardEdit('offerDraft');
  }

  return {
    store,
    receiveInternal,
    saveEdits,
    discardEdit,
    receiveRequest(liveRequest) {
      request = liveRequest;
    },
    editField(field, value) {
      const { edits, internal } = store.getState();
      if (field === 'offerDraft') offerBaseRevision ??= request.revision;
      setEdit(field, { baseValue: internal[field] ?? null, ...edits[field], value });
      scheduleAutosave();
    },
    /** Resolves a conflict by saving the member's value over the server's. */
    keepEdit(field) {
      const { edits, internal } = store.getState();
      setEdit(field, { value: edits[field].value, baseValue: internal[field] ?? null });
      return saveEdits();
    },
    /** Starts a visit to the screen: a field whose edit was saved follows the server again. */
    resetSavedEdits() {
      offerBaseRevision = null;
      FIELDS.filter((field) => store.getState().statuses[field] === 'saved').forEach(discardEdit);
    },
    /** `data.expectedRevision` is the revision that was displayed when the member began the action. */
    changeStatus: (data) =>
      enqueueOperation(() => callWithRevision(requestActionsApi.changeRequestStatus, data)),
    assignRequest: (data) =>
      enqueueOperation(() => callWithRevision(requestActionsApi.assignRequest, data)),
    sendOffer: (offer, displayedRevision) =>
      enqueueOperation(() => sendOffer(offer, displayedRevision)),
  };
}
