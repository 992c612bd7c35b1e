const MAX_ATTEMPT_COUNT = 5;

/**
 * Firestore reports a transaction that lost a lock conflict as ABORTED, which the SDK retries. The
 * emulator can report it as INVALID_ARGUMENT instead, so this gives `firestore` the same retry.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (...parameters) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(...parameters);
      } catch (error) {
        const isClosed = error.message.includes('Transaction is invalid or closed');
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
  return firestore;
}
