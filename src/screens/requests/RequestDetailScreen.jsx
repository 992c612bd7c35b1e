/** One of the customer's own requests. */
import { getDisplayStatus } from '@marmar/domain';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import { SignInInvitation } from '../../components/account/SignInInvitation';
import { CustomerRequest } from '../../components/requests/CustomerRequest';
import { StatusTag } from '../../components/requests/StatusTag';
import { AsyncContent, EmptyState, Screen, SkeletonList } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useRequest } from '../../hooks/requests/useRequest';
import { strings } from '../../i18n';

export function RequestDetailScreen() {
  const router = useRouter();
  const { id } = useLocalSearchParams();
  const { user, isUserLoading } = useAccount();
  const resource = useRequest(id);
  const request = resource.data;

  function renderContent() {
    if (!user && !isUserLoading) {
      return (
        <SignInInvitation
          icon="receipt-outline"
          title={strings.requests.signInTitle}
          hint={strings.requests.signInHint}
          returnTo={`/request/${id}`}
        />
      );
    }
    // The rules deny a missing request and another customer's alike.
    if (request === null || resource.error?.code === 'permission-denied') {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={strings.requests.accessDeniedTitle}
          hint={strings.requests.accessDeniedHint}
          action={{
            label: strings.requests.goToMyRequests,
            onPress: () => router.dismissTo('/requests'),
          }}
        />
      );
    }
    return (
      <AsyncContent resource={resource} skeleton={<SkeletonList rowCount={3} rowHeight={168} />}>
        {() => <CustomerRequest request={request} />}
      </AsyncContent>
    );
  }

  // Only staff can read a request that is not their own.
  if (request && request.userId !== user.uid) return <Redirect href={`/admin/requests/${id}`} />;
  return (
    <Screen
      title={request?.number ?? strings.requests.detailTitle}
      backHref="/requests"
      headerEnd={request && <StatusTag status={getDisplayStatus(request)} />}
    >
      {renderContent()}
    </Screen>
  );
}
