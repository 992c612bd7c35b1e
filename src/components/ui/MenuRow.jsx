/** A row of a divided Card: a link when it has `onPress`, else a label for its `children`. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon } from './AppIcon';
import { AppText, Caption } from './AppText';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';

export function MenuRow({ icon, label, hint, isDestructive = false, onPress, children }) {
  const styles = useThemedStyles(createStyles);
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      style={styles.row}
      {...(onPress && { onPress: () => onPress(), 'aria-label': label })}
    >
      {icon && <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <Column isFlexible>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        <Caption>{hint}</Caption>
      </Column>
      {children}
      {onPress && <AppIcon name="chevron-back" size={18} color="muted" />}
    </Container>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      outlineOffset: -2,
    },
  });
