import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs the memoized `callback` on mount and each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
