/**
 * One staff member's work on one request. It autosaves the edits of a `createRequestEditor`, and
 * runs every call in sequence, so that the member's own writes never conflict with each other.
 * `onEditUnsaved(request)` reports a save that failed after the member left the screen, and
 * `onEditErased(request)` an edit that was discarded with the customer's data.
 */
import { canSendOffer, DomainError, isFinalStatus, offerSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { createRequestEditor } from './createRequestEditor';
import { FIELD_SCHEMAS, FIELDS } from './fieldEdits';

const AUTOSAVE_DELAY_MS = 800;
const MAX_ATTEMPT_COUNT = 5;

export function createRequestSession({
  requestId,
  storageKey,
  editStore,
  requestActionsApi,
  onEditUnsaved,
  onEditErased,
  timers = globalThis,
}) {
  const editor = createRequestEditor({
    storageKey,
    editStore,
    onEditErased: () => onEditErased(editor.getRequest()),
  });
  const { store } = editor;
  // The request revision on which the member began to edit the offer; null before that.
  let offerBaseRevision = null;
  let openScreenCount = 0;
  let operationQueue = Promise.resolve();
  let autosaveTimer;

  function enqueueOperation(operation) {
    const result = operationQueue.then(operation);
    operationQueue = result.catch(() => {});
    return result;
  }

  /** Merges the staff document that a stale refusal returns, and runs `operation` again. */
  async function retryWhenStale(operation, attemptCount = 1) {
    try {
      return await operation();
    } catch (error) {
      if (!error.details?.internal) throw error;
      editor.receiveInternal({ ...store.getState().internal, ...error.details.internal });
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      return retryWhenStale(operation, attemptCount + 1);
    }
  }

  async function saveField(field) {
    const { internal, edits, statuses } = store.getState();
    if (statuses[field] !== 'saving') return;
    // A save without a reply is repeated unchanged, so that only one value can have been stored.
    const { data: value, error } = FIELD_SCHEMAS[field].safeParse(
      edits[field].sentValue ?? edits[field].value,
    );
    if (error) throw new DomainError(error.issues[0].message, `${field} does not fit its schema`);
    editor.setEdit(field, { ...edits[field], sentValue: value });
    const { saveOfferDraft, saveInternalNote } = requestActionsApi;
    const saveValue = field === 'offerDraft' ? saveOfferDraft : saveInternalNote;
    const { internalRevision } = await saveValue({
      requestId,
      [field]: value,
      expectedRevision: internal.revision,
    });
    editor.receiveInternal({ ...internal, [field]: value, revision: internalRevision });
    scheduleAutosave();
  }

  async function saveEdits() {
    timers.clearTimeout(autosaveTimer);
    await enqueueOperation(async () => {
      for (const field of FIELDS) {
        await retryWhenStale(() => saveField(field)).catch((error) =>
          editor.setEdit(field, store.getState().edits[field], error),
        );
      }
    });
    const { statuses, errors } = store.getState();
    const isBlocked = (field) =>
      statuses[field] === 'conflict' || (statuses[field] === 'saving' && errors[field]);
    if (openScreenCount === 0 && FIELDS.some(isBlocked)) onEditUnsaved(editor.getRequest());
  }

  function scheduleAutosave() {
    timers.clearTimeout(autosaveTimer);
    if (Object.values(store.getState().statuses).includes('saving'))
      autosaveTimer = timers.setTimeout(saveEdits, AUTOSAVE_DELAY_MS);
  }

  const withAutosave =
    (changeState) =>
    (...parameters) => {
      changeState(...parameters);
      scheduleAutosave();
    };

  function discardEdit(field) {
    if (field === 'offerDraft') offerBaseRevision = null;
    editor.setEdit(field, undefined);
  }

  async function callWithRevision(callAction, data) {
    const { revision } = await callAction({ requestId, ...data });
    if (offerBaseRevision === data.expectedRevision) offerBaseRevision = revision;
    if (isFinalStatus(data.status)) discardEdit('offerDraft');
  }

  async function sendDraft(draft, expectedRevision) {
    const { internal, statuses, values } = store.getState();
    if (statuses.offerDraft === 'conflict' || !isEqual(values.offerDraft, draft)) {
      if (internal.offerDraft && canSendOffer(editor.getRequest()))
        editor.showReplacements('offerDraft', draft);
      throw new DomainError('draft-changed', `offerDraft of request ${requestId} has changed`);
    }
    // Before the call, whose reply may be lost: the member has confirmed the changed values.
    editor.dismissReplacements('offerDraft');
    await requestActionsApi.changeRequestStatus({
      requestId,
      status: 'offer_sent',
      offer: offerSchema.parse(draft),
      expectedRevision,
      expectedInternalRevision: internal.revision,
    });
  }

  async function sendOffer(draft, displayedRevision) {
    try {
      await retryWhenStale(() => sendDraft(draft, offerBaseRevision ?? displayedRevision));
    } catch (error) {
      // The member is told about the change, so the next attempt uses the displayed revision.
      if (error.code === 'stale-revision') offerBaseRevision = null;
      throw error;
    }
    // What was typed during the call stays, as an unsent draft.
    if (isEqual(store.getState().values.offerDraft, draft)) discardEdit('offerDraft');
  }

  return {
    store,
    saveEdits,
    discardEdit,
    dismissReplacements: editor.dismissReplacements,
    resolveConflicts: withAutosave(editor.resolveConflicts),
    receiveInternal: withAutosave(editor.receiveInternal),
    receiveDefaultDraft: withAutosave(editor.receiveDefaultDraft),
    receiveRequest: withAutosave((request) => {
      if (!canSendOffer(request)) offerBaseRevision = null;
      editor.receiveRequest(request);
    }),
    editField: withAutosave((field, value) => {
      if (field === 'offerDraft') offerBaseRevision ??= editor.getRequest().revision;
      editor.editField(field, value);
    }),
    /** Starts a visit to the screen. The returned function ends it and saves. */
    openScreen() {
      openScreenCount += 1;
      offerBaseRevision = null;
      return function closeScreen() {
        openScreenCount -= 1;
        saveEdits();
      };
    },
    /** `data.expectedRevision` is the revision that was displayed when the member began the action. */
    changeStatus: (data) =>
      enqueueOperation(() => callWithRevision(requestActionsApi.changeRequestStatus, data)),
    assignRequest: (data) =>
      enqueueOperation(() => callWithRevision(requestActionsApi.assignRequest, data)),
    /** Sends exactly `draft`, or rejects with draft-changed if the shared draft now differs from it. */
    sendOffer: (draft, displayedRevision) =>
      enqueueOperation(() => sendOffer(draft, displayedRevision)),
  };
}
