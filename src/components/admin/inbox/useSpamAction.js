import { useServices } from '../../../context/ServicesContext';
import { useBulkAction } from '../../../hooks/dashboard/useBulkAction';
import { strings } from '../../../i18n';
import { formatRequestCount } from '../../../i18n/inboxText';
import { isolateLtr } from '../../../i18n/numbers';

const isInProgress = ({ status, assigneeId }) =>
  status === 'submitted' ? Boolean(assigneeId) : status !== 'cancelled';

/** `run(entries)` marks requests or their inbox entries as spam, once `confirmAction` agrees. */
export function useSpamAction(confirmAction, onComplete) {
  const { requestActionsApi } = useServices();
  const action = useBulkAction(requestActionsApi.markSpam, strings.spam.marked, onComplete);

  async function run(entries) {
    const isSingle = entries.length === 1;
    const inProgressCount = isSingle ? 0 : entries.filter(isInProgress).length;
    const warning =
      inProgressCount > 0 && strings.spam.handledWarning(formatRequestCount(inProgressCount));
    const isConfirmed = await confirmAction({
      title: strings.spam.confirmTitle(
        isSingle ? isolateLtr(entries[0].number) : formatRequestCount(entries.length),
      ),
      message: [strings.spam.confirmMessage, warning].filter(Boolean).join('\n'),
      confirmLabel: strings.spam.confirm,
      isDestructive: true,
    });
    if (isConfirmed) await action.run(entries);
  }

  return { ...action, run };
}
