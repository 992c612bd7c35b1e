/** Labelled text input with an optional leading `icon`, unit `suffix` or `endElement`. */
import { createContext, useContext, useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { inputStartAlignment, ltrInputStyle } from '../../theme/textDirection';
import { AppIcon } from './AppIcon';
import { Caption } from './AppText';
import { FieldFrame } from './FieldFrame';

/** A sheet supplies its own keyboard-aware input component here. */
export const TextInputContext = createContext({ Input: TextInput });

const LATIN_TEXT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

// Every kind but `text` is typed left to right.
const INPUT_PROPS_BY_KIND = {
  text: {},
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { ...LATIN_TEXT_PROPS, inputMode: 'email', autoComplete: 'email' },
  password: { ...LATIN_TEXT_PROPS, secureTextEntry: true },
};

export function TextField({
  label,
  kind = 'text',
  isLabelHidden,
  isOptional,
  hint,
  errorText,
  icon,
  suffix,
  endElement,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { Input } = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const errorId = useId();
  return (
    <FieldFrame
      {...{
        label,
        isLabelHidden,
        isOptional,
        isFocused,
        hint,
        errorText,
        errorId,

        style,
      }}
    >
      {icon && (
        <View style={styles.icon}>
          <AppIcon name={icon} color="muted" />
        </View>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(errorText)}
        aria-describedby={errorText ? errorId : undefined}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          kind !== 'text' && styles.leftToRight,
          inputProps.multiline && styles.multiline,
        ]}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
      <Caption style={styles.suffix}>{suffix}</Caption>
      {endElement}
    </FieldFrame>
  );
}

const createStyles = ({ colors, fonts, radii, spacing, typography }) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
      textAlign: inputStartAlignment,
      writingDirection: 'rtl',
      // FieldFrame draws the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    leftToRight: ltrInputStyle,
    multiline: { minHeight: 72, textAlignVertical: 'top' },
    icon: { paddingStart: spacing.gutter },
    suffix: { paddingEnd: spacing.gutter },
  });
