/** What follows from the typed values, with an optional `action` of AppButton props. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppButton, Column, Row } from '../ui';

export function MeasuresPanel({ action, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row style={styles.panel}>
      <Column isFlexible style={styles.content}>
        {children}
      </Column>
      {action && <AppButton variant="text" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    panel: {
      minHeight: sizes.touchTarget,
      paddingStart: spacing.gutter,
      paddingEnd: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.tint,
    },
    content: { paddingVertical: spacing.sm },
    action: { maxWidth: '60%' },
  });
