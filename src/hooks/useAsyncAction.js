import { useRef, useState } from 'react';

import { useErrorReporter } from '../state/errorReporting';

/** Runs `action` one call at a time. `run` resolves to whether it succeeded and never rejects. */
export function useAsyncAction(action) {
  const reportError = useErrorReporter();
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...parameters) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    let error = null;
    try {
      await action(...parameters);
    } catch (actionError) {
      error = actionError;
      reportError(error);
    }
    isRunningRef.current = false;
    setState({ isPending: false, error });
    return error === null;
  }

  const clearError = () => setState(({ isPending }) => ({ isPending, error: null }));

  return { ...state, run, clearError };
}
