import { DomainError } from '@marmar/domain';

import { useOfferCheckStore } from '../../context/NotificationsContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { formatRequestCount } from '../../i18n/format';
import { removeGuestRequests } from '../../utils/quoteCart/guestRequests';
import { useAsyncAction } from '../useAsyncAction';

/** `run(guestRequests)` moves them to the account. A refused one stays listed and sets `error`. */
export function useRequestClaim() {
  const { submissionApi } = useServices();
  const { cartStore } = useQuoteCartActions();
  const offerCheckStore = useOfferCheckStore();
  const { showToast } = useToast();

  return useAsyncAction(async (guestRequests) => {
    const claims = guestRequests.map(({ id, claimToken }) => ({ requestId: id, claimToken }));
    const { claimedIds, refusals } = await submissionApi.claimRequests({ claims });
    cartStore.update((quoteCart) => removeGuestRequests(quoteCart, claimedIds));
    // A claimed request may have an offer, of which the account was never notified.
    offerCheckStore.update(() => null);
    showToast(strings.guestRequests.claimed(formatRequestCount(claimedIds.length)));
    const [refusal] = refusals;
    if (refusal)
      throw new DomainError(refusal.errorCode, `claim of ${refusal.requestId} is refused`);
  });
}
