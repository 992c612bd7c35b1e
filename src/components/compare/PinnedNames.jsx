/** Repeats the column headers over the scrolled table. Screen readers have the table's own. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Column, Row } from '../ui';

export function PinnedNames({ products }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column aria-hidden style={styles.anchor}>
      <Row align="flex-start" style={styles.row}>
        {products.map(({ id, nameAr, imageKeys }) => (
          <Column key={id} isFlexible gap="xs">
            <StoneImage imageKey={imageKeys[0]} hasFallbackIcon={false} style={styles.swatch} />
            <AppText variant="label" align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {nameAr}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const createStyles = ({ colors, maxWidths, radii, shadows, spacing }) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      top: 0,
      width: '100%',
      maxWidth: maxWidths.form,
      alignSelf: 'center',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
    row: {
      padding: spacing.sm,
      paddingBottom: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderTopStartRadius: radii.lg,
      borderTopEndRadius: radii.lg,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    swatch: { height: spacing.lg, borderRadius: radii.sm },
  });
