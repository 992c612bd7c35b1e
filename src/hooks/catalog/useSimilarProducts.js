import { useMemo } from 'react';

import { findSimilarProducts } from '../../utils/search';
import { useSearchIndex } from './useSearchIndex';

const MAX_SIMILAR_PRODUCTS = 6;

export function useSimilarProducts(product) {
  const searchIndex = useSearchIndex();
  return useMemo(
    () => findSimilarProducts(searchIndex, product, MAX_SIMILAR_PRODUCTS),
    [product, searchIndex],
  );
}
