/** A card of `{ label, value, isVerbatim }` rows. Rows without a value are left out. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from './AppText';
import { Card } from './Card';

export function DetailTable({ rows }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card isDivided>
      {rows
        .filter((row) => row.value)
        .map(({ label, value, isVerbatim }) => (
          <View key={label} style={styles.row}>
            <AppText color="muted">{label}</AppText>
            <AppText variant="strong" align="end" isVerbatim={isVerbatim} style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    value: { flex: 1 },
  });
