/** The requests sent from this device as a guest, and the signed-in customer's, newest first. */
import { useMemo } from 'react';

import { SignInInvitation } from '../../components/account/SignInInvitation';
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { GuestRequests } from '../../components/requests/GuestRequests';
import { PagedList } from '../../components/requests/PagedList';
import { RequestCard } from '../../components/requests/RequestCard';
import { Column, Screen, SectionHeader, useScreenContentStyle } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsQuoteCartLoaded, useQuoteCart } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n';
import { usePagedSubscription } from '../../state/usePagedSubscription';

export function MyRequestsScreen() {
  const { requestApi } = useServices();
  const { user, isUserLoading } = useAccount();
  const userId = user?.uid;
  const watchPage = useMemo(
    () =>
      userId ? (...parameters) => requestApi.watchRequestPage({ userId }, ...parameters) : null,
    [requestApi, userId],
  );
  const resource = usePagedSubscription(watchPage);
  const contentStyle = useScreenContentStyle({ isTab: true });
  const nowMs = useNow();
  const guestRequests = useQuoteCart((quoteCart) => quoteCart.guestRequests);
  const hasGuestRequests = useIsQuoteCartLoaded() && guestRequests.length > 0;

  if (!user && !isUserLoading) {
    return (
      <Screen isTab title={strings.tabs.requests}>
        {hasGuestRequests ? (
          <GuestRequests guestRequests={guestRequests} />
        ) : (
          <SignInInvitation
            icon="receipt-outline"
            title={strings.checkout.trackingNeedsAccount}
            hint={strings.requests.guestHint}
            returnTo="/requests"
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen isTab isScrollable={false} title={strings.tabs.requests}>
      <PagedList
        resource={resource}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => <RequestCard request={item} nowMs={nowMs} />}
        ListHeaderComponent={
          hasGuestRequests ? (
            <Column gap="md">
              <GuestRequests guestRequests={guestRequests} />
              {resource.data?.length > 0 && (
                <SectionHeader title={strings.guestRequests.accountTitle} />
              )}
            </Column>
          ) : null
        }
        emptyState={
          !hasGuestRequests && (
            <BrowsePrompt
              isTab
              icon="receipt-outline"
              title={strings.requests.emptyTitle}
              hint={strings.requests.emptyHint}
            />
          )
        }
      />
    </Screen>
  );
}
