/** Shows who handles a request, and opens the list of colleagues to change that. */
import { isFinalStatus } from '@marmar/domain';
import { useState } from 'react';

import { useIsOnline } from '../../../context/ConnectivityContext';
import { useToast } from '../../../context/ToastContext';
import { useStaffNames } from '../../../hooks/dashboard/useStaffProfiles';
import { useObservedAction } from '../../../hooks/useObservedAction';
import { strings } from '../../../i18n';
import { Chip } from '../../ui';
import { AssigneeSheet } from './AssigneeSheet';

export function AssigneeChip({ request, session }) {
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const getStaffName = useStaffNames(strings.staffRequest.me);
  // The request's revision when the sheet opened; null while it is closed.
  const [expectedRevision, setExpectedRevision] = useState(null);
  const selectedId = request.assigneeId ?? '';
  const assignAction = useObservedAction(
    (assigneeId) => {
      setExpectedRevision(null);
      return session.assignRequest({ assigneeId: assigneeId || null, expectedRevision });
    },
    { isStored: (assigneeId) => assigneeId === selectedId, onError: showError },
  );
  const assigneeName = selectedId ? getStaffName(selectedId) : strings.staffRequest.unassigned;

  return (
    <>
      <Chip
        label={strings.staffRequest.assignee(assigneeName)}
        endIcon="chevron-down"
        isDisabled={!isOnline || assignAction.isPending || isFinalStatus(request.status)}
        onPress={() => setExpectedRevision(request.revision)}
      />
      {expectedRevision !== null && (
        <AssigneeSheet
          title={strings.staffRequest.assignTitle}
          selectedId={selectedId}
          onSelect={assignAction.run}
          onClose={() => setExpectedRevision(null)}
        />
      )}
    </>
  );
}
