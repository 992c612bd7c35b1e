/** The total area and weight of `lines`. A total that omits lines says "at least" and how many. */
import { sumLineMeasures } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatCount, formatMeasure } from '../../i18n/format';
import { AppText, Caption, Column, Row } from '../ui';

function MeasureTotal({ label, totalText, omittedLineCount }) {
  return (
    <Column isFlexible>
      <Caption>{label}</Caption>
      <AppText variant="strong">
        {omittedLineCount > 0 ? strings.cart.atLeast(totalText) : totalText}
      </AppText>
      {omittedLineCount > 0 && (
        <AppText variant="micro" color="muted">
          {strings.cart.omittedLines(formatCount(omittedLineCount, strings.counts.line))}
        </AppText>
      )}
    </Column>
  );
}

export function MeasureTotals({ lines }) {
  const styles = useThemedStyles(createStyles);
  const { areaM2, weightKg } = sumLineMeasures(
    lines,
    useCatalog((catalog) => catalog.productsById),
  );
  if (areaM2.total === 0) return null;
  return (
    <Row align="flex-start" style={styles.totals}>
      <MeasureTotal
        label={strings.cart.totalArea}
        totalText={formatMeasure(areaM2.total, strings.units.m2)}
        omittedLineCount={areaM2.omittedLineCount}
      />
      {weightKg.total > 0 && (
        <MeasureTotal
          label={strings.cart.totalWeight}
          totalText={formatMeasure(Math.round(weightKg.total), 'kg')}
          omittedLineCount={weightKg.omittedLineCount}
        />
      )}
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ totals: { paddingHorizontal: spacing.sm } });
