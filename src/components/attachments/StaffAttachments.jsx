/** A request's files for staff, who add what reached them in another way. */
import { getRequestContact, isFinalStatus } from '@marmar/domain';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';
import { RoundButton, useConfirmation } from '../ui';
import { AttachmentEditor } from './AttachmentEditor';
import { RequestAttachments } from './RequestAttachments';
import { StoredAttachment } from './StoredAttachment';

function RemovableAttachment({ requestId, attachment }) {
  const { attachmentApi } = useServices();
  const { showError } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const removeAction = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: strings.attachments.removeTitle,
      message: strings.attachments.removeMessage,
      confirmLabel: strings.common.remove,
      isDestructive: true,
    });
    if (isConfirmed)
      await attachmentApi
        .removeAttachment({ requestId, attachmentId: attachment.id })
        .catch(showError);
  });
  return (
    <StoredAttachment requestId={requestId} attachment={attachment}>
      {attachment.isAddedByStaff && (
        <RoundButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={strings.common.removeNamed(attachment.fileName)}
          isDisabled={removeAction.isPending}
          onPress={removeAction.run}
        />
      )}
      {confirmationDialog}
    </StoredAttachment>
  );
}

export function StaffAttachments({ request }) {
  const { queue } = useServices().attachmentUploader;
  const uploads = useStoreSelector(queue, (state) => state.entries)
    .map(({ file }) => file)
    .filter(({ requestId }) => requestId === request.id);
  const canAttach = !isFinalStatus(request.status) && getRequestContact(request);

  if (!canAttach && uploads.length === 0)
    return <RequestAttachments request={request} AttachmentRow={RemovableAttachment} />;
  return (
    <AttachmentEditor
      request={request}
      attachments={uploads}
      collapsedLabel={strings.attachments.staffAttach}
    >
      {request.attachments?.map((attachment) => (
        <RemovableAttachment key={attachment.id} requestId={request.id} attachment={attachment} />
      ))}
    </AttachmentEditor>
  );
}
