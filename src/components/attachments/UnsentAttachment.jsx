/** A picked file with its progress or its failure, and the action that resolves that failure. */
import { usePathname, useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../i18n';
import { useErrorReport } from '../../state/errorReporting';
import { useStoreSelector } from '../../state/useStoreSelector';
import { AppButton, AppText, Column, ProgressBar, RoundButton, Row } from '../ui';
import { FileSummary } from './FileSummary';

// With these codes, sending the same bytes again cannot succeed.
const FILE_ERROR_PATTERN = /^(attachment|image)-/;
// With these, the file is acceptable, but neither the app nor the server has its bytes.
const MISSING_FILE_PATTERN = /^attachment-(interrupted|expired|unreadable)$/;

function AttachmentProgress({ uploadId }) {
  const { fractionsByUploadId } = useServices().attachmentUploader;
  const fraction = useStoreSelector(fractionsByUploadId, (fractions) => fractions[uploadId]);
  return <ProgressBar label={strings.attachments.uploading} fraction={fraction} />;
}

function AttachmentFailure({ file, error, onPickAgain }) {
  const router = useRouter();
  const pathname = usePathname();
  const { startUpload } = useServices().attachmentUploader;
  useErrorReport(error);
  useAnnouncement(getErrorText(error));

  let action = { label: strings.common.retry, onPress: () => startUpload(file) };
  if (error.code === 'guest-upload-limit') {
    const openSignIn = () => router.navigate(`/account/sign-in?returnTo=${pathname}`);
    action = { label: strings.common.signIn, onPress: openSignIn };
  } else if (MISSING_FILE_PATTERN.test(error.code)) {
    action = { label: strings.attachments.pickAgain, onPress: onPickAgain };
  } else if (FILE_ERROR_PATTERN.test(error.code)) {
    action = { label: strings.attachments.pickOther, onPress: onPickAgain };
  }
  return (
    <Column gap="xs" align="flex-start">
      <AppText role="alert" variant="caption" color="error">
        {getErrorText(error)}
      </AppText>
      <AppButton variant="secondary" isCompact {...action} />
    </Column>
  );
}

export function UnsentAttachment({ attachment, file, isUploading, error, onPickAgain, onRemove }) {
  const styles = useThemedStyles(createStyles);
  const { uploadId, fileName } = attachment;
  const statusText = isUploading ? strings.attachments.uploading : strings.common.uploaded;
  return (
    <Row role="listitem" gap="xs" align="flex-start" style={styles.row}>
      <FileSummary
        file={attachment}
        detail={!error && statusText}
        tone={error ? 'error' : undefined}
      >
        {isUploading && <AttachmentProgress uploadId={uploadId} />}
        {error && <AttachmentFailure file={file} error={error} onPickAgain={onPickAgain} />}
      </FileSummary>
      <RoundButton
        variant="plain"
        icon="close"
        color="muted"
        label={
          isUploading
            ? strings.attachments.cancelUpload(fileName)
            : strings.common.removeNamed(fileName)
        }
        onPress={onRemove}
      />
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { paddingVertical: spacing.gutter, paddingStart: spacing.gutter, paddingEnd: spacing.xs },
  });
