/** The headline figures of a report. */
import { isFinalStatus } from '@marmar/domain';
import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { strings } from '../../../i18n';
import { formatDuration, formatMoney, formatRequestCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { formatWinRate } from '../../../i18n/reportText';
import { AppIcon, AppText, Caption, Card, Column, Row } from '../../ui';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Formats a duration in its two largest units, since one alone can be off by nearly half. */
function formatResponseTime(durationMs) {
  const [unitMs, subunitMs] = durationMs < DAY_MS ? [HOUR_MS, MINUTE_MS] : [DAY_MS, HOUR_MS];
  const remainderMs = durationMs % unitMs;
  return durationMs < unitMs || remainderMs < subunitMs
    ? formatDuration(durationMs)
    : strings.reports.durationPair(formatDuration(durationMs), formatDuration(remainderMs));
}

function listMetrics(report) {
  const { winRate, meanResponseTimeMs, offeredCount, offeredValue, wonCount } = report;
  const openCount = Object.entries(report.statusCounts)
    .filter(([status]) => !isFinalStatus(status))
    .reduce((sum, [, count]) => sum + count, 0);
  return [
    {
      icon: 'file-tray-full-outline',
      label: strings.reports.requestCount,
      value: formatNumber(report.requestCount),
      detail: strings.reports.openRequests(formatNumber(openCount)),
    },
    {
      icon: 'trophy-outline',
      label: strings.reports.winRate,
      value: formatWinRate(winRate),
      detail: strings.reports.winRateDetail(
        formatNumber(wonCount),
        formatNumber(report.decidedCount),
      ),
    },
    {
      icon: 'time-outline',
      label: strings.reports.responseTime,
      value: meanResponseTimeMs !== null && formatResponseTime(meanResponseTimeMs),
      detail: strings.reports.responseTimeDetail,
    },
    {
      icon: 'calculator-outline',
      label: strings.reports.meanOfferValue,
      value: offeredCount > 0 && formatMoney(Math.round(offeredValue / offeredCount)),
      detail: strings.reports.meanOfferValueDetail,
    },
    {
      icon: 'pricetags-outline',
      color: 'gold',
      isTotal: true,
      label: strings.reports.offeredValue,
      value: formatMoney(offeredValue),
      detail: formatRequestCount(offeredCount),
    },
    {
      icon: 'checkmark-circle-outline',
      color: 'success',
      isTotal: true,
      label: strings.reports.wonValue,
      value: formatMoney(report.wonValue),
      detail: formatRequestCount(wonCount),
    },
  ];
}

export function ReportMetrics({ report }) {
  const { maxWidths, spacing } = useAppTheme();
  const isNarrow = useWindowDimensions().width < maxWidths.form;
  const isSingleColumn = useIsSingleColumn();
  // A total in the millions would wrap in half of a phone's width.
  const getCardStyle = (isTotal) =>
    isNarrow
      ? { flexBasis: isTotal || isSingleColumn ? '100%' : '40%', padding: spacing.gutter }
      : { flexBasis: '30%' };
  return (
    <Row gap="gutter" align="stretch" isWrapping>
      {listMetrics(report).map(({ icon, color, label, value, detail, isTotal }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          style={[getCardStyle(isTotal), { flexGrow: 1, gap: spacing.xs }]}
        >
          <Row>
            <Column isFlexible>
              <Caption>{label}</Caption>
            </Column>
            <AppIcon name={icon} size={18} color={color ?? 'primary'} />
          </Row>
          <AppText variant={isNarrow ? 'heading' : 'title'} color={color}>
            {value || strings.reports.noValue}
          </AppText>
          <Caption>{detail}</Caption>
        </Card>
      ))}
    </Row>
  );
}
