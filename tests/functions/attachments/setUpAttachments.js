import { createPlanPdf } from '../../../dev/seed/createPlanPdf.js';
import { seedAttachment } from '../../../dev/seed/seedAttachment.js';
import { getAttachment } from '../../../functions/src/attachments/getAttachment.js';
import { setUpWorkflow } from '../requests/setUpWorkflow.js';

/** A PDF padded to `byteCount`. The padding's period makes neighbouring chunks differ. */
export function createLargePdf(byteCount) {
  const plan = createPlanPdf();
  return Buffer.concat([plan, Buffer.alloc(byteCount - plan.length, '0123456789abc')]);
}

/** `setUpWorkflow`, with the calls and reads of attachments. */
export function setUpAttachments() {
  const workflow = setUpWorkflow();
  const { backend } = workflow;
  return Object.assign(workflow, {
    uploadFile: (fields, dependencies) => seedAttachment({ ...backend, ...dependencies }, fields),
    async downloadFile(request, attachmentId, caller) {
      const { base64 } = await workflow.callAction(getAttachment, request, {
        attachmentId,
        caller,
      });
      return Buffer.from(base64, 'base64');
    },
    /** Resolves to the `expiresAt` of each existing document: the attachment, then its chunks. */
    async listExpiryTimes(attachmentId) {
      const snapshot = await backend.firestore.doc(`attachments/${attachmentId}`).get();
      const chunks = await snapshot.ref.collection('chunks').select('expiresAt').get();
      return [snapshot, ...chunks.docs]
        .filter(({ exists }) => exists)
        .map((document) => document.get('expiresAt')?.toMillis() ?? null);
    },
  });
}
