/** Emulator entry: builds every Cloud Function with the fake push sender. */
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { listPushMessages, sendPush } from './fakePush.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

const functions = createFunctions({ sendPush });
retryClosedTransactions(getFirestore());

export default { ...functions, listPushMessages };
