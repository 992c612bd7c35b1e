/** The loading, offline and error states of remote data. */
import { useIsOnline } from '../../context/ConnectivityContext';
import { useFirstViewHandover } from '../../hooks/useFirstViewHandover';
import { getErrorText, strings } from '../../i18n';
import { useErrorReport } from '../../state/errorReporting';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** `resource` has the shape that `useSubscription` returns; `children(data)` renders the content. */
export function AsyncContent({
  resource,
  skeleton = <SkeletonList />,
  offlineHint = strings.common.offlineHint,
  children,
}) {
  const isOnline = useIsOnline();
  const { data, error, isLoading, retry } = resource;
  useErrorReport(error);
  useFirstViewHandover(Boolean(error) || !isOnline);
  if (!isLoading && !error) return children(data);
  const retryAction = { label: strings.common.retry, onPress: retry };
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={strings.common.offline}
        hint={offlineHint}
        action={retryAction}
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={strings.common.loadFailed}
      hint={getErrorText(error)}
      action={retryAction}
    />
  );
}
