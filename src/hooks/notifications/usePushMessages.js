import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { getNotificationPath } from '../../utils/appPaths';

/** Forwards each notification that arrives while the app is open to a PushService without a token. */
function useNotificationRelay() {
  const { pushService } = useServices();
  const profile = useAccount().profileResource.data;
  const previousProfileRef = useRef(null);

  useEffect(() => {
    const previousProfile = previousProfileRef.current;
    previousProfileRef.current = profile;
    if (!profile?.latestNotification || previousProfile?.id !== profile.id) return;
    const { id, text, type, requestId } = profile.latestNotification;
    if (id === previousProfile.latestNotification?.id || profile.notifyEnabled === false) return;
    pushService.relayMessage?.({ text, data: { type, requestId, recipientId: profile.id } });
  }, [profile, pushService]);
}

/** Toasts a foreground push and opens the request of a tapped one. Another user's is ignored. */
export function usePushMessages() {
  const router = useRouter();
  const { pushService } = useServices();
  const { showToast } = useToast();
  const { user, isUserLoading } = useAccount();
  const userId = user?.uid;
  const isOwnMessage = ({ data }) => Boolean(userId) && data.recipientId === userId;
  const openRequest = ({ data }) => router.navigate(getNotificationPath(data));
  useNotificationRelay();

  const handleReceive = useEffectEvent((message) => {
    if (!isOwnMessage(message)) return;
    showToast(message.text, {
      tone: 'info',
      action: { label: strings.common.show, onPress: () => openRequest(message) },
    });
  });
  const handleOpen = useEffectEvent((message) => {
    if (isOwnMessage(message)) openRequest(message);
  });

  useEffect(() => {
    if (isUserLoading) return undefined;
    const unsubscribeFunctions = [
      pushService.onReceive((message) => handleReceive(message)),
      pushService.onOpen((message) => handleOpen(message)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isUserLoading, pushService]);
}
