/** The outcome of a bulk upload so far, and its next step. */
import { useAppTheme } from '../../../context/ThemeContext';
import { useGoBack } from '../../../hooks/navigation/useGoBack';
import { strings } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import { isUploadable } from '../../../services/createPhotoBatch';
import { ActionBar, AppButton, Column, Notice, OnlineButton } from '../../ui';
import { UploadProgress } from '../editing/UploadStatus';

const SUMMARIES = [
  {
    tone: 'success',
    includesEntry: (entry) => entry.isAttached,
    formatMessage: strings.photoUpload.uploadedCount,
  },
  {
    tone: 'error',
    includesEntry: (entry) => entry.error,
    formatMessage: strings.photoUpload.failedCount,
  },
  {
    tone: 'warning',
    includesEntry: (entry) => !entry.productId,
    formatMessage: strings.photoUpload.unassignedHint,
  },
];

export function PhotoBatchActions({ entries, progress, onStart, onCancel }) {
  const { spacing } = useAppTheme();
  const goBack = useGoBack('/admin/products');
  const uploadableEntries = entries.filter(isUploadable);
  if (progress) {
    return (
      <ActionBar>
        <Column style={{ padding: spacing.sm }}>
          <UploadProgress progress={progress} onCancel={onCancel} />
        </Column>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {SUMMARIES.map(({ tone, includesEntry, formatMessage }) => {
        const entryCount = entries.filter(includesEntry).length;
        const message = formatMessage(formatCount(entryCount, strings.counts.image));
        return entryCount > 0 && <Notice key={tone} isAlert tone={tone} message={message} />;
      })}
      {uploadableEntries.length > 0 ? (
        <OnlineButton
          icon="cloud-upload-outline"
          label={
            uploadableEntries.every((entry) => entry.error)
              ? strings.common.retry
              : strings.photoUpload.start(uploadableEntries.length)
          }
          onPress={onStart}
        />
      ) : (
        <AppButton variant="secondary" label={strings.productAdmin.backToList} onPress={goBack} />
      )}
    </ActionBar>
  );
}
