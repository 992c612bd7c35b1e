import { useState } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';

/** Keyed by the product object, which the catalog replaces whenever its prices change. */
export function usePriceCache() {
  return useState(() => new WeakMap())[0];
}

/** Fetches the prices of one rendered row, once per revision. They are undefined until then. */
export function useListPrices(product, priceCache) {
  const { priceApi } = useServices();
  const isOnline = useIsOnline();
  const { error } = useFetch(isOnline && product, async () => {
    if (!priceCache.has(product)) {
      const pricesById = await priceApi.fetchPrices([product.id]);
      priceCache.set(product, pricesById.get(product.id) ?? {});
    }
    return priceCache.get(product);
  });
  return { pricesPerM2: priceCache.get(product), hasFailed: Boolean(error) || !isOnline };
}
