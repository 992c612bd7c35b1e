/** Production entry: builds every Cloud Function with the real services. */
import { defineSecret, defineString } from 'firebase-functions/params';

import { DEFAULT_REGION } from './region.cjs';
import { createFunctions } from './src/createFunctions.js';
import { createPushSender } from './src/notifications/createPushSender.js';

const gatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

export default createFunctions({
  // A parameter, because the CLI loads this file before it reads functions/.env.
  region: defineString('FUNCTIONS_REGION', { default: DEFAULT_REGION }),
  sendPush: createPushSender({
    gatewayUrl: process.env.PUSH_GATEWAY_URL,
    getGatewayToken: () => gatewayToken.value(),
  }),
  pushSecrets: [gatewayToken],
});
