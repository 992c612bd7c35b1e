import { useState } from 'react';

import { useLineDraftStore } from '../../context/LineDraftsContext';

const MAX_DRAFT_COUNT = 10;

/** Tells the draft of a sheet that is open now from one that an earlier launch left. */
export const LAUNCH_ID = Math.random().toString(36).slice(2);

function openDraft(store, identity) {
  const findDraft = () => store.getState().value.find(({ key }) => key === identity.key);
  let isRemoved = false;

  function saveDraft(fields) {
    if (isRemoved || !(fields || findDraft())) return;
    store.update((drafts) =>
      drafts
        .filter(({ key }) => key !== identity.key)
        .concat(fields ? { ...identity, ...fields, launchId: LAUNCH_ID } : [])
        .slice(-MAX_DRAFT_COUNT),
    );
  }

  function removeDraft() {
    saveDraft(null);
    isRemoved = true;
  }

  return { restoredDraft: findDraft(), saveDraft, removeDraft };
}

/**
 * The stored draft of one sheet. `createIdentity` returns its `key` and what reopens the sheet.
 * `restoredDraft` is what an earlier sheet with that key left. `saveDraft(null)` stores no draft.
 */
export function useLineDraft(createIdentity) {
  const store = useLineDraftStore();
  const [draft] = useState(() => openDraft(store, createIdentity()));
  return draft;
}
