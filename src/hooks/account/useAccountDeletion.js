import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { listUnsentAttachmentIds } from '../../utils/quoteCart/attachments';
import { useAccountAction } from './useAccountAction';

/** The action that deletes the account, given `{ password }`, and then its traces on the device. */
export function useAccountDeletion() {
  const router = useRouter();
  const { attachmentApi, authApi } = useServices();
  const { user } = useAccount();
  const { cartStore, submissionController } = useQuoteCartActions();
  const { showToast } = useToast();

  function completeDeletion() {
    submissionController.abandonSubmissions(user.uid);
    showToast(strings.account.deleted);
    router.dismissTo('/');
  }

  return useAccountAction(async ({ password }) => {
    // The server erases files by their uploader, which a file uploaded before sign-in lacks.
    const attachmentIds = listUnsentAttachmentIds(cartStore.getState().value);
    await Promise.all(attachmentIds.map((id) => attachmentApi.claimAttachment(id)));
    await authApi.deleteAccount(password, completeDeletion);
  });
}
