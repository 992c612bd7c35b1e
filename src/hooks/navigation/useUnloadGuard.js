import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';

/** While `isDirty`, a browser asks before it reloads or closes the page. */
export function useUnloadGuard(isDirty) {
  const { pageExit } = useServices();
  useEffect(() => (isDirty ? pageExit.guardUnload() : undefined), [isDirty, pageExit]);
}
