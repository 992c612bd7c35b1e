/** The label, border, hint and error that every form field shares. */
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppText, Caption } from './AppText';

/** The error under a field. Renders nothing without `text`. */
export function FieldError({ id, text }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText id={id} role="alert" variant="caption" color="error">
      {text}
    </AppText>
  );
}

export function FieldFrame({
  label,
  isLabelHidden = false,
  isOptional = false,
  isFocused = false,
  hasBorder = true,
  hint,
  errorText,
  errorId,
  style,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Caption>{isOptional ? strings.common.optional(label) : label}</Caption>}
      <View
        style={
          hasBorder && [
            styles.box,
            isFocused && styles.focused,
            Boolean(errorText) && styles.invalid,
          ]
        }
      >
        {children}
      </View>
      <FieldError id={errorId} text={errorText} />
      {!errorText && <Caption>{hint}</Caption>}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
      outlineColor: colors.primary,
    },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
  });
