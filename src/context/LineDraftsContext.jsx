/** What is typed in each line sheet until it is saved or discarded. It outlasts a restart. */
import { createContext, useContext, useState } from 'react';

import { createStore } from '../utils/createStore';
import { usePersistedStore } from './usePersistedStore';

const LineDraftsContext = createContext(null);

export function LineDraftsProvider({ children }) {
  const draftStore = usePersistedStore('lineDrafts', []);
  const [stores] = useState(() => ({
    draftStore,
    sheetStore: createStore({ openSheet: null, preferredThicknessesMm: [] }),
  }));
  return <LineDraftsContext value={stores}>{children}</LineDraftsContext>;
}

/**
 * Returns `{ draftStore, sheetStore }`. The latter holds the `openSheet` of useLineDraft and the
 * `preferredThicknessesMm` of useThicknessPreference.
 */
export function useLineDraftStores() {
  return useContext(LineDraftsContext);
}
