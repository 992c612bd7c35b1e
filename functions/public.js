/** Entry of an instance that runs `serveWeb` or `getImage`. It loads no other function's code. */
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createPublicFunctions } from './src/web/index.js';

export default createPublicFunctions({
  firestore: getFirestore(initializeApp()),
  getNow: () => new Date(),
});
