/** Horizontal bars. A row is `{ key, label, count, color?, image? }`; `color` names a theme color. */
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../../context/ThemeContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatRequestCount } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { AppText, Column, Row } from '../../ui';

export function BarChart({ rows }) {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const maxCount = Math.max(1, ...rows.map((row) => row.count));
  return (
    <Column gap="gutter" role="list">
      {rows.map(({ key, label, count, color = 'primary', image }) => (
        <Row
          key={key}
          gap="gutter"
          accessible
          role="listitem"
          aria-label={strings.common.withCount(label, formatRequestCount(count))}
        >
          {image}
          <Column gap="xs" isFlexible>
            <Row>
              <Column isFlexible>
                <AppText variant="caption">{label}</AppText>
              </Column>
              <AppText variant="label">{formatNumber(count)}</AppText>
            </Row>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * count) / maxCount}%`, backgroundColor: colors[color] },
                ]}
              />
            </View>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    track: {
      height: spacing.sm,
      flexDirection: 'row',
      borderRadius: radii.round,
      backgroundColor: colors.tint,
    },
    bar: { borderRadius: radii.round },
  });
