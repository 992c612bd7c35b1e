/** Request counts as columns, oldest at the start. A point is `{ startDate, endDate, count }`. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatPeriod, formatRequestCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { AppText, Column, Row } from '../../ui';

const PLOT_HEIGHT = 140;
const AXIS_LABEL_WIDTH = 48;
const VALUE_LABEL_WIDTH = 24;

/** Returns three integer ticks, highest first, whose step has one significant digit. */
function calculateTicks(maxCount) {
  const minimumStep = Math.max(1, Math.ceil(maxCount / 2));
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = Math.ceil(minimumStep / magnitude) * magnitude;
  return [2 * step, step, 0];
}

function formatAxisLabel(isoDate, interval) {
  const [, month, day] = isoDate.split('-').map(Number);
  const monthName = strings.time.months[month - 1];
  return interval === 'month' ? monthName : `${day}\n${monthName}`;
}

export function TimeSeriesChart({ series, interval }) {
  const styles = useThemedStyles(createStyles);
  const [plotWidth, setPlotWidth] = useState(0);
  const ticks = calculateTicks(Math.max(...series.map((point) => point.count)));
  const bandWidth = plotWidth / series.length;
  const labelStep = Math.ceil(AXIS_LABEL_WIDTH / bandWidth);

  const renderBand = (point, index) => (
    <View
      key={point.startDate}
      accessible
      role="img"
      aria-label={strings.common.withCount(formatPeriod(point), formatRequestCount(point.count))}
      style={styles.band}
    >
      <View style={styles.columnArea}>
        {point.count > 0 && bandWidth >= VALUE_LABEL_WIDTH && (
          <AppText variant="micro">{formatNumber(point.count)}</AppText>
        )}
        <View style={[styles.column, { height: (PLOT_HEIGHT * point.count) / ticks[0] }]} />
      </View>
      {(series.length - 1 - index) % labelStep === 0 && (
        <AppText
          variant="micro"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.axisLabel}
        >
          {formatAxisLabel(point.startDate, interval)}
        </AppText>
      )}
    </View>
  );

  return (
    <Row align="flex-start" style={styles.chart}>
      <Column justify="space-between" style={styles.tickLabels} aria-hidden>
        {ticks.map((tick) => (
          <AppText key={tick} variant="micro" color="muted" align="end">
            {formatNumber(tick)}
          </AppText>
        ))}
      </Column>
      <Row
        gap="none"
        align="flex-start"
        isFlexible
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <Column justify="space-between" style={styles.grid}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </Column>
        {series.map(renderBand)}
      </Row>
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    chart: { paddingTop: typography.micro.lineHeight, paddingEnd: spacing.sm },
    tickLabels: {
      height: PLOT_HEIGHT + typography.micro.lineHeight,
      marginTop: -typography.micro.lineHeight / 2,
    },
    grid: { position: 'absolute', start: 0, end: 0, height: PLOT_HEIGHT },
    gridLine: { height: 1, backgroundColor: colors.border },
    band: { flex: 1, alignItems: 'center', gap: spacing.xs },
    axisLabel: { width: AXIS_LABEL_WIDTH },
    columnArea: {
      width: '100%',
      height: PLOT_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    column: {
      width: '66%',
      maxWidth: sizes.control,
      borderTopStartRadius: radii.xs,
      borderTopEndRadius: radii.xs,
      backgroundColor: colors.primary,
    },
  });
