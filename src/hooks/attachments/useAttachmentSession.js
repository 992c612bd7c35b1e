import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';

/** Tells the uploader of each sign-in, sign-out and reconnection. */
export function useAttachmentSession() {
  const { attachmentUploader } = useServices();
  const userId = useAccount().user?.uid ?? null;
  const isOnline = useIsOnline();
  useEffect(() => attachmentUploader.switchUser(userId), [attachmentUploader, userId]);
  useEffect(() => {
    if (isOnline) attachmentUploader.retryUploads('unreachable');
  }, [attachmentUploader, isOnline]);
}
