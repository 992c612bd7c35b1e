/** An inline message with an optional `action` of `{ label, onPress }`. */
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../i18n';
import { useErrorReport } from '../../state/errorReporting';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
};

export function Notice({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  isAlert = tone === 'error',
  style,
}) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone] }, style]}
    >
      {icon && <AppIcon name={icon} size={20} color={tone} />}
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <AppButton variant="text" isCompact {...action} />}
    </View>
  );
}

/** Shows `error` (an error or a code) in Arabic, and nothing when there is none. */
export function ErrorNotice({ error, ...noticeProps }) {
  useErrorReport(error);
  return error ? <Notice tone="error" message={getErrorText(error)} {...noticeProps} /> : null;
}

/** Explains a disabled `OnlineButton`, and shows nothing while online. */
export function OfflineNotice() {
  return useIsOnline() ? null : <Notice tone="warning" message={strings.common.offline} />;
}

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    notice: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.md,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
  });
