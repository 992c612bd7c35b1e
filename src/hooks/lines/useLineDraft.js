import { createLineFormValues } from '@marmar/domain';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useLineDraftStores } from '../../context/LineDraftsContext';

const MAX_DRAFT_COUNT = 10;

const createDraftKey = ({ productId, isNew, initialLine }) => [
  productId,
  isNew,
  initialLine.id,
  createLineFormValues(initialLine),
];

/** The line's values count, so that a draft never overwrites a later change of its line. */
export const isDraftOfSheet = (draft, sheet) =>
  isEqual(createDraftKey(draft), createDraftKey(sheet));

function openDraft(store, sheet) {
  const findDraft = () => store.getState().value.find((draft) => isDraftOfSheet(draft, sheet));
  let isRemoved = false;

  function saveDraft(fields) {
    if (isRemoved || !(fields || findDraft())) return;
    store.update((drafts) =>
      drafts
        .filter((draft) => !isDraftOfSheet(draft, sheet))
        .concat(fields ? { ...sheet, ...fields } : [])
        .slice(-MAX_DRAFT_COUNT),
    );
  }

  function removeDraft() {
    saveDraft(null);
    isRemoved = true;
  }

  return { sheet, restoredDraft: findDraft(), saveDraft, removeDraft };
}

/**
 * The stored draft of `sheet`, which is `{ productId, isNew, initialLine }`. `restoredDraft` is what
 * an equal sheet left earlier. `saveDraft(null)` stores no draft.
 */
export function useLineDraft(sheet) {
  const { draftStore, sheetStore } = useLineDraftStores();
  const [draft] = useState(() => openDraft(draftStore, sheet));

  useEffect(() => {
    sheetStore.setState({ openSheet: draft.sheet });
    return () => sheetStore.setState({ openSheet: null });
  }, [draft, sheetStore]);

  return draft;
}
