import { useEffect, useState } from 'react';

import { useLineDraftStores } from '../../context/LineDraftsContext';

const MAX_DRAFT_COUNT = 10;

function openDraft(store, identity) {
  const findDraft = () => store.getState().value.find(({ key }) => key === identity.key);
  let isRemoved = false;

  function saveDraft(fields) {
    if (isRemoved || !(fields || findDraft())) return;
    store.update((drafts) =>
      drafts
        .filter(({ key }) => key !== identity.key)
        .concat(fields ? { ...identity, ...fields } : [])
        .slice(-MAX_DRAFT_COUNT),
    );
  }

  function removeDraft() {
    saveDraft(null);
    isRemoved = true;
  }

  return { key: identity.key, restoredDraft: findDraft(), saveDraft, removeDraft };
}

/**
 * The stored draft of one sheet. `createIdentity` returns its `key` and what reopens the sheet.
 * `restoredDraft` is what an earlier sheet with that key left. `saveDraft(null)` stores no draft.
 */
export function useLineDraft(createIdentity) {
  const { draftStore, sheetStore } = useLineDraftStores();
  const [draft] = useState(() => openDraft(draftStore, createIdentity()));

  useEffect(() => {
    sheetStore.setState({ openKey: draft.key });
    return () => sheetStore.setState({ openKey: null });
  }, [draft, sheetStore]);

  return draft;
}
