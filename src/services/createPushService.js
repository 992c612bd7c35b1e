/** PushService on a phone. A message is `{ text, data: { type, requestId, recipientId } }`. */
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { strings } from '../i18n';

// The `defaultChannel` of the expo-notifications plugin in app.json.
const CHANNEL_ID = 'requests';

function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertNotification({ request: { content } }) {
  return { text: content.body, data: content.data ?? {} };
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: strings.notifications.channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushService() {
  const getPermission = async () => convertPermission(await Notifications.getPermissionsAsync());

  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    /** Resolves to `ios:<token>` or `android:<token>`, or to null without the permission. */
    async register() {
      if ((await getPermission()) !== 'granted') return null;
      await createChannel();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return `${type}:${data}`;
    },
    /** Reports a push that arrives in the foreground, where the system does not show it. */
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(convertNotification(notification)),
      );
      return () => subscription.remove();
    },
    /** Reports each tapped push once, starting with the one that launched the app. */
    onOpen(handler) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        handler(convertNotification(response.notification));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
