import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { formatRequestCount, joinDetails } from '../../i18n/format';
import { useAsyncAction } from '../useAsyncAction';

// Half of what a call accepts, so that it ends well within its timeout.
const BATCH_SIZE = 50;
const REFUSAL_CODES = ['request-final', 'stale-revision'];

/** A call fails when every one of its requests is refused. */
async function countRefusals(callAction, data) {
  try {
    return (await callAction(data)).refusals.length;
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    return data.requestIds.length;
  }
}

/**
 * `run(entries, data?)` calls the idempotent `callAction({ requestIds, ...data })` in batches, toasts
 * `formatResult(countText)` and calls `onComplete`. A failure is toasted, and can be retried whole.
 */
export function useBulkAction(callAction, formatResult, onComplete) {
  const { showToast, showError } = useToast();

  async function applyAction(entries, data) {
    let refusedCount = 0;
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      const requestIds = entries.slice(index, index + BATCH_SIZE).map(({ id }) => id);
      refusedCount += await countRefusals(callAction, { requestIds, ...data });
    }
    const changedCount = entries.length - refusedCount;
    const resultText = joinDetails([
      changedCount > 0 && formatResult(formatRequestCount(changedCount)),
      refusedCount > 0 && strings.inboxSelection.skipped(formatRequestCount(refusedCount)),
    ]);
    showToast(resultText, { tone: refusedCount > 0 ? 'info' : 'success' });
    onComplete();
  }

  return useAsyncAction((entries, data) => applyAction(entries, data).catch(showError));
}
