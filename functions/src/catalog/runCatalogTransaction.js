/**
 * Runs `work({ transaction, writeDocument })` while holding `counters/catalog`, which serializes
 * all catalog writes. `writeDocument(reference, fields)` replaces a product or category and stamps
 * it with the next revision, which it returns. The counter advances only if something was written.
 */
export function runCatalogTransaction(firestore, work) {
  return firestore.runTransaction(async (transaction) => {
    const counterSnapshot = await transaction.get(firestore.doc('counters/catalog'));
    const revision = (counterSnapshot.get('revision') ?? 0) + 1;
    let hasWritten = false;

    function writeDocument(reference, fields) {
      hasWritten = true;
      transaction.set(reference, { ...fields, revision });
      return revision;
    }

    const result = await work({ transaction, writeDocument });
    if (hasWritten) transaction.set(counterSnapshot.ref, { revision }, { merge: true });
    return result;
  });
}
