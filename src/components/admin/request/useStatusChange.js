import { isRevisionStep } from '@marmar/domain';

import { useObservedAction } from '../../../hooks/useObservedAction';
import { strings } from '../../../i18n';
import { createCancelConfirmation } from '../../requests/createCancelConfirmation';
import { useConfirmation } from '../../ui';
import { addAcceptanceWarning } from './addAcceptanceWarning';

function getConfirmation(request, status) {
  if (status === 'cancelled') {
    const message = addAcceptanceWarning(strings.staffRequest.finalHint, request);
    return createCancelConfirmation(request, message);
  }
  if (!isRevisionStep(request.status, status)) return null;
  return {
    title: strings.staffRequest.reviseTitle,
    message: addAcceptanceWarning(strings.staffRequest.reviseMessage, request),
    confirmLabel: strings.staffRequest.revise,
  };
}

/**
 * `run({ status, saleOutcome?, expectedRevision })` asks first when the change cannot be undone. It
 * resolves to false when the call fails.
 */
export function useStatusChange({ request, session, onChanged }) {
  const { confirmAction, confirmationDialog } = useConfirmation();
  const action = useObservedAction(session.changeStatus, {
    isStored: ({ status }) => request.status === status,
    onSuccess: () => onChanged?.(),
  });

  async function run(data) {
    const confirmation = getConfirmation(request, data.status);
    if (confirmation && !(await confirmAction(confirmation))) return true;
    return action.run(data);
  }

  return { ...action, run, confirmationDialog };
}
