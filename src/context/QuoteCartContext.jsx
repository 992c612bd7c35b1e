/** The quote cart of this device, kept across restarts and sign-ins, and its submission. */
import { addCartItem, removeCartItem, replaceCartItem } from '@marmar/domain/lines/lineList';
import { createContext, useContext, useEffect, useMemo } from 'react';

import {
  createSubmissionController,
  EMPTY_QUOTE_CART,
} from '../services/createSubmissionController';
import { useStoreSelector } from '../state/useStoreSelector';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { usePersistedStore } from './usePersistedStore';

const QuoteCartContext = createContext(null);

function createCartActions(cartStore, submissionApi) {
  const updateItems = (updater) =>
    cartStore.update((cart) => ({ ...cart, items: updater(cart.items) }));
  return {
    cartStore,
    submissionController: createSubmissionController({ cartStore, submissionApi }),
    getItems: () => cartStore.getState().value.items,
    updateItems,
    addItem: (item) => updateItems((items) => addCartItem(items, item)),
    replaceItem: (lineKey, item) => updateItems((items) => replaceCartItem(items, lineKey, item)),
    removeItem: (lineKey) => updateItems((items) => removeCartItem(items, lineKey)),
  };
}

export function QuoteCartProvider({ children }) {
  const { submissionApi } = useServices();
  const { user, isUserLoading } = useAccount();
  const cartStore = usePersistedStore('quoteCart', EMPTY_QUOTE_CART);
  const isLoaded = useStoreSelector(cartStore, (state) => state.isLoaded);
  const actions = useMemo(
    () => createCartActions(cartStore, submissionApi),
    [cartStore, submissionApi],
  );
  const userId = user?.uid ?? null;

  useEffect(() => {
    if (!isLoaded || isUserLoading) return undefined;
    actions.submissionController.sendPending(userId);
    return actions.submissionController.stopSending;
  }, [actions, isLoaded, isUserLoading, userId]);

  return <QuoteCartContext value={actions}>{children}</QuoteCartContext>;
}

/** Selects from `{ items, submissions }`; returns the items by default. */
export function useQuoteCart(selector = (cart) => cart.items) {
  return useStoreSelector(useContext(QuoteCartContext).cartStore, (state) => selector(state.value));
}

export function useIsQuoteCartLoaded() {
  return useStoreSelector(useContext(QuoteCartContext).cartStore, (state) => state.isLoaded);
}

/** Stable actions. One that would pass a limit throws a DomainError and changes nothing. */
export function useQuoteCartActions() {
  return useContext(QuoteCartContext);
}
