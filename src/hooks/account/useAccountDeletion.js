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
  const { cartStore } = useQuoteCartActions();
  const { showToast } = useToast();

  return useAsyncAction(async ({ password }) => {
    await authApi.deleteAccount(password);
    // A rejected guest submission holds what was typed before sign-in. A pending one must be sent.
    const isKept = ({ userId, phase }) =>
      userId === null ? phase === 'pending' : userId !== user.uid;
    await cartStore.update((cart) => ({ ...cart, submissions: cart.submissions.filter(isKept) }));
    showToast(strings.account.deleted);
    router.dismissTo('/');
  });
}
