import { listLineProductIds } from '@marmar/domain';

import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';

/** Returns `fetchPricing(lines)`, which resolves to the current `pricing` of those lines. */
export function usePricingFetch() {
  const { priceApi } = useServices();
  const productsById = useCatalog((catalog) => catalog.productsById);
  return async function fetchPricing(lines) {
    const [pricesById, settings] = await Promise.all([
      priceApi.fetchPrices(lines.flatMap(listLineProductIds).filter(Boolean)),
      priceApi.fetchPricingSettings(),
    ]);
    return { ...settings, productsById, pricesById };
  };
}
