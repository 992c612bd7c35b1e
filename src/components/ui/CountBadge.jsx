/** A count on the corner of its parent, whose accessible name should include it. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { isolateLtr } from '../../i18n/numbers';
import { AppText } from './AppText';

export function CountBadge({ count, style }) {
  const styles = useThemedStyles(createStyles);
  if (!count) return null;
  return (
    <View style={[styles.badge, style]} aria-hidden>
      <AppText
        variant="micro"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? isolateLtr('99+') : count}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -2,
      end: -2,
      minWidth: 18,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: colors.error,
    },
  });
