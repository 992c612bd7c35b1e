/** Records the query of `searchField` on submit and on leaving the screen, and offers earlier ones. */
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRecentSearches } from '../../hooks/catalog/useRecentSearches';
import { strings } from '../../i18n';
import { AppButton, Chip, ChipRow } from '../ui';

export function RecentSearches({ searchField }) {
  const navigation = useNavigation();
  const { queries, recordQuery, clearQueries } = useRecentSearches();
  const { query, setQuery, submitCount, hasBeenFocused } = searchField;
  const recordCurrentQuery = useEffectEvent(() => query && recordQuery(query));

  useEffect(() => navigation.addListener('blur', () => recordCurrentQuery()), [navigation]);

  useEffect(() => {
    if (submitCount > 0) recordCurrentQuery();
  }, [submitCount]);

  if (query || !hasBeenFocused || queries.length === 0) return null;
  return (
    <ChipRow role="group" aria-label={strings.catalog.recentSearches}>
      {queries.map((recentQuery) => (
        <Chip
          key={recentQuery}
          icon="time-outline"
          label={recentQuery}
          onPress={() => setQuery(recentQuery)}
        />
      ))}
      <AppButton
        variant="text"
        isCompact
        label={strings.catalog.clearRecentSearches}
        onPress={clearQueries}
      />
    </ChipRow>
  );
}
