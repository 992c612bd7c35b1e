/** Copies a request's customer, lines and prices to a new request, and opens it. */
import { getRequestContact } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { isolateLtr } from '../../../i18n/numbers';
import { OnlineButton, useConfirmation } from '../../ui';

export function CopyRequestButton({ request, style }) {
  const router = useRouter();
  const { requestActionsApi, submissionApi } = useServices();
  const { showToast, showError } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  // A retry reuses the id, so a lost reply creates no second copy.
  const [requestId] = useState(submissionApi.createRequestId);

  function openCopy({ number }) {
    showToast(strings.staffRequest.copied(isolateLtr(number)));
    router.replace(`/admin/requests/${requestId}`);
  }

  const copyAction = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: strings.staffRequest.copy,
      message: strings.staffRequest.copyMessage,
      confirmLabel: strings.staffRequest.copyConfirm,
    });
    if (isConfirmed)
      await requestActionsApi
        .createStaffRequest({ requestId, sourceRequestId: request.id })
        .then(openCopy, showError);
  });

  if (!getRequestContact(request)) return null;
  return (
    <>
      <OnlineButton
        variant="secondary"
        icon="copy-outline"
        label={strings.staffRequest.copy}
        isLoading={copyAction.isPending}
        onPress={copyAction.run}
        style={style}
      />
      {confirmationDialog}
    </>
  );
}
