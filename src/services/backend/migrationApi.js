/** The migration of the stored requests to the current format. */
import { doc, getDocFromServer } from 'firebase/firestore';

import { watchDocument } from './documents';

export function createMigrationApi({ firestore, callFunction, migrations }) {
  const { REQUEST_FORMAT_VERSION } = migrations;
  const progressReference = doc(firestore, `migrations/${REQUEST_FORMAT_VERSION}`);
  return {
    watchIsComplete: (onData, onError) =>
      watchDocument(
        progressReference,
        (progress) => onData(progress?.isComplete ?? false),
        onError,
      ),
    /** Migrates page by page, until none is left or `signal` is aborted. */
    async migrateStoredData(signal) {
      const progress = await getDocFromServer(progressReference);
      let isComplete = progress.get('isComplete');
      while (!isComplete && !signal.aborted)
        ({ isComplete } = await callFunction('migrateStoredData', {}));
    },
  };
}
