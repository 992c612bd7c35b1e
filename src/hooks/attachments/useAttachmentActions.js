import { MAX_ATTACHMENT_COUNT, UNSENT_ATTACHMENT_RETENTION_MS } from '@marmar/domain';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';

/** Picks, uploads and removes the `attachments` of an `AttachmentEditor`. */
export function useAttachmentActions({ attachments, updateAttachments, request }) {
  const { attachmentFiles, attachmentUploader, submissionApi } = useServices();
  const [selectionError, setSelectionError] = useState(null);
  const freeCount = MAX_ATTACHMENT_COUNT - attachments.length - (request?.attachments?.length ?? 0);

  function addAsset(asset, source) {
    const attachment = {
      uploadId: submissionApi.createRequestId(),
      fileName: asset.fileName ?? strings.attachments.photoName,
      byteCount: asset.fileSize ?? undefined,
      source,
    };

    function onUploaded({ attachmentId }) {
      // By this device's clock, which is also the one that it is compared with.
      const expiresAt = Date.now() + UNSENT_ATTACHMENT_RETENTION_MS;
      updateAttachments?.((list) =>
        list.map((other) =>
          other.uploadId === attachment.uploadId ? { ...other, attachmentId, expiresAt } : other,
        ),
      );
    }

    attachmentUploader.startUpload({ ...attachment, asset, requestId: request?.id, onUploaded });
    updateAttachments?.((list) => [...list, attachment]);
  }

  function removeAttachment({ uploadId }) {
    setSelectionError(null);
    updateAttachments?.((list) => list.filter((other) => other.uploadId !== uploadId));
    attachmentUploader.cancelUpload(uploadId);
  }

  /** `source` is documents, library or camera. A selection replaces `replacedAttachment`. */
  async function pickFiles(source, replacedAttachment) {
    const maxCount = freeCount + (replacedAttachment ? 1 : 0);
    setSelectionError(null);
    const assets = await attachmentFiles.pickAssets(source, maxCount).catch(setSelectionError);
    if (!assets?.length) return;
    // A file dialog has no selection limit.
    if (assets.length > maxCount) return setSelectionError('attachment-count');
    assets.forEach((asset) => addAsset(asset, source));
    if (replacedAttachment) removeAttachment(replacedAttachment);
  }

  return { canAdd: freeCount > 0, selectionError, pickFiles, removeAttachment };
}
