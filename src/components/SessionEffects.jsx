/** Runs the app-wide effects that need the deferred services. */
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { usePushMessages } from '../hooks/usePushMessages';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useReadMarks } from '../hooks/useReadMarks';
import { useSearchIndex } from '../hooks/useSearchIndex';

export function SessionEffects() {
  // Builds the index when a catalog arrives, so that no keystroke waits for it.
  useSearchIndex();
  const { crashReporter } = useServices();
  usePushRegistration();
  usePushMessages();
  useReadMarks();

  useEffect(() => {
    crashReporter.loadClient();
  }, [crashReporter]);

  return null;
}
