import { selectRequestFields } from '@marmar/domain';
import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { listAttachmentIds } from '../../utils/quoteCart/attachments';
import { useAsyncAction } from '../useAsyncAction';

/**
 * `run(checkout, lines, attachments)` creates a request. Every retry reuses the id, edited or not,
 * until the server reports that an earlier version was stored under it.
 */
export function usePhoneRequestCreation(onCreated) {
  const { requestActionsApi, submissionApi } = useServices();
  const requestIdRef = useRef(null);

  return useAsyncAction(async (checkout, lines, attachments) => {
    const attachmentIds = listAttachmentIds(attachments);
    const items = lines.map(selectRequestFields);
    requestIdRef.current ??= submissionApi.createRequestId();
    const result = await requestActionsApi
      .createStaffRequest({ requestId: requestIdRef.current, checkout, items, attachmentIds })
      .catch((error) => {
        if (error.code === 'request-already-created') requestIdRef.current = null;
        throw error;
      });
    onCreated(result);
  });
}
