import { getCurrentResponse } from '@marmar/domain';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';

const MAX_REQUEST_COUNT = 10;

/**
 * The customer's latest requests whose offer has no response, expired or not. It reads only requests
 * in offer_sent, and nothing for a guest or staff.
 */
export function useUnansweredOffers() {
  const { requestApi } = useServices();
  const profile = useAccount().profileResource.data;
  const userId = profile?.role === 'customer' ? profile.id : null;
  const subscribe = useMemo(
    () =>
      userId &&
      ((...listeners) =>
        requestApi.watchRequestPage(
          { userId, status: 'offer_sent' },
          { maxCount: MAX_REQUEST_COUNT },
          ...listeners,
        )),
    [requestApi, userId],
  );
  const { data: requests = [] } = useSubscription(subscribe);
  return requests.filter((request) => request.offer && !getCurrentResponse(request));
}
