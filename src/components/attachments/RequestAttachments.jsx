/** The files of a numbered request, for a reader who cannot add any. */
import { strings } from '../../i18n';
import { Card, SectionHeader } from '../ui';
import { StoredAttachment } from './StoredAttachment';

export function RequestAttachments({ request, AttachmentRow = StoredAttachment }) {
  if (!request.attachments?.length) return null;
  return (
    <>
      <SectionHeader title={strings.attachments.title} />
      <Card isDivided role="list" aria-label={strings.attachments.title}>
        {request.attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} requestId={request.id} attachment={attachment} />
        ))}
      </Card>
    </>
  );
}
