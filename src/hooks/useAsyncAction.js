import { useRef, useState } from 'react';

/** Runs `action` one call at a time. `run` resolves to whether it succeeded and never rejects. */
export function useAsyncAction(action) {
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
    }
    isRunningRef.current = false;
    setState({ isPending: false, error });
    return error === null;
  }

  return { ...state, run };
}
