import { COLOR_FAMILIES, STONE_USES } from '@marmar/domain/constants';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { EMPTY_FILTERS } from '../../utils/search';

const LINK_PARAMETER_NAMES = ['categoryId', 'colorFamily', 'suitableUse', 'query'];
const CLEARED_PARAMETERS = Object.fromEntries(
  LINK_PARAMETER_NAMES.map((name) => [name, undefined]),
);

function createCriteria({ categoryId, colorFamily, suitableUse, query }) {
  const categoryIds = [categoryId ?? []].flat().filter((id) => id !== 'all');
  return {
    query: String(query ?? ''),
    filters: {
      ...EMPTY_FILTERS,
      categoryId: categoryIds,
      colorFamily: COLOR_FAMILIES.filter((value) => value === colorFamily),
      suitableUses: STONE_USES.filter((value) => value === suitableUse),
    },
    sortOrder: 'relevance',
  };
}

/**
 * The Product List's `{ query, filters, sortOrder }`. A link with any of LINK_PARAMETER_NAMES
 * replaces them (`categoryId` may be `all`); without any, the list stays as the user left it.
 */
export function useCatalogCriteria() {
  const navigation = useNavigation();
  const parameters = useLocalSearchParams();
  const linkValues = LINK_PARAMETER_NAMES.map((name) => parameters[name]);
  const linkKey = linkValues.some(Boolean) ? linkValues.join('|') : null;
  const [appliedLinkKey, setAppliedLinkKey] = useState(linkKey);
  const [criteria, setCriteria] = useState(() => createCriteria(parameters));

  if (linkKey !== appliedLinkKey) {
    setAppliedLinkKey(linkKey);
    if (linkKey) setCriteria(createCriteria(parameters));
  }

  const updateCriteria = useCallback(
    (changes) => {
      setCriteria((current) => ({ ...current, ...changes }));
      // The link no longer describes the list, and following it again must apply it again.
      if (linkKey) navigation.setParams(CLEARED_PARAMETERS);
    },
    [linkKey, navigation],
  );

  return { criteria, updateCriteria };
}
