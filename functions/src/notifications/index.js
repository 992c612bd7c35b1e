import { bindCallable } from '../callable.js';
import { sendTestNotification } from './sendTestNotification.js';

export const createNotificationFunctions = (dependencies) => ({
  sendTestNotification: bindCallable(sendTestNotification, dependencies, {
    secrets: dependencies.pushSecrets,
  }),
});
