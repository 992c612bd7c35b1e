import { useEffect, useState } from 'react';

import { createPersistedStore } from '../services/storage/createPersistedStore';
import { startupFormats } from '../services/storage/startupFormats';
import { useDeferredChunk, useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/** Creates the store of `storedFormats[name]`, and loads it once that format has been downloaded. */
export function usePersistedStore(name, initialValue) {
  const { storage } = useServices();
  const { storedFormats = startupFormats } = useDeferredChunk();
  const { showError } = useToast();
  const [store] = useState(() =>
    createPersistedStore({ storage, name, initialValue, onError: showError }),
  );
  const format = storedFormats[name];

  useEffect(() => {
    if (!format) return undefined;
    store.load(format);
    return storage.watchExternalChanges(store.key, () => store.load(format));
  }, [format, storage, store]);

  return store;
}
