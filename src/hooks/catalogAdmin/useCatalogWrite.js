import { useState } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useToast } from '../../context/ToastContext';

/**
 * Runs a catalog `write` that resolves to `{ revision }`, and toasts its failure. It stays pending
 * until the device's catalog has that revision, so that the next write is not based on a stale one.
 */
export function useCatalogWrite(write) {
  const { showError } = useToast();
  const [awaitedRevision, setAwaitedRevision] = useState(0);
  const isPending = useCatalog((catalog) => catalog.revision < awaitedRevision);

  async function runWrite(...parameters) {
    setAwaitedRevision(Infinity);
    try {
      setAwaitedRevision((await write(...parameters)).revision);
      return true;
    } catch (error) {
      setAwaitedRevision(0);
      showError(error);
      return false;
    }
  }

  return { isPending, runWrite };
}
