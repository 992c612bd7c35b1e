/** Staff's unsaved notes and offer drafts. The device keeps only those of the signed-in user. */
import { createContext, useContext, useEffect } from 'react';

import { useStoreSelector } from '../state/useStoreSelector';
import { useAccount } from './AccountContext';
import { usePersistedStore } from './usePersistedStore';

const RequestEditsContext = createContext(null);

export const createEditKey = (userId, requestId) => `${userId}/${requestId}`;

const isUserKey = (key, userId) => Boolean(userId) && key.startsWith(createEditKey(userId, ''));

export function RequestEditsProvider({ children }) {
  const { user, isUserLoading } = useAccount();
  const userId = user?.uid;
  const store = usePersistedStore('requestEdits', {});
  // Selected from the store, because a save that fails after sign-out writes its edit back.
  const hasForeignEntries = useStoreSelector(store, ({ value }) =>
    Object.keys(value).some((key) => !isUserKey(key, userId)),
  );

  useEffect(() => {
    if (isUserLoading || !hasForeignEntries) return;
    store.update((entries) =>
      Object.fromEntries(Object.entries(entries).filter(([key]) => isUserKey(key, userId))),
    );
  }, [hasForeignEntries, isUserLoading, store, userId]);

  return <RequestEditsContext value={store}>{children}</RequestEditsContext>;
}

export function useRequestEditStore() {
  return useContext(RequestEditsContext);
}
