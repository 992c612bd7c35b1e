/** The sales report of the requests received in a chosen period. */
import { InboxExportButton } from '../../components/admin/inbox/InboxExportButton';
import { PeriodPicker } from '../../components/admin/reports/PeriodPicker';
import { ReportCharts } from '../../components/admin/reports/ReportCharts';
import { ReportMetrics } from '../../components/admin/reports/ReportMetrics';
import { SalespersonTable } from '../../components/admin/reports/SalespersonTable';
import { AsyncContent, Caption, EmptyState, Screen, SkeletonList } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { useReport } from '../../hooks/reports/useReport';
import { useReportPeriod } from '../../hooks/reports/useReportPeriod';
import { strings } from '../../i18n';
import { formatCount, formatPeriod } from '../../i18n/format';
import { isPeriodTooLong, MAX_PERIOD_DAYS } from '../../utils/report/periods';

function Report({ period }) {
  const resource = useReport(period);
  return (
    <AsyncContent resource={resource} skeleton={<SkeletonList rowHeight={128} />}>
      {(report) =>
        report.requestCount === 0 ? (
          <EmptyState
            icon="bar-chart-outline"
            title={strings.reports.emptyTitle}
            hint={strings.reports.emptyHint}
          />
        ) : (
          <>
            <Caption>{strings.reports.scope(formatPeriod(period))}</Caption>
            <ReportMetrics report={report} />
            <SalespersonTable report={report} />
            <ReportCharts report={report} />
          </>
        )
      }
    </AsyncContent>
  );
}

export function ReportsScreen() {
  const { reportApi } = useServices();
  const isWide = useIsWideLayout();
  const periodSelection = useReportPeriod();
  const { period } = periodSelection;
  return (
    <Screen
      isTab={!isWide}
      width="wide"
      title={strings.dashboard.reports}
      headerEnd={
        !isPeriodTooLong(period) && (
          <InboxExportButton
            label={strings.reports.exportPeriod}
            baseName={`marmar-report-${period.startDate}-to-${period.endDate}-as-of`}
            fetchRequests={() => reportApi.fetchPeriodRequests(period)}
          />
        )
      }
      header={<PeriodPicker {...periodSelection} />}
      // The content has no control, so the keyboard can scroll it only if it takes focus itself.
      scrollProps={{ tabIndex: 0 }}
    >
      {isPeriodTooLong(period) ? (
        <EmptyState
          icon="calendar-outline"
          tone="warning"
          title={strings.reports.periodTooLong}
          hint={strings.reports.periodTooLongHint(formatCount(MAX_PERIOD_DAYS, strings.counts.day))}
        />
      ) : (
        <Report period={period} />
      )}
    </Screen>
  );
}
