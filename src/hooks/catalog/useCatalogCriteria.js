import { COLOR_FAMILIES } from '@marmar/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { EMPTY_FILTERS } from '../../utils/search';

function createCriteria({ categoryId, colorFamily, query }) {
  const categoryIds = [categoryId ?? []].flat().filter((id) => id !== 'all');
  return {
    query: String(query ?? ''),
    filters: {
      ...EMPTY_FILTERS,
      categoryId: categoryIds,
      colorFamily: COLOR_FAMILIES.filter((value) => value === colorFamily),
    },
    sortOrder: 'relevance',
  };
}

/**
 * The Product List's `{ query, filters, sortOrder }`. A link with `query`, `colorFamily` or
 * `categoryId` (an id, or `all`) replaces them; without any, the list stays as the user left it.
 */
export function useCatalogCriteria() {
  const navigation = useNavigation();
  const { categoryId, colorFamily, query } = useLocalSearchParams();
  const linkKey =
    categoryId || colorFamily || query ? `${categoryId}|${colorFamily}|${query}` : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  const [criteria, setCriteria] = useState(() =>
    createCriteria({ categoryId, colorFamily, query }),
  );

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) setCriteria(createCriteria({ categoryId, colorFamily, query }));
  }

  const updateCriteria = useCallback(
    (changes) => {
      setCriteria((current) => ({ ...current, ...changes }));
      // The link no longer describes the list, and following it again must apply it again.
      if (linkKey)
        navigation.setParams({ categoryId: undefined, colorFamily: undefined, query: undefined });
    },
    [linkKey, navigation],
  );

  return { criteria, updateCriteria };
}
