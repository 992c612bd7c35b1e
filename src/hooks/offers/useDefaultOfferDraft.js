import { canSendOffer, createOfferDraft, getListUnitPrice } from '@marmar/domain';

import { useCatalog, useCatalogRetry } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';
import { useCompanySettings } from '../useCompanySettings';

/**
 * A resource whose `data` is the draft that list prices and company settings give `request`. It is
 * computed once, so that a later change of a price or setting does not alter an open form.
 */
export function useDefaultOfferDraft(request) {
  const { priceApi, serverClock } = useServices();
  const settings = useCompanySettings();
  const { productsById, revision, syncError } = useCatalog();
  const retrySync = useCatalogRetry();
  const areInputsLoaded = revision !== null && settings.data !== undefined;

  const draft = useFetch(areInputsLoaded && request.id, async () => {
    const productIds = canSendOffer(request) ? request.items.map((line) => line.productId) : [];
    const [prices, now] = await Promise.all([
      priceApi.fetchPrices(productIds),
      serverClock.fetchNow(),
    ]);
    const getUnitPrice = (line) =>
      getListUnitPrice(line, productsById.get(line.productId), prices.get(line.productId));
    return createOfferDraft({
      requestedLines: request.items,
      getUnitPrice,
      companySettings: settings.data,
      now,
    });
  });

  if (areInputsLoaded || draft.data) return draft;
  return revision === null ? { isLoading: true, error: syncError, retry: retrySync } : settings;
}
