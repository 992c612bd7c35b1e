import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useAsyncAction } from '../useAsyncAction';

/** The action that deletes the account, given `{ password }`, and then its traces on the device. */
export function useAccountDeletion() {
  const router = useRouter();
  const { authApi } = useServices();
  const { user } = useAccount();
  const { submissionController } = useQuoteCartActions();
  const { showToast } = useToast();

  return useAsyncAction(async ({ password }) => {
    await authApi.deleteAccount(password);
    submissionController.abandonSubmissions(user.uid);
    showToast(strings.account.deleted);
    router.dismissTo('/');
  });
}
