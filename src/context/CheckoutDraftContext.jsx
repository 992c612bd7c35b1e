/** What was typed at Checkout, kept in memory across visits and sign-in, and dropped at sign-out. */
import { createContext, useContext, useEffect, useState } from 'react';

import { createStore } from '../utils/createStore';
import { useAccount } from './AccountContext';

const CheckoutDraftContext = createContext(null);

export function CheckoutDraftProvider({ children }) {
  const userId = useAccount().user?.uid;
  const [draftStore] = useState(() => createStore({ values: null }));

  useEffect(
    () => (userId ? () => draftStore.setState({ values: null }) : undefined),
    [draftStore, userId],
  );

  return <CheckoutDraftContext value={draftStore}>{children}</CheckoutDraftContext>;
}

export function useCheckoutDraftStore() {
  return useContext(CheckoutDraftContext);
}
