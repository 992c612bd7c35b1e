/** The offers that await the customer's response. A start usually reads nothing for them. */
import { getCurrentResponse, isOfferExpired } from '@marmar/domain';
import { useCallback, useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useOfferCheckStore } from '../../context/NotificationsContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../state/useStoreSelector';
import { useSubscription } from '../../state/useSubscription';
import { useNow, useServerNow } from '../useNow';

const MAX_REQUEST_COUNT = 10;

/**
 * Returns `{ userId, notificationId }` when an offer may be pending, else null. Every offer and
 * extension has a notification, so an empty result holds until the next one.
 */
export function useDueOfferCheck() {
  const { profileResource, isStaff, isProfileLoading } = useAccount();
  const { value: lastCheck, isLoaded } = useStoreSelector(useOfferCheckStore());
  const profile = profileResource.data;
  if (!profile || !isLoaded || isProfileLoading || isStaff) return null;
  const notificationId = profile.latestNotification?.id;
  const isCurrent = lastCheck !== null && lastCheck.notificationId === notificationId;
  return isCurrent ? null : { userId: profile.id, notificationId };
}

/** Returns the requests with a valid, unanswered offer, newest first, and records an empty result. */
export function usePendingOffers({ userId, notificationId }) {
  const { requestApi } = useServices();
  const offerCheckStore = useOfferCheckStore();
  const { data: requests } = useSubscription(
    useCallback(
      (...listeners) =>
        requestApi.watchRequestPage(
          { userId, status: 'offer_sent' },
          { maxCount: MAX_REQUEST_COUNT },
          ...listeners,
        ),
      [requestApi, userId],
    ),
  );
  const selectPending = (nowMs) =>
    requests?.filter(
      (request) =>
        request.offer && !getCurrentResponse(request) && !isOfferExpired(request.offer, nowMs),
    );
  // Only the server's clock may end the check, since the device's can be ahead.
  const isEmpty = selectPending(useServerNow())?.length === 0;

  useEffect(() => {
    if (isEmpty) offerCheckStore.update(() => ({ notificationId }));
  }, [isEmpty, notificationId, offerCheckStore]);

  return selectPending(useNow()) ?? [];
}
