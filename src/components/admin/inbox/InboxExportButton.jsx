/** Exports the requests that `fetchRequests()` resolves to as an XLSX workbook. */
import { useIsOnline } from '../../../context/ConnectivityContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { createInboxSheets } from '../../../utils/createInboxSheets';
import { RoundButton } from '../../ui';

export function InboxExportButton({ fetchRequests }) {
  const { spreadsheets } = useServices();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();

  async function exportRequests() {
    const requests = await fetchRequests();
    if (requests.length === 0) showToast(strings.inboxExport.empty, { tone: 'info' });
    else await spreadsheets.saveWorkbook('marmar-requests', createInboxSheets(requests));
  }

  const { run, isPending } = useAsyncAction(() => exportRequests().catch(showError));
  return (
    <RoundButton
      icon={isPending ? 'hourglass-outline' : 'download-outline'}
      label={strings.inboxExport.button}
      aria-busy={isPending}
      isDisabled={!isOnline}
      onPress={run}
    />
  );
}
