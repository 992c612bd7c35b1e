/** Runs the app-wide effects that need the deferred services. */
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useLibraryPreload } from '../hooks/useLibraryPreload';
import { usePushMessages } from '../hooks/usePushMessages';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useReadMarks } from '../hooks/useReadMarks';
import { useSearchIndexPreload } from '../hooks/useSearchIndex';

export function SessionEffects() {
  const { crashReporter } = useServices();
  usePushRegistration();
  usePushMessages();
  useReadMarks();
  useSearchIndexPreload();
  useLibraryPreload();

  useEffect(() => {
    crashReporter.loadClient();
  }, [crashReporter]);

  return null;
}
