/**
 * A picker among `options` of `{ value, label }`, with string values. The field draws the value in
 * the app's font. On Android and the web a transparent Picker lies over it and opens the system's
 * list; on iOS, where a Picker is a wheel, pressing the field expands it.
 */
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon, AppText, FieldFrame, PressableScale } from '../ui';

export function createOptions(values, labels) {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function SelectField({ label, options, value, onChange, ...frameProps }) {
  const styles = useThemedStyles(createStyles);
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function toggleWheel() {
    // The keyboard would cover the wheel, and a decimal pad has no key that closes it.
    Keyboard.dismiss();
    setIsActive(!isActive);
  }

  const valueRow = (
    <View aria-hidden style={styles.valueRow}>
      <AppText numberOfLines={1} style={styles.content}>
        {selectedLabel}
      </AppText>
      <AppIcon name="chevron-down" size={18} color="muted" />
    </View>
  );

  const picker = (
    <Picker
      {...(Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label })}
      prompt={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={styles.options}
      style={!isWheel && [StyleSheet.absoluteFill, styles.options, styles.overlay]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} isFocused={isActive} {...frameProps}>
      <View style={styles.content}>
        {isWheel ? (
          <PressableScale
            aria-label={label}
            aria-valuetext={selectedLabel}
            aria-expanded={isActive}
            onPress={toggleWheel}
          >
            {valueRow}
          </PressableScale>
        ) : (
          valueRow
        )}
        {(isActive || !isWheel) && picker}
      </View>
    </FieldFrame>
  );
}

const createStyles = ({ colors, fonts, sizes, spacing, typography }) =>
  StyleSheet.create({
    content: { flex: 1 },
    valueRow: {
      minHeight: sizes.control - 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
    },
    options: {
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.heading.fontSize,
    },
    overlay: { width: '100%', opacity: 0, backgroundColor: colors.card },
  });
