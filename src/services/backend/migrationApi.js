/** The migration of the stored requests to the current format. */
import { REQUEST_FORMAT_VERSION } from '@marmar/domain';
import { doc, getDocFromServer } from 'firebase/firestore';

export function createMigrationApi({ firestore, callFunction }) {
  return {
    /** Migrates page by page, until none is left or `signal` is aborted. */
    async migrateStoredData(signal) {
      const progress = await getDocFromServer(
        doc(firestore, `migrations/${REQUEST_FORMAT_VERSION}`),
      );
      let isComplete = progress.get('isComplete');
      while (!isComplete && !signal.aborted)
        ({ isComplete } = await callFunction('migrateStoredData', {}));
    },
  };
}
