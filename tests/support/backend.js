/** Admin SDK access to the emulators, with the factories bound to it. */
import { randomUUID } from 'node:crypto';

import { connectToEmulators } from '../../dev/seed/connectToEmulators.js';
import {
  createCategory,
  createProduct,
  createRequest,
  createUser,
  updateProduct,
} from './factories.js';

/** Connects to the project that the app and the emulated functions use, where triggers fire. */
export function connectToAppBackend() {
  return createBackend(connectToEmulators());
}

/** Connects to a new, empty project, where no trigger fires and no other test writes. */
export function createIsolatedBackend() {
  return createBackend(connectToEmulators(`demo-${randomUUID().slice(0, 18)}`));
}

function createBackend(connection) {
  const backend = {
    ...connection,
    /** Tests send faster than any customers do. */
    guestLimits: { burstThresholds: [], maxRequestsPerDay: Infinity },
    /** What handlers that were called directly passed to `sendPush`. */
    pushMessages: [],
    async sendPush(tokens, text, data) {
      backend.pushMessages.push({ tokens, text, data });
      return { rejectedTokens: [] };
    },
    createUser: (fields) => createUser(backend, fields),
    createCategory: (fields) => createCategory(backend, fields),
    createProduct: (fields) => createProduct(backend, fields),
    updateProduct: (productId, fields) => updateProduct(backend, productId, fields),
    createRequest: (fields) => createRequest(backend, fields),
    readDocument: async (path) => (await backend.firestore.doc(path).get()).data(),
    /** Calls a `defineCallable` handler as `user` (null for a guest); `user.role` is the claim. */
    callHandler(handler, user, data, dependencyOverrides) {
      const auth = user
        ? { uid: user.uid, token: { email: user.email, role: user.role } }
        : undefined;
      return handler({ auth, data }, { ...backend, ...dependencyOverrides });
    },
  };
  return backend;
}
