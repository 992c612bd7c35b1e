/** The total area and weight of `lines`. A total that omits lines says "at least" and how many. */
import { sumLineMeasures } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatLineCount, formatMeasure } from '../../i18n/format';
import { formatNumber } from '../../i18n/numbers';
import { AppText, Caption, Column, Row } from '../ui';

// Two decimals of a tonne are too coarse for less.
const MIN_TONNE_WEIGHT_KG = 100;

const formatWeight = (weightKg) =>
  weightKg < MIN_TONNE_WEIGHT_KG
    ? formatMeasure(Math.round(weightKg), 'kg')
    : strings.cart.tonnes(formatNumber(weightKg / 1000));

function MeasureTotal({ label, totalText, isPartial }) {
  return (
    <Column isFlexible>
      <Caption>{label}</Caption>
      <AppText variant="strong">{isPartial ? strings.cart.atLeast(totalText) : totalText}</AppText>
    </Column>
  );
}

const formatOmission = (formatText, lineCount) =>
  lineCount > 0 && formatText(formatLineCount(lineCount));

export function MeasureTotals({ lines }) {
  const styles = useThemedStyles(createStyles);
  const { areaM2, weightKg } = sumLineMeasures(
    lines,
    useCatalog((catalog) => catalog.productsById),
  );
  if (areaM2.total === 0) return null;
  const hasWeight = weightKg.total >= 1;
  return (
    <Column gap="xs" style={styles.totals}>
      <Row gap="gutter" align="flex-start">
        <MeasureTotal
          label={strings.cart.totalArea}
          totalText={formatMeasure(areaM2.total, strings.units.m2)}
          isPartial={areaM2.omittedLineCount > 0}
        />
        {hasWeight && (
          <MeasureTotal
            label={strings.cart.totalWeight}
            totalText={formatWeight(weightKg.total)}
            isPartial={weightKg.omittedLineCount > 0}
          />
        )}
      </Row>
      <Caption>{formatOmission(strings.cart.linesWithoutArea, areaM2.omittedLineCount)}</Caption>
      <Caption>
        {hasWeight &&
          formatOmission(
            strings.cart.linesWithoutWeight,
            weightKg.omittedLineCount - areaM2.omittedLineCount,
          )}
      </Caption>
    </Column>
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
