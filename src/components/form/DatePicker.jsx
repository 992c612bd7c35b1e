/** The system's date picker, open while mounted: a dialog on Android, a calendar in a sheet on iOS. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { Sheet } from '../sheet';
import { AppButton } from '../ui';

// The picker works in the device's time zone. Noon exists on a daylight-saving day too.
const parseLocalDate = (isoDate) => new Date(`${isoDate}T12:00:00`);
const formatLocalDate = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

function AndroidDatePicker({ value, minimumDate, onSelect, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseLocalDate(value),
      minimumDate: parseLocalDate(minimumDate),
      positiveButton: { label: strings.calendar.confirm },
      negativeButton: { label: strings.common.cancel },
      onValueChange: (_event, date) => onSelect(formatLocalDate(date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosDatePicker({ title, value, minimumDate, onSelect, onClose }) {
  const { colors, scheme } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseLocalDate(value));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <AppButton
          label={strings.calendar.confirm}
          onPress={() => onSelect(formatLocalDate(selectedDate))}
        />
      }
    >
      <DateTimePicker
        display="inline"
        locale="ar-EG"
        themeVariant={scheme}
        accentColor={colors.primary}
        value={selectedDate}
        minimumDate={parseLocalDate(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
