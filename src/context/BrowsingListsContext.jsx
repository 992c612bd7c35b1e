/** The browsing lists persisted on this device: favorites, compared products and searches. */
import { createContext, useContext, useMemo } from 'react';

import { usePersistedStore } from './usePersistedStore';

const BrowsingListsContext = createContext(null);

export function BrowsingListsProvider({ children }) {
  const favorites = usePersistedStore('favorites', []);
  const compareSelection = usePersistedStore('compareSelection', []);
  const recentSearches = usePersistedStore('recentSearches', []);
  const stores = useMemo(
    () => ({ favorites, compareSelection, recentSearches }),
    [compareSelection, favorites, recentSearches],
  );
  return <BrowsingListsContext value={stores}>{children}</BrowsingListsContext>;
}

export function useBrowsingLists() {
  return useContext(BrowsingListsContext);
}
