/** Shows who handles a request, and opens the list of colleagues to change that. */
import { isFinalStatus } from '@marmar/domain';
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/ConnectivityContext';
import { useToast } from '../../../context/ToastContext';
import { useStaffNames, useStaffProfiles } from '../../../hooks/dashboard/useStaffProfiles';
import { useObservedAction } from '../../../hooks/useObservedAction';
import { strings } from '../../../i18n';
import { ChoiceField } from '../../form';
import { Sheet } from '../../sheet';
import { AsyncContent, Chip } from '../../ui';

export function AssigneeChip({ request, session }) {
  const { user } = useAccount();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const staff = useStaffProfiles();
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
  const options = [
    { value: user.uid, label: strings.staffRequest.me },
    { value: '', label: strings.staffRequest.unassigned },
    ...(staff.data ?? [])
      .filter(({ id }) => id !== user.uid)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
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
        <Sheet title={strings.staffRequest.assignTitle} onClose={() => setExpectedRevision(null)}>
          <AsyncContent resource={staff}>
            {() => (
              <ChoiceField
                label={strings.staffRequest.assignTitle}
                isLabelHidden
                options={options}
                value={selectedId}
                onChange={assignAction.run}
              />
            )}
          </AsyncContent>
        </Sheet>
      )}
    </>
  );
}
