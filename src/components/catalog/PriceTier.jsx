/** A price tier as its name and a scale of dots. It shows nothing without a tier. */
import { PRICE_TIERS } from '@marmar/domain/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatPriceTier } from '../../i18n/productText';
import { AppText } from '../ui';

const DOT_SIZE = 5;

export const PriceTier = memo(function PriceTier({ priceTier, style }) {
  const styles = useThemedStyles(createStyles);
  const label = formatPriceTier({ priceTier });
  if (!label) return null;
  return (
    <View accessible role="img" aria-label={label} style={[styles.tag, style]}>
      <AppText variant="micro" color="primary" style={styles.name}>
        {strings.priceTiers[priceTier]}
      </AppText>
      {PRICE_TIERS.map((tier) => (
        <View key={tier} style={[styles.dot, tier > priceTier && styles.emptyDot]} />
      ))}
    </View>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
    name: { marginEnd: spacing.xs },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
    emptyDot: { opacity: 0.25 },
  });
