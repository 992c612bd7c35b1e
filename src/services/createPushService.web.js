/**
 * PushService in a browser. The gateway cannot reach a browser, so there is no token: while a tab
 * is open, `relayMessage` presents each new in-app notification through the Notifications API.
 */
import { strings } from '../i18n';
import { createEmitter } from '../utils/createEmitter';

const convertPermission = (permission) => (permission === 'default' ? 'undetermined' : permission);
const readPermission = () => convertPermission(window.Notification?.permission ?? 'unsupported');

export function createPushService() {
  const receiveEmitter = createEmitter();
  const openEmitter = createEmitter();
  const shownNotifications = new Set();

  function showNotification(message) {
    const notification = new window.Notification(strings.common.appName, {
      body: message.text,
      // Several tabs then show one notification.
      tag: message.text,
      dir: 'rtl',
      lang: 'ar',
    });
    shownNotifications.add(notification);
    notification.onclose = () => shownNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openEmitter.emit(message);
    };
  }

  return {
    getPermission: async () => readPermission(),
    requestPermission: async () => convertPermission(await window.Notification.requestPermission()),
    register: async () => null,
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,
    relayMessage(message) {
      if (document.hasFocus() || readPermission() !== 'granted') {
        receiveEmitter.emit(message);
        return;
      }
      try {
        showNotification(message);
      } catch {
        // Mobile browsers allow the constructor only in a service worker.
        receiveEmitter.emit(message);
      }
    },
    dismissAll: async () => shownNotifications.forEach((notification) => notification.close()),
  };
}
