/** What is typed in each open line sheet. It outlasts a restart. */
import { createContext, useContext } from 'react';

import { usePersistedStore } from './usePersistedStore';

const LineDraftsContext = createContext(null);

export function LineDraftsProvider({ children }) {
  return (
    <LineDraftsContext value={usePersistedStore('lineDrafts', [])}>{children}</LineDraftsContext>
  );
}

export function useLineDraftStore() {
  return useContext(LineDraftsContext);
}
