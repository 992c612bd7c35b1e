/** A bordered surface; pressable when it has `onPress`. `isDivided` draws lines between its rows. */
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { PressableScale } from './PressableScale';

export function Card({
  isDivided = false,
  isPadded = !isDivided,
  isSelected = false,
  style,
  children,
  ...containerProps
}) {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? PressableScale : View;
  return (
    <Container
      style={[
        styles.card,
        isPadded ? styles.padded : styles.clipped,
        isSelected && styles.selected,
        style,
      ]}
      {...containerProps}
    >
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </Container>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      boxShadow: shadows.card,
    },
    padded: { padding: spacing.md, gap: spacing.sm },
    clipped: { overflow: 'hidden' },
    selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    divider: { height: 1, backgroundColor: colors.border },
  });
