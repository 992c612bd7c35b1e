import { useCartAttachments } from '../../hooks/attachments/useCartAttachments';
import { AttachmentEditor } from './AttachmentEditor';

export function CartAttachments({ collapsedLabel }) {
  return <AttachmentEditor {...useCartAttachments()} collapsedLabel={collapsedLabel} />;
}
