/** Production entry: builds every Cloud Function with the real services. */
import { defineSecret } from 'firebase-functions/params';

import { createFunctions } from './src/createFunctions.js';
import { createPushSender } from './src/notifications/createPushSender.js';

const gatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

export default createFunctions({
  sendPush: createPushSender({
    gatewayUrl: process.env.PUSH_GATEWAY_URL,
    getGatewayToken: () => gatewayToken.value(),
  }),
  pushSecrets: [gatewayToken],
});
