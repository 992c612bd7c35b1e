/**
 * PushService that receives what the fake `sendPush` recorded. Before the app starts, a test may
 * set `globalThis.fakePushOptions = { permissionAnswer, launchMessage }`. Afterwards it may call
 * `globalThis.fakePush.receiveMessage(message)` and `.openMessage(message)`.
 */
import { storage } from '../../src/services/storage/deviceStorage';
import { createEmitter } from '../../src/utils/createEmitter';
import { functionsBaseUrl } from '../emulators';

const PERMISSION_KEY = 'fakePush.permission';
const TOKEN_KEY = 'fakePush.token';
const POLL_INTERVAL_MS = 2000;

/** Reports each message for `token` that was sent after the call. */
function pollMessages(token, onMessage) {
  let lastSentAt = new Date().toISOString();
  async function fetchMessages() {
    const messages = await fetch(`${functionsBaseUrl}/listPushMessages?token=${token}`)
      .then((response) => (response.ok ? response.json() : []))
      .catch(() => []);
    for (const message of messages.filter(({ sentAt }) => sentAt > lastSentAt)) {
      lastSentAt = message.sentAt;
      onMessage(message);
    }
    setTimeout(fetchMessages, POLL_INTERVAL_MS);
  }
  fetchMessages();
}

export function createFakePushService() {
  const options = { permissionAnswer: 'granted', ...globalThis.fakePushOptions };
  const receiveEmitter = createEmitter();
  const openEmitter = createEmitter();
  let tokenPromise = null;
  globalThis.fakePush = { receiveMessage: receiveEmitter.emit, openMessage: openEmitter.emit };

  const getPermission = async () => (await storage.getItem(PERMISSION_KEY)) ?? 'undetermined';

  async function connectDevice() {
    const token =
      (await storage.getItem(TOKEN_KEY)) ?? `fake:${Math.random().toString(36).slice(2)}`;
    await storage.setItem(TOKEN_KEY, token);
    pollMessages(token, receiveEmitter.emit);
    return token;
  }

  return {
    getPermission,
    async requestPermission() {
      await storage.setItem(PERMISSION_KEY, options.permissionAnswer);
      return options.permissionAnswer;
    },
    async register() {
      if ((await getPermission()) !== 'granted') return null;
      tokenPromise ??= connectDevice();
      return tokenPromise;
    },
    onReceive: receiveEmitter.subscribe,
    onOpen(handler) {
      if (options.launchMessage) handler(options.launchMessage);
      options.launchMessage = null;
      return openEmitter.subscribe(handler);
    },
    dismissAll: async () => {},
  };
}
