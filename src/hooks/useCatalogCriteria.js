import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { EMPTY_FILTERS } from '../utils/search';

function createCriteria({ categoryId, query }) {
  const categoryIds = [categoryId ?? []].flat().filter((id) => id !== 'all');
  return {
    query: String(query ?? ''),
    filters: { ...EMPTY_FILTERS, categoryId: categoryIds },
    sortOrder: 'relevance',
  };
}

/**
 * The Product List's `{ query, filters, sortOrder }`. A link with `query` or `categoryId` (an id,
 * or `all`) replaces them; without either, the list stays as the user left it.
 */
export function useCatalogCriteria() {
  const navigation = useNavigation();
  const { categoryId, query } = useLocalSearchParams();
  const linkKey = categoryId || query ? `${categoryId}|${query}` : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  const [criteria, setCriteria] = useState(() => createCriteria({ categoryId, query }));

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) setCriteria(createCriteria({ categoryId, query }));
  }

  function updateCriteria(changes) {
    setCriteria((current) => ({ ...current, ...changes }));
    // The link no longer describes the list, and following it again must apply it again.
    if (linkKey) navigation.setParams({ categoryId: undefined, query: undefined });
  }

  return { criteria, updateCriteria };
}
