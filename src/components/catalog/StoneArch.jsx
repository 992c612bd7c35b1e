/** A decorative stone image cut as an arch. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { StoneImage } from './StoneImage';

export function StoneArch({ imageKey, width }) {
  const styles = useThemedStyles(createStyles);
  const shape = { width, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };
  return <StoneImage imageKey={imageKey} style={[styles.arch, shape]} />;
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    arch: {
      aspectRatio: 3 / 4,
      borderRadius: radii.xs,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
