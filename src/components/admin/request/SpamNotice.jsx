/** Says that a request is marked as spam, or that it arrived in a burst. */
import { useInboxEntry } from '../../../hooks/dashboard/useInboxEntries';
import { strings } from '../../../i18n';
import { isFlaggedEntry } from '../../../utils/burstEntries';
import { Notice } from '../../ui';

export function SpamNotice({ request }) {
  const entry = useInboxEntry(request) ?? {};
  if (entry.isSpam) return <Notice tone="info" message={strings.spam.notice} />;
  return isFlaggedEntry(entry) ? (
    <Notice tone="warning" message={strings.spam.flaggedNotice} />
  ) : null;
}
