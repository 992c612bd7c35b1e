/** A file of a numbered request. A press downloads and opens it. `children` are further buttons. */
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppIcon, Column, PressableScale, Row } from '../ui';
import { FileSummary } from './FileSummary';

export function StoredAttachment({ requestId, attachment, children }) {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { attachmentApi, attachmentFiles } = useServices();
  const { showError } = useToast();
  const openAction = useAsyncAction(() =>
    attachmentApi
      .getAttachment({ requestId, attachmentId: attachment.id })
      .then(attachmentFiles.openFile)
      .catch(showError),
  );
  return (
    <Row role="listitem" gap="none">
      <Column isFlexible>
        <PressableScale
          aria-label={strings.attachments.open(attachment.fileName)}
          aria-busy={openAction.isPending}
          onPress={openAction.run}
          style={styles.button}
        >
          <FileSummary
            file={attachment}
            detail={attachment.isAddedByStaff && strings.attachments.addedByStaff}
          />
          {openAction.isPending ? (
            <ActivityIndicator color={colors.primary} aria-label={strings.common.loading} />
          ) : (
            <AppIcon name="download-outline" color="primary" />
          )}
        </PressableScale>
      </Column>
      {children}
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.gutter,
      outlineOffset: -2,
    },
  });
