import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';

/** Tells the uploader of each sign-in and sign-out. */
export function useAttachmentSession() {
  const { attachmentUploader } = useServices();
  const userId = useAccount().user?.uid ?? null;
  useEffect(() => attachmentUploader.switchUser(userId), [attachmentUploader, userId]);
}
