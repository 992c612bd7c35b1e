import { canSendOffer, createOfferDraft, getListUnitPrice } from '@marmar/domain';
import { useCallback, useState } from 'react';

import { useCatalog, useCatalogRetry } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';
import { useCompanySettings } from '../useCompanySettings';

/**
 * A resource whose `data` is the draft that list prices and company settings give `request`. It is
 * computed once, so that a later change of a price or setting does not alter an open form.
 */
export function useDefaultOfferDraft(request) {
  const { priceApi } = useServices();
  const settings = useCompanySettings();
  const { productsById, revision, syncError } = useCatalog();
  const retrySync = useCatalogRetry();
  const [productIds] = useState(() =>
    canSendOffer(request) ? request.items.map((item) => item.productId) : [],
  );
  const [now] = useState(Date.now);
  const [draft, setDraft] = useState(null);
  const prices = useSubscription(
    useCallback(
      (onData, onError) => void priceApi.fetchPrices(productIds).then(onData, onError),
      [priceApi, productIds],
    ),
  );

  if (draft) return { data: draft };
  if (revision === null) return { isLoading: true, error: syncError, retry: retrySync };
  const pendingResource = [settings, prices].find(({ isLoading, error }) => isLoading || error);
  if (pendingResource) return pendingResource;

  const getUnitPrice = (item) =>
    getListUnitPrice(item, productsById.get(item.productId), prices.data.get(item.productId));
  setDraft(
    createOfferDraft({ items: request.items, getUnitPrice, companySettings: settings.data, now }),
  );
  return { isLoading: true };
}
