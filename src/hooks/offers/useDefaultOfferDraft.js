import { canSendOffer, prefillOfferDraft } from '@marmar/domain';

import { useCatalog, useCatalogRetry } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';
import { useCompanySettings } from '../useCompanySettings';
import { usePricingFetch } from './usePricingFetch';

/**
 * A resource whose `data` is the `draft` that list prices and company settings give `request`, and
 * the `servicePrices` for its edits. It is computed once, so that a later change of a price or
 * setting does not alter an open form.
 */
export function useDefaultOfferDraft(request) {
  const { serverClock } = useServices();
  const fetchPricing = usePricingFetch();
  const settings = useCompanySettings();
  const { revision, syncError } = useCatalog();
  const retrySync = useCatalogRetry();
  const areInputsLoaded = revision !== null && settings.data !== undefined;

  const draft = useFetch(areInputsLoaded && request.id, async () => {
    const [pricing, now] = await Promise.all([
      fetchPricing(canSendOffer(request) ? request.items : []),
      serverClock.fetchNow(),
    ]);
    return {
      draft: prefillOfferDraft({ request, pricing, companySettings: settings.data, now }),
      servicePrices: pricing.servicePrices,
    };
  });

  if (areInputsLoaded || draft.data) return draft;
  return revision === null ? { isLoading: true, error: syncError, retry: retrySync } : settings;
}
