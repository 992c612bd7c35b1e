import { useState } from 'react';

import { strings } from '../../i18n';
import { MAX_QUERY_LENGTH } from '../../utils/search/limits';

/** The state that a catalog SearchField, which takes `inputProps`, shares with RecentSearches. */
export function useCatalogSearchField(query, setQuery) {
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  return {
    query,
    setQuery,
    hasBeenFocused,
    submitCount,
    inputProps: {
      label: strings.catalog.searchLabel,
      value: query,
      maxLength: MAX_QUERY_LENGTH,
      onChangeText: setQuery,
      onFocus: () => setHasBeenFocused(true),
      onSubmitEditing: () => setSubmitCount(submitCount + 1),
    },
  };
}
