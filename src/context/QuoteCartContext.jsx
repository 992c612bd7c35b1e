/** The lists and submissions of this device, kept across restarts and sign-ins. */
import { createContext, useContext, useEffect, useMemo } from 'react';

import { useStoreSelector } from '../state/useStoreSelector';
import { EMPTY_QUOTE_CART, getCartList, updateCartLines } from '../utils/quoteCart/lists';
import { useAccount } from './AccountContext';
import { LineListContext } from './LineListContext';
import { useDeferredChunk, useServices } from './ServicesContext';
import { usePersistedStore } from './usePersistedStore';

const QuoteCartContext = createContext(null);

export function QuoteCartProvider({ children }) {
  const { submissionApi } = useServices();
  const { createSubmissionController } = useDeferredChunk();
  const { user, isUserLoading } = useAccount();
  const cartStore = usePersistedStore('quoteCart', EMPTY_QUOTE_CART);
  const isReady = useStoreSelector(cartStore, (state) => state.isLoaded) && !isUserLoading;
  const value = useMemo(
    () => ({
      cartStore,
      submissionController: createSubmissionController?.({ cartStore, submissionApi }),
      getLines: () => getCartList(cartStore.getState().value).lines,
      updateLines: (updater) =>
        cartStore.update((quoteCart) => updateCartLines(quoteCart, updater)),
    }),
    [cartStore, createSubmissionController, submissionApi],
  );
  const userId = user?.uid ?? null;

  useEffect(
    () => (isReady ? value.submissionController.startSession(userId) : undefined),
    [isReady, userId, value],
  );

  return (
    <QuoteCartContext value={value}>
      <LineListContext value={value}>{children}</LineListContext>
    </QuoteCartContext>
  );
}

/** Returns the stable `{ cartStore, submissionController }`. */
export function useQuoteCartActions() {
  return useContext(QuoteCartContext);
}

/** Selects from the `quoteCart` that utils/quoteCart/lists.js describes. */
export function useQuoteCart(selector) {
  return useStoreSelector(useQuoteCartActions().cartStore, (state) => selector(state.value));
}

/** Selects from the list that is the cart. */
export function useCartList(selector) {
  return useQuoteCart((quoteCart) => selector(getCartList(quoteCart)));
}

/** False until the stored value has been read and holds nothing typed by a previous user. */
export function useIsQuoteCartLoaded() {
  const { user, isUserLoading } = useAccount();
  return useStoreSelector(
    useQuoteCartActions().cartStore,
    ({ isLoaded, value }) => isLoaded && !isUserLoading && [null, user?.uid].includes(value.userId),
  );
}
