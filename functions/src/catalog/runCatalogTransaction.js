import { randomBytes } from 'node:crypto';

import { advanceCounter } from '@marmar/domain/catalog/catalogSync';

/**
 * Runs `work({ transaction, writeDocument })` while holding `counters/catalog`, which serializes
 * all catalog writes. `writeDocument(reference, fields)` replaces a product or category and stamps
 * it with the next revision, which it returns. The counter advances only if something was written.
 */
export function runCatalogTransaction(firestore, work) {
  return firestore.runTransaction(async (transaction) => {
    const counterSnapshot = await transaction.get(firestore.doc('counters/catalog'));
    const counter = advanceCounter(
      counterSnapshot.data() ?? {},
      randomBytes(6).toString('base64url'),
    );
    const { revision } = counter;
    let hasWritten = false;

    function writeDocument(reference, fields) {
      hasWritten = true;
      transaction.set(reference, { ...fields, revision });
      return revision;
    }

    const result = await work({ transaction, writeDocument });
    if (hasWritten) transaction.set(counterSnapshot.ref, counter, { merge: true });
    return result;
  });
}
