/** Copies a request to a new one and opens that. The copy of an open request replaces it. */
import { getRequestContact, isFinalStatus } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { isolateLtr } from '../../../i18n/numbers';
import { OnlineButton, useConfirmation } from '../../ui';
import { addAcceptanceWarning } from './addAcceptanceWarning';

function getConfirmationMessage(request) {
  if (isFinalStatus(request.status)) return strings.staffRequest.copyMessage;
  const message = strings.replacement.confirmMessage(isolateLtr(request.number));
  return addAcceptanceWarning(message, request);
}

export function CopyRequestButton({ request, session, style }) {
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
      message: getConfirmationMessage(request),
      confirmLabel: strings.staffRequest.copyConfirm,
    });
    if (!isConfirmed) return;
    // The copy takes the stored note, so a pending autosave goes first.
    await session.saveEdits();
    await requestActionsApi
      .createStaffRequest({
        requestId,
        sourceRequestId: request.id,
        expectedRevision: request.revision,
      })
      .then(openCopy, showError);
  });

  if (!getRequestContact(request) || request.replacedByRequestId) return null;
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
