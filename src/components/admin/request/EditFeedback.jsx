/** The autosave state of a session's `field`, and what colleagues changed in it. */
import { useIsOnline } from '../../../context/ConnectivityContext';
import { getErrorText, strings } from '../../../i18n';
import { formatEditValue } from '../../../i18n/editText';
import { useErrorReport } from '../../../state/errorReporting';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { describeDraftValue } from '../../../utils/offer/describeDraftValue';
import { AppIcon, Caption, Notice, RoundButton, Row } from '../../ui';
import { ConflictCard } from '../editing/ConflictCard';
import { DifferenceCard } from '../editing/DifferenceCard';

const VALUE_DESCRIBERS = {
  internalNote: (note) => ({ text: formatEditValue(note) }),
  offerDraft: describeDraftValue,
};

const isExtendedNote = ({ ownVersion, otherVersion }) =>
  typeof ownVersion === 'string' && otherVersion.includes(ownVersion.trim());

/** Returns null for an empty list, so that a keystroke renders no notice. */
const useDifferences = (session, listName, field) =>
  useStoreSelector(session.store, (state) =>
    state[listName][field].length > 0 ? state[listName][field] : null,
  );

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

export function ColleagueChangeNotice({ session, field }) {
  const differences = useDifferences(session, 'replacements', field);
  if (!differences || differences.every(isExtendedNote)) return null;
  return (
    <DifferenceCard
      title={strings.edits.replacedTitle}
      titleEnd={
        <RoundButton
          variant="plain"
          icon="close"
          color="muted"
          label={strings.edits.dismiss}
          onPress={() => session.dismissReplacements(field)}
        />
      }
      differences={differences}
      describeValue={VALUE_DESCRIBERS[field]}
      versionLabels={strings.edits.replacedVersions}
    />
  );
}

function SaveErrorNotice({ session, field }) {
  const isOnline = useIsOnline();
  const error = useStoreSelector(
    session.store,
    ({ statuses, errors }) => statuses[field] === 'saving' && errors[field],
  );
  useErrorReport(error);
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

function joinNotes(session, [{ path, ownVersion, otherVersion }]) {
  session.editField('internalNote', `${otherVersion}\n${ownVersion}`.trim());
  session.resolveConflicts('internalNote', [path], true);
}

export function EditNotices({ session, field }) {
  const conflicts = useDifferences(session, 'conflicts', field);
  if (conflicts) {
    return (
      <ConflictCard
        title={strings.edits.conflictTitle}
        conflicts={conflicts}
        describeValue={VALUE_DESCRIBERS[field]}
        onResolve={(paths, isOwnKept) => session.resolveConflicts(field, paths, isOwnKept)}
        onKeepBoth={field === 'internalNote' && (() => joinNotes(session, conflicts))}
      />
    );
  }
  return (
    <>
      <ColleagueChangeNotice session={session} field={field} />
      <SaveErrorNotice session={session} field={field} />
    </>
  );
}
