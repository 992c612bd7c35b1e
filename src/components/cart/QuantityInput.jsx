/** The compact input of a quantity, with its unit. Its frame is smaller than its touch target. */
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { ltrInputStyle } from '../../theme/textDirection';
import { Caption, Row } from '../ui';

const INPUT_WIDTH = 76;
const MAX_FONT_SCALE = 2;

export function QuantityInput({ unit, isInvalid, onBlur, ...inputProps }) {
  const { colors, scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row>
      <View style={{ width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
        <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]} />
        <TextInput
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-invalid={isInvalid}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <Caption>{strings.units[unit]}</Caption>
    </Row>
  );
}

const createStyles = ({ colors, fonts, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      start: 0,
      end: 0,
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    focused: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    input: {
      ...ltrInputStyle,
      // A browser paints an unpositioned input under the frame.
      position: 'relative',
      width: '100%',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.sm,
      paddingHorizontal: 0,
      fontFamily: fonts.semibold,
      fontSize: typography.strong.fontSize,
      color: colors.text,
      textAlign: 'center',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
