/** Lets the owner cancel a request that staff have not started on. */
import { getAllowedStatuses } from '@marmar/domain';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useObservedAction } from '../../hooks/useObservedAction';
import { strings } from '../../i18n';
import { OnlineButton, useConfirmation } from '../ui';
import { createCancelConfirmation } from './createCancelConfirmation';

export function CancelRequestButton({ request }) {
  const { requestActionsApi } = useServices();
  const { showToast, showError } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  // The server checks the status itself, and a revision check would also refuse after an assignment.
  const cancelAction = useObservedAction(
    () => requestActionsApi.changeRequestStatus({ requestId: request.id, status: 'cancelled' }),
    {
      isStored: () => request.status === 'cancelled',
      onSuccess: () => showToast(strings.requests.cancelled),
      onError: showError,
    },
  );

  async function cancelRequest() {
    const isConfirmed = await confirmAction(
      createCancelConfirmation(request, strings.requests.cancelMessage),
    );
    if (isConfirmed) await cancelAction.run();
  }

  return (
    <>
      {getAllowedStatuses(request, 'customer').includes('cancelled') && (
        <OnlineButton
          variant="danger"
          label={strings.requests.cancel}
          isLoading={cancelAction.isPending}
          onPress={cancelRequest}
        />
      )}
      {confirmationDialog}
    </>
  );
}
