/** Exports the requests that `fetchRequests()` resolves to as an XLSX workbook. */
import { useIsOnline } from '../../../context/ConnectivityContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { createInboxSheets } from '../../../utils/createInboxSheets';
import { RoundButton } from '../../ui';

export function InboxExportButton({
  fetchRequests,
  label = strings.inboxExport.button,
  baseName = 'marmar-requests',
}) {
  const { reportApi, spreadsheets } = useServices();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();

  async function exportRequests() {
    const [requests, membersById] = await Promise.all([
      fetchRequests().then(reportApi.mergeStaffDocuments),
      reportApi.fetchMembers(),
    ]);
    const sheets = createInboxSheets(requests, membersById);
    if (sheets[0].records.length === 0) showToast(strings.inboxExport.empty, { tone: 'info' });
    else await spreadsheets.saveWorkbook(baseName, sheets);
  }

  const { run, isPending } = useAsyncAction(() => exportRequests().catch(showError));
  return (
    <RoundButton
      icon={isPending ? 'hourglass-outline' : 'download-outline'}
      label={label}
      aria-busy={isPending}
      isDisabled={!isOnline}
      onPress={run}
    />
  );
}
