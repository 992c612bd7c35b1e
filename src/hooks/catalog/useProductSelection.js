import { useDeferredValue, useMemo } from 'react';

import { selectProducts } from '../../utils/search';
import { useThicknessPreference } from '../lines/useThicknessPreference';
import { useSearchIndex } from './useSearchIndex';

/** `selectProducts`. The results of a query render at a priority that a keystroke can interrupt. */
export function useProductSelection({ query, filters, sortOrder }) {
  const searchIndex = useSearchIndex();
  const deferredQuery = useDeferredValue(query);
  const appliedCriteria = useMemo(
    () => ({ query: deferredQuery, filters, sortOrder }),
    [deferredQuery, filters, sortOrder],
  );
  const selection = useMemo(
    () => ({ ...selectProducts(searchIndex, appliedCriteria), appliedCriteria }),
    [appliedCriteria, searchIndex],
  );
  useThicknessPreference(selection.thicknessesMm);
  return selection;
}
