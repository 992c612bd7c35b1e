import { isRevisionStep } from '@marmar/domain';

import { useObservedAction } from '../../../hooks/useObservedAction';
import { strings } from '../../../i18n';
import { isolateLtr } from '../../../i18n/numbers';
import { useConfirmation } from '../../ui';
import { addAcceptanceWarning } from './addAcceptanceWarning';

function getConfirmation(request, status) {
  if (status === 'cancelled') {
    return {
      title: strings.requests.cancelTitle(isolateLtr(request.number)),
      message: addAcceptanceWarning(strings.staffRequest.finalHint, request),
      confirmLabel: strings.requests.cancel,
      isDestructive: true,
    };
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
