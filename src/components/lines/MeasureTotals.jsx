/** The total area and weight of `lines`. A total that omits lines says "at least" and how many. */
import { sumLineMeasures } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatCount, formatMeasure } from '../../i18n/format';
import { formatNumber } from '../../i18n/numbers';
import { AppText, Caption, Column, Row } from '../ui';

// Two decimals of a tonne are too coarse for less.
const MIN_TONNE_WEIGHT_KG = 100;

const formatWeight = (weightKg) =>
  weightKg < MIN_TONNE_WEIGHT_KG
    ? formatMeasure(Math.round(weightKg), 'kg')
    : strings.cart.tonnes(formatNumber(weightKg / 1000));

function MeasureTotal({ label, totalText, omittedLineCount, formatOmission }) {
  return (
    <Column isFlexible>
      <Caption>{label}</Caption>
      <AppText variant="strong">
        {omittedLineCount > 0 ? strings.cart.atLeast(totalText) : totalText}
      </AppText>
      {omittedLineCount > 0 && (
        <Caption>{formatOmission(formatCount(omittedLineCount, strings.counts.line))}</Caption>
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
    <Row gap="gutter" align="flex-start" style={styles.totals}>
      <MeasureTotal
        label={strings.cart.totalArea}
        totalText={formatMeasure(areaM2.total, strings.units.m2)}
        omittedLineCount={areaM2.omittedLineCount}
        formatOmission={strings.cart.linesWithoutArea}
      />
      {weightKg.total >= 1 && (
        <MeasureTotal
          label={strings.cart.totalWeight}
          totalText={formatWeight(weightKg.total)}
          omittedLineCount={weightKg.omittedLineCount}
          formatOmission={strings.cart.linesWithoutWeight}
        />
      )}
    </Row>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    totals: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.gutter,
      borderRadius: radii.lg,
      backgroundColor: colors.tint,
    },
  });
