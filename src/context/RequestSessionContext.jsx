/** The editing sessions of the dashboard. A session outlives its screen, so its last save completes. */
import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { createRequestSession } from '../services/createRequestSession';
import { useStoreSelector } from '../state/useStoreSelector';
import { useSubscription } from '../state/useSubscription';
import { useAccount } from './AccountContext';
import { useIsOnline } from './ConnectivityContext';
import { createEditKey, useRequestEditStore } from './RequestEditsContext';
import { useServices } from './ServicesContext';

const RequestSessionContext = createContext(null);

function createSessionRegistry(dependencies) {
  const sessions = {};
  return {
    editStore: dependencies.editStore,
    getSession(userId, requestId) {
      const storageKey = createEditKey(userId, requestId);
      sessions[storageKey] ??= createRequestSession({ ...dependencies, requestId, storageKey });
      return sessions[storageKey];
    },
  };
}

export function RequestSessionProvider({ children }) {
  const { requestActionsApi } = useServices();
  const editStore = useRequestEditStore();
  const [registry] = useState(() => createSessionRegistry({ editStore, requestActionsApi }));
  return <RequestSessionContext value={registry}>{children}</RequestSessionContext>;
}

/** A resource whose `data` is the session of `request`, once its internal document has loaded. */
export function useRequestSession(request) {
  const { inboxApi } = useServices();
  const { editStore, getSession } = useContext(RequestSessionContext);
  const isStoreLoaded = useStoreSelector(editStore, (state) => state.isLoaded);
  const isOnline = useIsOnline();
  const session = getSession(useAccount().user.uid, request.id);

  useEffect(() => session.receiveRequest(request), [request, session]);

  useEffect(() => {
    session.resetSavedEdits();
    return () => void session.saveEdits();
  }, [session]);

  useEffect(() => {
    if (isOnline) session.saveEdits();
  }, [isOnline, session]);

  const watchSession = useCallback(
    (onData, onError) =>
      inboxApi.watchInternalDocument(
        request.id,
        (internal) => {
          session.receiveInternal(internal);
          onData(session);
        },
        onError,
      ),
    [inboxApi, request.id, session],
  );
  return useSubscription(isStoreLoaded ? watchSession : null);
}
