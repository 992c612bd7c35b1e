/** Display preferences of this device. */
import { createContext, useContext, useMemo } from 'react';

import { parsePreferences } from '../services/storage/startupFormats';
import { useStoreSelector } from '../state/useStoreSelector';
import { usePersistedStore } from './usePersistedStore';

const DEFAULT_PREFERENCES = parsePreferences({});

const PreferencesContext = createContext(DEFAULT_PREFERENCES);

export function PreferencesProvider({ children }) {
  const store = usePersistedStore('preferences', DEFAULT_PREFERENCES);
  const { value: preferences, isLoaded } = useStoreSelector(store);
  const value = useMemo(
    () => ({
      ...preferences,
      isLoaded,
      updatePreferences: (changes) => store.update((current) => ({ ...current, ...changes })),
    }),
    [isLoaded, preferences, store],
  );
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
