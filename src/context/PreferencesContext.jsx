/** Display preferences of this device. */
import { createContext, useContext, useMemo } from 'react';

import { useStoreSelector } from '../state/useStoreSelector';
import { usePersistedStore } from './usePersistedStore';

export const THEME_MODES = ['system', 'light', 'dark'];

// Validated by hand because the first render needs these values and zod loads after it.
const parsePreferences = ({ themeMode, hasArabicDigits }) => ({
  themeMode: THEME_MODES.includes(themeMode) ? themeMode : 'system',
  hasArabicDigits: hasArabicDigits === true,
});
const PREFERENCES_FORMAT = { version: 1, parseEntry: ({ value }) => parsePreferences(value) };
const DEFAULT_PREFERENCES = parsePreferences({});

const PreferencesContext = createContext(DEFAULT_PREFERENCES);

export function PreferencesProvider({ children }) {
  const store = usePersistedStore('preferences', DEFAULT_PREFERENCES, PREFERENCES_FORMAT);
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
