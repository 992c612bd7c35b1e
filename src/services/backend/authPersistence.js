import { getReactNativePersistence } from 'firebase/auth';

import { storage } from '../storage/deviceStorage';
import { writeUserEntry } from '../storage/writeUserEntry';

export const authPersistence = getReactNativePersistence({
  ...storage,
  setItem: (key, text) => writeUserEntry(storage, key, text),
});
