/** Key-value storage on the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { watchExternalChanges } from './storageEvents';

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
  watchExternalChanges,
};
