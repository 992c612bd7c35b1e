import { useDeferredValue, useMemo } from 'react';

import { selectProducts } from '../utils/search';
import { useSearchIndex } from './useSearchIndex';

/** `selectProducts` for memoized `criteria`, in a render that a further keystroke can interrupt. */
export function useProductSelection(criteria) {
  const searchIndex = useSearchIndex();
  const appliedCriteria = useDeferredValue(criteria);
  return useMemo(
    () => ({ ...selectProducts(searchIndex, appliedCriteria), appliedCriteria }),
    [appliedCriteria, searchIndex],
  );
}
