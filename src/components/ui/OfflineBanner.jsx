import { useIsCatalogKnown } from '../../context/CatalogContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { strings } from '../../i18n';
import { Notice } from './Notice';

export function OfflineBanner() {
  const isCatalogKnown = useIsCatalogKnown();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      isAlert
      message={
        isCatalogKnown ? strings.common.offlineBanner : strings.common.firstStartOfflineBanner
      }
    />
  );
}
