/** An icon in a tinted circle, one sentence and one `action`, which takes AppButton's props. */
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText, Heading } from './AppText';

export function EmptyState({ icon, title, hint, tone = 'primary', action, children }) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tones[tone] }]}>
        <AppIcon name={icon} size={40} color={tone} />
      </View>
      <Heading align="center">{title}</Heading>
      {Boolean(hint) && (
        <AppText color="muted" align="center">
          {hint}
        </AppText>
      )}
      {action && <AppButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const createStyles = ({ maxWidths, radii, spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      width: '100%',
      maxWidth: maxWidths.dialog,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xl,
      paddingHorizontal: spacing.md,
    },
    circle: {
      width: 96,
      height: 96,
      marginBottom: spacing.sm,
      borderRadius: radii.round,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
    },
    action: { marginTop: spacing.md, minWidth: 200, alignSelf: 'center' },
  });
