/** The progress and the failures of a `useImageUploads`. */
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../../i18n';
import { isolateText } from '../../../i18n/numbers';
import { isFileRefused } from '../../../services/createPhotoBatch';
import { useErrorReport } from '../../../state/errorReporting';
import {
  AppButton,
  AppText,
  Caption,
  Column,
  ErrorNotice,
  ProgressBar,
  RoundButton,
  Row,
} from '../../ui';

export function PhotoName({ photo, ...textProps }) {
  return (
    <AppText isVerbatim numberOfLines={2} {...textProps}>
      {isolateText(getPhotoName(photo))}
    </AppText>
  );
}

export function getPhotoName(photo) {
  return photo.fileName ?? strings.imageAdmin.unnamed;
}

const UPLOAD_TEXTS = {
  progress: strings.imageAdmin.progress,
  cancel: strings.imageAdmin.cancel,
  label: strings.imageAdmin.uploading,
};

export function UploadProgress({ progress, texts = UPLOAD_TEXTS, onCancel }) {
  if (!progress) return null;
  const { doneCount, totalCount } = progress;
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Caption>{texts.progress(doneCount, totalCount)}</Caption>
        </Column>
        <AppButton variant="text" isCompact label={texts.cancel} onPress={onCancel} />
      </Row>
      {/* The photo in transit counts as half, so that a single upload shows movement too. */}
      <ProgressBar label={texts.label} fraction={Math.min(1, (doneCount + 0.5) / totalCount)} />
    </Column>
  );
}

function UploadFailure({ photo, error, uploads }) {
  const styles = useThemedStyles(createStyles);
  useErrorReport(error);
  useAnnouncement(getErrorText(error));
  return (
    <View style={styles.failure}>
      <Column isFlexible align="flex-start">
        <Column role="alert" style={styles.message}>
          <PhotoName photo={photo} variant="label" />
          <AppText variant="caption" color="error">
            {getErrorText(error)}
          </AppText>
        </Column>
        {!isFileRefused(error) && (
          <AppButton
            variant="text"
            isCompact
            icon="refresh"
            label={strings.common.retry}
            isDisabled={uploads.progress !== null}
            onPress={() => uploads.retryUpload(photo)}
          />
        )}
      </Column>
      <RoundButton
        variant="plain"
        icon="close"
        color="muted"
        label={strings.common.removeNamed(getPhotoName(photo))}
        onPress={() => uploads.dismissFailure(photo)}
      />
    </View>
  );
}

export function UploadStatus({ uploads }) {
  return (
    <>
      <UploadProgress progress={uploads.progress} onCancel={uploads.cancelUploads} />
      <ErrorNotice error={uploads.selectionError} />
      {uploads.failures.map((failure) => (
        <UploadFailure key={failure.photo.uri} uploads={uploads} {...failure} />
      ))}
    </>
  );
}

const createStyles = ({ radii, spacing, tones }) =>
  StyleSheet.create({
    failure: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      padding: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: tones.error,
    },
    message: { alignSelf: 'stretch', paddingStart: spacing.sm, paddingVertical: spacing.xs },
  });
