import { randomUUID } from 'node:crypto';

import { uploadAttachment } from '../../functions/src/attachments/uploadAttachment.js';
import { createPlanPdf } from './createPlanPdf.js';

/** The arguments of `uploadAttachment`, by default for a generated plan. */
export const buildUpload = ({ bytes = createPlanPdf(), ...fields } = {}) => ({
  uploadId: randomUUID(),
  fileName: 'مخطط الدور الأرضي.pdf',
  base64: bytes.toString('base64'),
  ...fields,
});

/** Uploads a file as `user`, or as a guest, and resolves to its id for `attachmentIds`. */
export async function seedAttachment(dependencies, { user, ...fields } = {}) {
  const auth = user && { uid: user.uid, token: { role: user.role } };
  return (await uploadAttachment({ auth, data: buildUpload(fields) }, dependencies)).attachmentId;
}
