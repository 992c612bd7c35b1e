/** The editing sessions of the dashboard. A session outlives its screen, so its last save completes. */
import { router } from 'expo-router';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { strings } from '../i18n';
import { isolateLtr } from '../i18n/numbers';
import { createRequestSession } from '../services/createRequestSession';
import { useStoreSelector } from '../state/useStoreSelector';
import { useSubscription } from '../state/useSubscription';
import { useAccount } from './AccountContext';
import { useIsOnline } from './ConnectivityContext';
import { createEditKey, useRequestEditStore } from './RequestEditsContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const RequestSessionContext = createContext(null);

function createSessionRegistry({ editStore, requestActionsApi, showToast }) {
  const sessionsByUserId = {};
  const getUserSessions = (userId) => (sessionsByUserId[userId] ??= {});
  const createSession = (userId, requestId) =>
    createRequestSession({
      requestId,
      storageKey: createEditKey(userId, requestId),
      editStore,
      requestActionsApi,
      onEditUnsaved: ({ number }) =>
        showToast(strings.edits.unsaved(isolateLtr(number)), {
          tone: 'error',
          action: {
            label: strings.requests.open,
            onPress: () => router.navigate(`/admin/requests/${requestId}`),
          },
        }),
      onEditErased: ({ number }) =>
        showToast(strings.edits.erased(isolateLtr(number)), { tone: 'info' }),
    });
  return {
    getSession: (userId, requestId) =>
      (getUserSessions(userId)[requestId] ??= createSession(userId, requestId)),
    saveEdits: (userId) =>
      Object.values(getUserSessions(userId)).forEach((session) => session.saveEdits()),
  };
}

export function RequestSessionProvider({ children }) {
  const { requestActionsApi } = useServices();
  const { showToast } = useToast();
  const editStore = useRequestEditStore();
  const isOnline = useIsOnline();
  const userId = useAccount().user?.uid;
  const [registry] = useState(() =>
    createSessionRegistry({ editStore, requestActionsApi, showToast }),
  );

  useEffect(() => {
    if (isOnline && userId) registry.saveEdits(userId);
  }, [isOnline, registry, userId]);

  return <RequestSessionContext value={registry}>{children}</RequestSessionContext>;
}

/**
 * A resource whose `data` is the session of `request`, once its internal document and its
 * `defaultDraft` have loaded.
 */
export function useRequestSession(request, defaultDraft) {
  const { inboxApi } = useServices();
  const isStoreLoaded = useStoreSelector(useRequestEditStore(), (state) => state.isLoaded);
  const session = useContext(RequestSessionContext).getSession(useAccount().user.uid, request.id);
  const isReady = useStoreSelector(session.store, ({ internal }) => internal !== null);

  useEffect(() => session.openScreen(), [session]);

  useEffect(() => session.receiveRequest(request), [request, session]);

  useEffect(() => {
    if (defaultDraft) session.receiveDefaultDraft(defaultDraft);
  }, [defaultDraft, session]);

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
  const resource = useSubscription(isStoreLoaded ? watchSession : null);
  return resource.data && !isReady ? { ...resource, data: undefined, isLoading: true } : resource;
}
