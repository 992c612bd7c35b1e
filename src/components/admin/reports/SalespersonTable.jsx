/** The report by assignee: a table, or one block per salesperson where five columns do not fit. */
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatMoney, formatRequestCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { formatSalesperson, formatWinRate } from '../../../i18n/reportText';
import { useFetch } from '../../../state/useFetch';
import { AppText, AsyncContent, Caption, Column, ProgressBar, Row, SkeletonList } from '../../ui';
import { ChartCard } from './ChartCard';

const formatNonzeroCount = (count) => count > 0 && formatRequestCount(count);

const listCells = (row) => [
  { label: strings.reports.requestCount, value: formatNumber(row.requestCount) },
  {
    label: strings.reports.offeredValue,
    value: formatMoney(row.offeredValue),
    detail: formatNonzeroCount(row.offeredCount),
    color: 'gold',
  },
  { label: strings.reports.winRate, value: formatWinRate(row.winRate) },
  {
    label: strings.reports.wonValue,
    value: formatMoney(row.wonValue),
    detail: formatNonzeroCount(row.wonCount),
    color: 'success',
  },
];

function SalespersonBlock({ row }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap="xs" role="group" aria-label={row.name} style={styles.row}>
      <AppText variant="strong">{row.name}</AppText>
      <ProgressBar fraction={row.share} label={strings.reports.salesShare} />
      <Row isWrapping align="flex-start" style={styles.blockCells}>
        {listCells(row).map(({ label, value, color }) => (
          <Column key={label} style={styles.blockCell}>
            <Caption>{label}</Caption>
            <AppText variant="strong" color={color}>
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

function SalespersonGrid({ rows }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap="sm" role="table" aria-label={strings.reports.bySalesperson}>
      <Row role="row">
        <Column role="columnheader" style={styles.nameCell}>
          <Caption>{strings.reports.salesperson}</Caption>
        </Column>
        {listCells(rows[0]).map(({ label }) => (
          <Column key={label} role="columnheader" isFlexible>
            <Caption>{label}</Caption>
          </Column>
        ))}
      </Row>
      {rows.map((row) => (
        <Row key={row.assigneeKey} role="row" align="flex-start" style={styles.row}>
          <Column role="rowheader" gap="xs" style={styles.nameCell}>
            <AppText variant="strong">{row.name}</AppText>
            <ProgressBar fraction={row.share} label={strings.reports.salesShare} />
          </Column>
          {listCells(row).map(({ label, value, detail, color }) => (
            <Column key={label} role="cell" isFlexible>
              <AppText variant="strong" color={color}>
                {value}
              </AppText>
              <Caption>{detail}</Caption>
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function SalespersonTable({ report: { salespeople, wonValue } }) {
  const { reportApi } = useServices();
  const isNarrow = useWindowDimensions().width < useAppTheme().maxWidths.form;
  const assigneeKeys = salespeople?.map((row) => row.assigneeKey).sort();
  const members = useFetch(assigneeKeys?.join(), reportApi.fetchMembers);

  function renderRows(membersById) {
    const rows = salespeople.map((row) => ({
      ...row,
      name: formatSalesperson(row.assigneeKey, membersById),
      share: wonValue > 0 ? row.wonValue / wonValue : 0,
    }));
    if (!isNarrow) return <SalespersonGrid rows={rows} />;
    return rows.map((row) => <SalespersonBlock key={row.assigneeKey} row={row} />);
  }

  return (
    <Column>
      <ChartCard title={strings.reports.bySalesperson}>
        <Caption>{strings.reports.bySalespersonHint}</Caption>
        {salespeople ? (
          <AsyncContent resource={members} skeleton={<SkeletonList rowCount={2} rowHeight={56} />}>
            {renderRows}
          </AsyncContent>
        ) : (
          <AppText color="muted">{strings.reports.recounting}</AppText>
        )}
      </ChartCard>
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
    nameCell: { flex: 1.5, marginEnd: spacing.lg },
    blockCells: { rowGap: spacing.xs },
    blockCell: { flexGrow: 1, flexBasis: '40%' },
  });
