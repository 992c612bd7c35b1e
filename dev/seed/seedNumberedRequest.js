import { bindAttachments } from '../../functions/src/attachments/bindAttachments.js';
import { validateSubmission } from '../../functions/src/submissions/numberRequest.js';
import { writeNumberedRequest } from '../../functions/src/submissions/writeNumberedRequest.js';

/**
 * Validates and numbers `submission` with the trigger's own code, dated `dependencies.getNow()`.
 * The document is numbered from its first write, so the running trigger does not race for it.
 */
export function seedNumberedRequest(dependencies, requestId, submission) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const fields = await validateSubmission(transaction, submission, dependencies);
    const request = await writeNumberedRequest(transaction, { requestId, fields }, dependencies);
    bindAttachments(transaction, request, dependencies);
    return request;
  });
}
