/** The outcome of a `useTextureBatch` so far, and its next step. */
import { useAppTheme } from '../../../context/ThemeContext';
import { useGoBack } from '../../../hooks/navigation/useGoBack';
import { strings } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import { ActionBar, AppButton, Column, Notice, OnlineButton } from '../../ui';
import { UploadProgress } from '../editing/UploadStatus';

const PROGRESS_TEXTS = {
  progress: strings.textureAdmin.progress,
  cancel: strings.textureAdmin.cancel,
  label: strings.textureAdmin.rendering,
};

const formatProductCount = (count) => formatCount(count, strings.counts.product);

export function TextureBatchActions({ batch }) {
  const { spacing } = useAppTheme();
  const goBack = useGoBack('/admin/products');
  const { progress, pendingCount, savedCount, failedCount } = batch;
  if (progress) {
    return (
      <ActionBar>
        <Column style={{ padding: spacing.sm }}>
          <UploadProgress
            progress={progress}
            texts={PROGRESS_TEXTS}
            onCancel={batch.cancelSaving}
          />
        </Column>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {savedCount > 0 && (
        <Notice
          isAlert
          tone="success"
          message={strings.textureAdmin.readyCount(formatProductCount(savedCount))}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="error"
          message={strings.textureAdmin.failedCount(formatProductCount(failedCount))}
        />
      )}
      {pendingCount > 0 ? (
        <OnlineButton
          label={
            failedCount === pendingCount
              ? strings.common.retry
              : strings.textureAdmin.start(pendingCount)
          }
          onPress={batch.startSaving}
        />
      ) : (
        <AppButton variant="secondary" label={strings.productAdmin.backToList} onPress={goBack} />
      )}
    </ActionBar>
  );
}
