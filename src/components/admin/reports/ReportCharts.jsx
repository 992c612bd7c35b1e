/** The charts of a report: over time, by status, by loss reason and by stone. */
import { REQUEST_STATUSES } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatStatus } from '../../../i18n/format';
import { StoneImage } from '../../catalog/StoneImage';
import { STATUS_TONES } from '../../requests/StatusTag';
import { AppText, Column, Row } from '../../ui';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { TimeSeriesChart } from './TimeSeriesChart';

export function ReportCharts({ report }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const statusRows = REQUEST_STATUSES.map((status) => ({
    key: status,
    label: formatStatus(status, true),
    count: report.statusCounts[status] ?? 0,
    color: STATUS_TONES[status],
  }));
  const lossRows = report.lossReasons.map((row) => ({
    ...row,
    label: strings.lossReasons[row.key],
    color: 'muted',
  }));
  const productRows = report.topProducts.map((row) => {
    const product = productsById.get(row.key);
    return {
      ...row,
      label: product?.nameAr ?? strings.reports.unknownProduct,
      image: <StoneImage imageKey={product?.imageKeys[0]} size={52} />,
    };
  });

  return (
    <>
      <Column>
        <ChartCard title={strings.reports.seriesTitles[report.interval]}>
          <TimeSeriesChart series={report.series} interval={report.interval} />
        </ChartCard>
      </Column>
      <Row gap="gutter" align="stretch" isWrapping>
        <Column gap="gutter" style={styles.column}>
          <ChartCard title={strings.reports.byStatus}>
            <BarChart rows={statusRows} />
          </ChartCard>
          <ChartCard title={strings.reports.lossReasons}>
            {lossRows.length > 0 ? (
              <BarChart rows={lossRows} />
            ) : (
              <AppText color="muted">{strings.reports.noLosses}</AppText>
            )}
          </ChartCard>
        </Column>
        <Column style={styles.column}>
          <ChartCard title={strings.reports.topProducts}>
            <BarChart rows={productRows} />
          </ChartCard>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
