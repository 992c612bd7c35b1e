import { useIsOnline } from '../../context/ConnectivityContext';
import { strings } from '../../i18n';
import { Notice } from './Notice';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      isAlert
      message={strings.common.offlineBanner}
    />
  );
}
