/** A confirmation dialog that works on the web too, where `Alert.alert` does nothing. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppButton } from './AppButton';
import { AppModal } from './AppModal';
import { AppText, Heading } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  onAnswer,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <AppModal aria-label={title} onRequestClose={() => onAnswer(false)}>
      <View dir="rtl" style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Heading>{title}</Heading>
          {Boolean(message) && <AppText color="muted">{message}</AppText>}
          <Row align="stretch" style={styles.actions}>
            <AppButton
              variant="secondary"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
            <AppButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </Row>
        </Card>
      </View>
    </AppModal>
  );
}

/**
 * `await confirmAction({ title, message, confirmLabel, isDestructive })` resolves to the answer.
 * The caller renders `confirmationDialog`; over a sheet, iOS requires it to be inside that sheet.
 */
export function useConfirmation() {
  const [dialogProps, setDialogProps] = useState(null);

  const confirmAction = (options) =>
    new Promise((resolve) => {
      function handleAnswer(isConfirmed) {
        setDialogProps(null);
        resolve(isConfirmed);
      }
      setDialogProps({ ...options, onAnswer: handleAnswer });
    });

  const confirmDiscard = () =>
    confirmAction({
      title: strings.common.discardTitle,
      message: strings.common.discardMessage,
      confirmLabel: strings.common.discardConfirm,
      cancelLabel: strings.common.keepEditing,
      isDestructive: true,
    });

  return {
    confirmAction,
    confirmDiscard,
    confirmationDialog: dialogProps && <ConfirmationDialog {...dialogProps} />,
  };
}

const createStyles = ({ colors, maxWidths, radii, spacing }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.md,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: maxWidths.dialog,
      padding: spacing.lg,
      borderRadius: radii.xl,
    },
    actions: { marginTop: spacing.sm },
    button: { flex: 1 },
  });
