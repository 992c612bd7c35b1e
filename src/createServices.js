/** Composes the services that every entry point shares with those that it supplies. */
import { connectivity } from './services/connectivity';
import { createPageExit } from './services/pageExit';
import { storage } from './services/storage/deviceStorage';
import { importChunk } from './utils/importChunk';
import { runInNewTask } from './utils/runInNewTask';

const importDeferred = () => importChunk(() => import('./deferred'));

/**
 * `importBackend` returns the `import()` of a module that exports `createBackend`. A module is
 * evaluated on first use, so zod and Firebase each get a task, with input handled between them.
 */
export function createServices({ settings, functionsBaseUrl, importBackend, ...entryServices }) {
  let backendPromise = null;

  async function loadDeferred() {
    return runInNewTask((await importDeferred()).getDeviceModules);
  }

  async function loadBackend() {
    const { connectBackend } = await importDeferred();
    const { createBackend } = await importChunk(importBackend);
    backendPromise ??= runInNewTask(() =>
      connectBackend(createBackend, { firebaseOptions: settings.firebase, functionsBaseUrl }),
    );
    return backendPromise;
  }

  return {
    ...entryServices,
    settings,
    storage,
    connectivity,
    pageExit: createPageExit(),
    loadDeferred,
    loadBackend,
  };
}
