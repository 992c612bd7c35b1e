import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';

/**
 * Pairs each revision of `product` with prices read after it. The last pair stays available while
 * the next one loads or fails, so that an open form is never unmounted.
 */
export function useProductWithPrices(product) {
  const { priceApi } = useServices();
  const isOnline = useIsOnline();
  return useFetch(isOnline && product, async () => {
    const prices = await priceApi.fetchPrices([product.id]);
    return { product, pricesPerM2: prices.get(product.id) ?? {} };
  });
}
