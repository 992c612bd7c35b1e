import { strings } from '../../i18n';
import { formatDate } from '../../i18n/format';

export function formatPeriod({ startDate, endDate }) {
  return startDate === endDate
    ? formatDate(startDate)
    : strings.reports.dateRange(formatDate(startDate), formatDate(endDate));
}
