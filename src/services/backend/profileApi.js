/** The signed-in user's own `users/{uid}` document. */
import { doc, updateDoc } from 'firebase/firestore';

import { runWithTimeout } from '../../utils/runWithTimeout';
import { watchDocument } from './documents';

export function createProfileApi({ firestore }) {
  return {
    watchProfile: (uid, onData, onError) =>
      watchDocument(doc(firestore, 'users', uid), onData, onError),
    updateProfile: (uid, changes) =>
      runWithTimeout(updateDoc(doc(firestore, 'users', uid), changes)),
  };
}
