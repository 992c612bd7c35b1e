/** A calendar date, shown in Arabic. `minimumDate` is YYYY-MM-DD, and so is `value` unless empty. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { AppIcon, AppText, FieldFrame, PressableScale, RoundButton } from '../ui';
import { DatePicker } from './DatePicker';

export function DateField({
  ref,
  label,
  value,
  minimumDate,
  isClearable = false,
  onChange,
  ...frameProps
}) {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value ? formatDate(value) : strings.common.chooseDate;

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame label={label} isFocused={isOpen} {...frameProps}>
      <PressableScale
        ref={ref}
        aria-label={strings.calendar.fieldName(label, dateText)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText color={value ? 'text' : 'muted'}>{dateText}</AppText>
        <AppIcon name="calendar-outline" size={20} color="muted" />
      </PressableScale>
      {isClearable && Boolean(value) && (
        <RoundButton
          variant="plain"
          icon="close"
          color="muted"
          label={strings.common.clearField(label)}
          onPress={() => onChange('')}
        />
      )}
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
