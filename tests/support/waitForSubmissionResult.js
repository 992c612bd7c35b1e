import { doc, onSnapshot } from 'firebase/firestore';

/** Resolves to `submissionResults/{requestId}` once it exists, by listening as the app does. */
export function waitForSubmissionResult({ firestore }, requestId) {
  return new Promise((resolve, reject) => {
    const unsubscribe = onSnapshot(
      doc(firestore, 'submissionResults', requestId),
      (snapshot) => {
        if (!snapshot.exists()) return;
        unsubscribe();
        resolve(snapshot.data());
      },
      reject,
    );
  });
}
