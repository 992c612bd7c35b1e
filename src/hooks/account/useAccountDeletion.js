import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useAccountAction } from './useAccountAction';

/** The action that deletes the account, given `{ password }`, and then its traces on the device. */
export function useAccountDeletion() {
  const router = useRouter();
  const { authApi } = useServices();
  const { user } = useAccount();
  const { submissionController } = useQuoteCartActions();
  const { showToast } = useToast();

  function completeDeletion() {
    submissionController.abandonSubmissions(user.uid);
    showToast(strings.account.deleted);
    router.dismissTo('/');
  }

  return useAccountAction(({ password }) => authApi.deleteAccount(password, completeDeletion));
}
