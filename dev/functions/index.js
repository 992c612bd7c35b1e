/** Emulator entry: builds every Cloud Function with the fake push sender. */
import { createFunctions } from '../../functions/src/createFunctions.js';
import { listPushMessages, sendPush } from './fakePush.js';

export default { ...createFunctions({ sendPush }), listPushMessages };
