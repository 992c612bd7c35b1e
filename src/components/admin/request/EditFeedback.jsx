/** The autosave state of a session's `field`, and the choice between two versions in a conflict. */
import { useIsOnline } from '../../../context/ConnectivityContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getErrorText, strings } from '../../../i18n';
import { useErrorReport } from '../../../state/errorReporting';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { AppButton, AppIcon, AppText, Caption, Card, Column, Notice, Row } from '../../ui';

export function SaveIndicator({ session, field }) {
  const status = useStoreSelector(
    session.store,
    ({ statuses, errors }) => !errors[field] && statuses[field],
  );
  const statusText = strings.staffRequest.saveStates[status];
  if (!statusText) return null;
  return (
    <Row gap="xs">
      <AppIcon
        name={status === 'saved' ? 'cloud-done-outline' : 'cloud-upload-outline'}
        size={16}
        color="muted"
      />
      <Caption>{statusText}</Caption>
    </Row>
  );
}

function ConflictNotice({ session, field, describeValue }) {
  const { colors, tones } = useAppTheme();
  const serverValue = useStoreSelector(session.store, ({ internal }) => internal[field]);
  useAnnouncement(strings.staffRequest.conflictTitle);
  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } };
  return (
    <Card style={{ backgroundColor: tones.warning, borderColor: colors.warning }}>
      <Column role="alert">
        <AppText variant="strong" color="warning">
          {strings.staffRequest.conflictTitle}
        </AppText>
        <AppText variant="caption">{strings.staffRequest.conflictHint}</AppText>
        <AppText variant="label" isVerbatim={typeof serverValue === 'string'} selectable>
          {serverValue ? describeValue(serverValue) : strings.staffRequest.emptyVersion}
        </AppText>
      </Column>
      <Row isWrapping>
        <AppButton
          {...buttonProps}
          label={strings.staffRequest.keepMine}
          onPress={() => session.keepEdit(field)}
        />
        <AppButton
          {...buttonProps}
          label={strings.staffRequest.takeTheirs}
          onPress={() => session.discardEdit(field)}
        />
      </Row>
    </Card>
  );
}

/** `describeValue` turns the colleague's version into text. */
export function AutosaveErrorNotice({ session, field, describeValue = String }) {
  const isOnline = useIsOnline();
  const isInConflict = useStoreSelector(
    session.store,
    ({ statuses }) => statuses[field] === 'conflict',
  );
  const error = useStoreSelector(
    session.store,
    ({ statuses, errors }) => statuses[field] === 'saving' && errors[field],
  );
  useErrorReport(error);
  if (isInConflict)
    return <ConflictNotice session={session} field={field} describeValue={describeValue} />;
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      isAlert
      message={strings.staffRequest.savedOnDevice(
        isOnline ? getErrorText(error) : strings.staffRequest.awaitingConnection,
      )}
      action={isOnline && { label: strings.common.retry, onPress: session.saveEdits }}
    />
  );
}
