import { runWith } from 'firebase-functions/v1';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { eraseAccount } from './eraseAccount.js';
import { releasePushToken } from './releasePushToken.js';
import { syncProfile } from './syncProfile.js';

export const createAccountFunctions = (dependencies, { region, maxInstances }) => ({
  // A first-generation trigger: it ignores the global options, and `failurePolicy` is its `retry`.
  eraseAccount: runWith({ failurePolicy: true, timeoutSeconds: 540, maxInstances })
    .region(region)
    .auth.user()
    .onDelete((user) => eraseAccount(user, dependencies)),
  syncProfile: onDocumentWritten({ document: 'users/{uid}', retry: true }, ({ params, data }) =>
    syncProfile(
      {
        uid: params.uid,
        before: data.before.data(),
        after: data.after.data(),
        changedAt: data.after.updateTime,
      },
      dependencies,
    ),
  ),
  releasePushToken: bindCallable(releasePushToken, dependencies),
});
