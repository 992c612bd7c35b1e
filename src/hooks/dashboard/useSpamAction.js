import { isHandledByStaff } from '@marmar/domain';

import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { formatRequestCount } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import { isFlaggedEntry, listBurstOutliers } from '../../utils/burstEntries';
import { useBulkAction } from './useBulkAction';

function listBulkWarnings(entries, outlierCount) {
  const handledCount = entries.filter(isHandledByStaff).length;
  return [
    handledCount > 0 && strings.spam.handledWarning(formatRequestCount(handledCount)),
    outlierCount > 0
      ? strings.spam.outliersKept(formatRequestCount(outlierCount))
      : entries.some(isFlaggedEntry) && strings.spam.burstWarning,
  ].filter(Boolean);
}

/**
 * `run(entries)` marks requests or their inbox entries as spam, once `confirmAction` agrees. It
 * leaves out the outliers of a burst, which may be real customers.
 */
export function useSpamAction(confirmAction, onComplete) {
  const { requestActionsApi } = useServices();
  const action = useBulkAction(requestActionsApi.markSpam, strings.spam.marked, onComplete);

  async function run(selectedEntries) {
    const outliers = listBurstOutliers(selectedEntries);
    const entries = selectedEntries.filter((entry) => !outliers.includes(entry));
    const isSingle = entries.length === 1;
    const warnings = isSingle ? [] : listBulkWarnings(entries, outliers.length);
    const isConfirmed = await confirmAction({
      title: strings.spam.confirmTitle(
        isSingle ? isolateLtr(entries[0].number) : formatRequestCount(entries.length),
      ),
      message: [strings.spam.confirmMessage, ...warnings].join('\n'),
      confirmLabel: strings.spam.confirm,
      cancelLabel: strings.common.no,
      isDestructive: true,
    });
    const handledRequestIds = entries.filter(isHandledByStaff).map(({ id }) => id);
    if (isConfirmed) await action.run(entries, { handledRequestIds });
  }

  return { ...action, run };
}
