import { useEffect, useRef } from 'react';

/** For an action that outlasts its screen and must then not navigate or show an inline error. */
export function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
