import { useEffect } from 'react';

import { hostPage } from '../services/hostPage';

/** Replaces the HTML first view with the app, once `isReady` says that the app has what to show. */
export function useFirstViewHandover(isReady) {
  useEffect(() => {
    if (isReady) hostPage.dismissFirstView();
  }, [isReady]);
}
