/** A confirmation dialog that works on the web too, where `Alert.alert` does nothing. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppButton } from './AppButton';
import { AppText, Heading } from './AppText';
import { Dialog } from './Dialog';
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
    <Dialog label={title} onRequestClose={() => onAnswer(false)}>
      <Heading>{title}</Heading>
      {Boolean(message) && <AppText color="muted">{message}</AppText>}
      <Row isWrapping align="stretch" style={styles.actions}>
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
    </Dialog>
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

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    actions: { marginTop: spacing.sm },
    button: { flexGrow: 1, flexShrink: 1 },
  });
