/** Stands for a service where a stone has its thumbnail. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon } from '../ui';

export function ServiceIcon() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.icon}>
      <AppIcon name="construct-outline" color="primary" />
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    icon: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
  });
