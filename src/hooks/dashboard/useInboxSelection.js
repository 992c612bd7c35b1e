import { MAX_SELECTED_REQUEST_COUNT } from '@marmar/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useAsyncAction } from '../useAsyncAction';

/** `selectedEntries` is null outside selection mode. A change of the criteria empties it. */
export function useInboxSelection(criteriaStore, fetchEntries) {
  const { showToast, showError } = useToast();
  const [selectedEntries, setSelectedEntries] = useState(null);
  const isActive = selectedEntries !== null;

  useEffect(
    () => criteriaStore.subscribe(() => setSelectedEntries((entries) => entries && [])),
    [criteriaStore],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedEntries(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  const toggleEntry = useCallback((entry) => {
    setSelectedEntries((entries) => {
      const otherEntries = (entries ?? []).filter(({ id }) => id !== entry.id);
      return otherEntries.length < entries?.length ? otherEntries : [...otherEntries, entry];
    });
  }, []);

  async function selectAll() {
    const criteria = criteriaStore.getState();
    const allEntries = await fetchEntries(MAX_SELECTED_REQUEST_COUNT + 1);
    if (criteria !== criteriaStore.getState()) return;
    setSelectedEntries((entries) => entries && allEntries.slice(0, MAX_SELECTED_REQUEST_COUNT));
    if (allEntries.length > MAX_SELECTED_REQUEST_COUNT)
      showToast(strings.inboxSelection.limit, { tone: 'info' });
  }

  return {
    selectedEntries,
    toggleEntry,
    selectAllAction: useAsyncAction(() => selectAll().catch(showError)),
    startSelection: () => setSelectedEntries([]),
    stopSelection: () => setSelectedEntries(null),
  };
}
