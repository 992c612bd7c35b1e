import { ActivityIndicator } from 'react-native';

import { useLineDraftStores } from '../context/LineDraftsContext';
import { useDeferredChunk } from '../context/ServicesContext';
import { useAppTheme } from '../context/ThemeContext';
import { strings } from '../i18n';
import { useStoreSelector } from '../state/useStoreSelector';
import { AppButton, AsyncContent, Caption, Dialog } from './ui';

function LoadingDialog({ onClose }) {
  const { colors } = useAppTheme();
  const { loadError, startDeferredLoad } = useDeferredChunk();
  return (
    <Dialog label={strings.common.loading} onRequestClose={onClose}>
      <AsyncContent
        resource={{ isLoading: true, error: loadError, retry: startDeferredLoad }}
        skeleton={
          <>
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <Caption align="center">{strings.common.loading}</Caption>
          </>
        }
      />
      <AppButton variant="text" label={strings.common.cancel} onPress={onClose} />
    </Dialog>
  );
}

/**
 * Renders the export `componentName` of deferredComponents.js with the other props. A dialog stands
 * in for it during the download, so that the tap which opened it is not lost.
 */
export function DeferredModal({ componentName, ...modalProps }) {
  const { components } = useDeferredChunk();
  // The drafts are read after `components` arrives, and a line sheet restores one as it mounts.
  const isReady = useStoreSelector(useLineDraftStores().draftStore, (state) => state.isLoaded);
  if (!isReady) return <LoadingDialog onClose={modalProps.onClose} />;
  const LoadedModal = components[componentName];
  return <LoadedModal {...modalProps} />;
}
