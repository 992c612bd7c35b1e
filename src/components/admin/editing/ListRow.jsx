/** A list card whose body opens the item, with its own `actions` beside the body. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { Card, Column, PressableScale } from '../../ui';

export function ListRow({ label, image, actions, isDisabled, onPress, style, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card isPadded={false} style={[styles.card, style]}>
      <PressableScale
        aria-label={label}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.body}
      >
        {image}
        <Column isFlexible>{children}</Column>
      </PressableScale>
      {actions}
    </Card>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
    body: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      padding: spacing.sm,
      borderRadius: radii.lg,
      outlineOffset: -2,
    },
  });
