/** Copies a request to a new one and opens that. The copy of an open request replaces it. */
import { DomainError, getRequestContact, isFinalStatus } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useObservedAction } from '../../../hooks/useObservedAction';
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

  async function createCopy(expectedRevision) {
    // The copy takes the stored note, so a pending autosave goes first.
    await session.saveEdits();
    const { statuses } = session.store.getState();
    if (['saving', 'conflict'].includes(statuses.internalNote))
      throw new DomainError('note-unsaved', `internalNote of request ${request.id} is not stored`);
    return requestActionsApi.createStaffRequest({
      requestId,
      sourceRequestId: request.id,
      expectedRevision,
    });
  }

  const copyAction = useObservedAction(createCopy, {
    isStored: () => request.replacedByRequestId === requestId,
    onSuccess(expectedRevision, reply) {
      showToast(strings.staffRequest.copied(isolateLtr(reply?.number ?? request.replacedByNumber)));
      router.replace(`/admin/requests/${requestId}`);
    },
    onError: showError,
  });

  async function confirmCopy() {
    const isConfirmed = await confirmAction({
      title: strings.staffRequest.copy,
      message: getConfirmationMessage(request),
      confirmLabel: strings.staffRequest.copyConfirm,
    });
    if (isConfirmed) await copyAction.run(request.revision);
  }

  if (!getRequestContact(request) || request.replacedByRequestId) return null;
  return (
    <>
      <OnlineButton
        variant="secondary"
        icon="copy-outline"
        label={strings.staffRequest.copy}
        isLoading={copyAction.isPending}
        onPress={confirmCopy}
        style={style}
      />
      {confirmationDialog}
    </>
  );
}
