import { useMemo, useState } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';

/**
 * Pairs each revision of `product` with prices read after it. The last pair stays available while
 * the next one loads or fails, so that an open form is never unmounted.
 */
export function useProductWithPrices(product) {
  const { priceApi } = useServices();
  const isOnline = useIsOnline();
  const [lastData, setLastData] = useState(null);

  const readPrices = useMemo(() => {
    if (!product || !isOnline) return null;
    return (onData, onError) => {
      priceApi
        .fetchPrices([product.id])
        .then((prices) => onData({ product, pricesPerM2: prices.get(product.id) ?? {} }), onError);
    };
  }, [isOnline, priceApi, product]);

  const resource = useSubscription(readPrices);
  if (resource.data && resource.data !== lastData) setLastData(resource.data);
  return lastData ? { data: lastData } : resource;
}
