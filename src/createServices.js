/** Composes the services that every entry point shares with those that it supplies. */
import { DomainError } from '@marmar/domain/errors';

import { connectivity } from './services/connectivity';
import { createPageExit } from './services/pageExit';
import { storage } from './services/storage/deviceStorage';

/** `configureFirebase` receives the Firebase clients before their first use. */
export function createServices({
  settings,
  functionsBaseUrl,
  configureFirebase,
  ...entryServices
}) {
  let deferredPromise = null;

  function loadDeferred() {
    deferredPromise ??= import('./deferred').then(
      ({ createDeferred }) =>
        createDeferred({ firebaseOptions: settings.firebase, functionsBaseUrl, configureFirebase }),
      (error) => {
        deferredPromise = null;
        // Any other failure is an exception thrown by the chunk's code.
        throw error.name === 'AsyncRequireError'
          ? new DomainError('unreachable', error.message)
          : error;
      },
    );
    return deferredPromise;
  }

  return {
    ...entryServices,
    settings,
    storage,
    connectivity,
    pageExit: createPageExit(),
    loadDeferred,
  };
}
