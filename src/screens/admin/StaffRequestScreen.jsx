/** Loads a request, its staff-only document and its list prices. */
import { useLocalSearchParams, useRouter } from 'expo-router';

import { INBOX_HREF } from '../../components/admin/adminSections';
import { StaffRequest } from '../../components/admin/request/StaffRequest';
import { AsyncContent, EmptyState, Screen } from '../../components/ui';
import { useRequestSession } from '../../context/RequestSessionContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { useDefaultOfferDraft } from '../../hooks/offers/useDefaultOfferDraft';
import { useRequest } from '../../hooks/requests/useRequest';
import { strings } from '../../i18n';

/** The loading, offline or error state of `resource`, or not found when it loaded without data. */
function RequestFallback({ title = strings.requests.detailTitle, resource }) {
  const router = useRouter();
  const isWide = useIsWideLayout();
  return (
    <Screen title={title} backHref={isWide ? undefined : INBOX_HREF} width="wide">
      <AsyncContent resource={resource}>
        {() => (
          <EmptyState
            icon="search-outline"
            title={strings.staffRequest.notFound}
            action={{
              label: strings.dashboard.backToInbox,
              onPress: () => router.dismissTo(INBOX_HREF),
            }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

function LoadedRequest({ request }) {
  const defaultDraft = useDefaultOfferDraft(request);
  const session = useRequestSession(request, defaultDraft.data?.draft);

  const pendingResource = [defaultDraft, session].find(({ data }) => !data);
  if (pendingResource) return <RequestFallback title={request.number} resource={pendingResource} />;
  return (
    <StaffRequest
      request={request}
      session={session.data}
      servicePrices={defaultDraft.data.servicePrices}
    />
  );
}

export function StaffRequestScreen() {
  const { id } = useLocalSearchParams();
  const request = useRequest(id);
  if (!request.data) return <RequestFallback resource={request} />;
  return <LoadedRequest key={id} request={request.data} />;
}
