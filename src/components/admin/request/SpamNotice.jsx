/** Says that a request is marked as spam, or that it arrived in a burst. */
import { useInboxEntry } from '../../../hooks/dashboard/useInboxEntries';
import { strings } from '../../../i18n';
import { Notice } from '../../ui';

export function SpamNotice({ request }) {
  const { isSpam, isInBurst, isUnhandled } = useInboxEntry(request) ?? {};
  if (isSpam) return <Notice tone="info" message={strings.spam.notice} />;
  return isInBurst && isUnhandled ? (
    <Notice tone="warning" message={strings.spam.flaggedNotice} />
  ) : null;
}
