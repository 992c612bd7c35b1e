/** The outcome of a bulk upload so far, and its next step. */
import { strings } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import { isUploadable } from '../../../services/createPhotoBatch';
import { Notice } from '../../ui';
import { BatchActionBar } from '../editing/BatchActionBar';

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
  const uploadableEntries = entries.filter(isUploadable);
  const isRetry = uploadableEntries.every((entry) => entry.error);
  const startAction = uploadableEntries.length > 0 && {
    icon: 'cloud-upload-outline',
    label: isRetry ? strings.common.retry : strings.photoUpload.start(uploadableEntries.length),
    onPress: onStart,
  };
  return (
    <BatchActionBar progress={progress} startAction={startAction} onCancel={onCancel}>
      {SUMMARIES.map(({ tone, includesEntry, formatMessage }) => {
        const entryCount = entries.filter(includesEntry).length;
        const message = formatMessage(formatCount(entryCount, strings.counts.image));
        return entryCount > 0 && <Notice key={tone} isAlert tone={tone} message={message} />;
      })}
    </BatchActionBar>
  );
}
