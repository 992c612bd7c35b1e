/** Pushes to the calling admin's own phones, by the path of every other push. */
import { DomainError, emptyArgumentsSchema } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { attemptPush, pushToUser } from './pushToUser.js';

const MESSAGE = { type: 'test', text: 'إشعار تجريبي: الإشعارات تصل إلى هذا الجهاز.' };
const INVALID_TOKENS = ['ios:00', 'android:00'];

/** An asynchronous gateway replies before it sends, so it also accepts a token that cannot exist. */
async function isGatewayAsynchronous(dependencies) {
  const probe = { tokens: INVALID_TOKENS, text: MESSAGE.text };
  return (await attemptPush(probe, dependencies)).acceptedCount > 0;
}

/** Returns `{ acceptedCount, failures }`, counting only what Apple or Google has accepted. */
export const sendTestNotification = defineCallable({
  roles: ['admin'],
  schema: emptyArgumentsSchema,
  async execute({ caller }, dependencies) {
    const snapshot = await dependencies.firestore.doc(`users/${caller.uid}`).get();
    if (snapshot.get('notifyEnabled') === false)
      throw new DomainError('push-disabled', 'notifyEnabled is false');
    if (!snapshot.get('pushTokens')?.length)
      throw new DomainError('push-device-missing', 'pushTokens is empty');

    const outcome = await pushToUser(snapshot, MESSAGE, dependencies);
    if (outcome.acceptedCount === 0 || !(await isGatewayAsynchronous(dependencies))) return outcome;
    return { acceptedCount: 0, failures: [...outcome.failures, { code: 'push-unconfirmed' }] };
  },
});
