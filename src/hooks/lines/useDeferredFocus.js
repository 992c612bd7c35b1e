import { useEffect, useState } from 'react';

/**
 * Returns `focusIfEmpty(name)`, which waits for the render that may mount that field of the form.
 * The field `initialName` is treated so on mount.
 */
export function useDeferredFocus({ getValues, setFocus }, initialName) {
  const [request, setRequest] = useState({ name: initialName });

  useEffect(() => {
    if (request.name && !getValues(request.name)) setFocus(request.name);
  }, [getValues, request, setFocus]);

  return (name) => setRequest({ name });
}
