import { useEffect, useState } from 'react';

import { createPersistedStore } from '../services/storage/createPersistedStore';
import { useDeferredChunk, useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/**
 * Creates the store of `storedFormats[name]` and loads it once the deferred chunk has arrived. A
 * value that the first render needs passes its own `startupFormat` instead.
 */
export function usePersistedStore(name, initialValue, startupFormat) {
  const { storage } = useServices();
  const { storedFormats } = useDeferredChunk();
  const { showError } = useToast();
  const [store] = useState(() =>
    createPersistedStore({ storage, name, initialValue, onError: showError }),
  );
  const format = startupFormat ?? storedFormats?.[name];

  useEffect(() => {
    if (!format) return undefined;
    store.load(format);
    return storage.watchExternalChanges(store.key, () => store.load(format));
  }, [format, storage, store]);

  return store;
}
