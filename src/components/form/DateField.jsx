/** A calendar date, shown in Arabic. `value` and `minimumDate` are YYYY-MM-DD strings. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { AppIcon, AppText, FieldFrame, PressableScale } from '../ui';
import { DatePicker } from './DatePicker';

export function DateField({ ref, label, value, minimumDate, onChange, ...frameProps }) {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame label={label} isFocused={isOpen} {...frameProps}>
      <PressableScale
        ref={ref}
        aria-label={strings.calendar.fieldName(label, formatDate(value))}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText>{formatDate(value)}</AppText>
        <AppIcon name="calendar-outline" size={20} color="muted" />
      </PressableScale>
      {isOpen && (
        <DatePicker
          title={label}
          value={value < minimumDate ? minimumDate : value}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.md,
    },
  });
