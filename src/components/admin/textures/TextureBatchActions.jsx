/** The outcome of a `useTextureBatch` so far, and its next step. */
import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { Notice } from '../../ui';
import { BatchActionBar } from '../editing/BatchActionBar';

const PROGRESS_TEXTS = {
  progress: strings.textureAdmin.progress,
  cancel: strings.textureAdmin.cancel,
  label: strings.textureAdmin.rendering,
};

export function TextureBatchActions({ batch }) {
  const { progress, pendingCount, savedCount, failedCount } = batch;
  const startAction = pendingCount > 0 && {
    label:
      failedCount === pendingCount
        ? strings.common.retry
        : strings.textureAdmin.start(pendingCount),
    onPress: batch.startSaving,
  };
  return (
    <BatchActionBar
      progress={progress}
      texts={PROGRESS_TEXTS}
      startAction={startAction}
      onCancel={batch.cancelSaving}
    >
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
    </BatchActionBar>
  );
}
