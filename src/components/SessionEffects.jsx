/** Runs the app-wide effects that need the deferred services. */
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSignOutCleanup } from '../hooks/account/useSignOutCleanup';
import { useAttachmentSession } from '../hooks/attachments/useAttachmentSession';
import { useSearchIndexPreload } from '../hooks/catalog/useSearchIndex';
import { useThumbnailPrefetch } from '../hooks/catalog/useThumbnailPrefetch';
import { useUnfinishedDraftReminder } from '../hooks/lines/useUnfinishedDrafts';
import { usePushMessages } from '../hooks/notifications/usePushMessages';
import { usePushRegistration } from '../hooks/notifications/usePushRegistration';
import { useReadMarks } from '../hooks/notifications/useReadMarks';
import { useLibraryPreload } from '../hooks/useLibraryPreload';
import { useOfflineCopy } from '../hooks/useOfflineCopy';

export function SessionEffects() {
  const { crashReporter } = useServices();
  usePushRegistration();
  usePushMessages();
  useReadMarks();
  useAttachmentSession();
  useSignOutCleanup();
  useUnfinishedDraftReminder();
  useSearchIndexPreload();
  useLibraryPreload();
  useThumbnailPrefetch();
  useOfflineCopy();

  useEffect(() => {
    crashReporter.loadClient();
  }, [crashReporter]);

  return null;
}
