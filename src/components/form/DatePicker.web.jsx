/** An Arabic month calendar, open while mounted. A browser's own follows the browser's language. */
import { addCalendarDays, getMonthStart } from '@marmar/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { Sheet } from '../sheet';
import { AppText, Caption, PressableScale, RoundButton, Row } from '../ui';

const WEEKDAY_COUNT = 7;
const CELL_COUNT = 6 * WEEKDAY_COUNT;

/** Returns six weeks of dates, from the Saturday on or before `monthStart`. */
function listGridDates(monthStart) {
  const leadingDayCount = (new Date(monthStart).getUTCDay() + 1) % WEEKDAY_COUNT;
  return Array.from({ length: CELL_COUNT }, (_, index) =>
    addCalendarDays(monthStart, index - leadingDayCount),
  );
}

export function DatePicker({ title, value, minimumDate, onSelect, onClose }) {
  const styles = useThemedStyles(createStyles);
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const [year, month] = monthStart.split('-');
  const shiftMonth = (dayCount) =>
    setMonthStart(getMonthStart(addCalendarDays(monthStart, dayCount)));

  function renderDay(date) {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <PressableScale
        key={date}
        aria-label={formatDate(date)}
        aria-pressed={isSelected}
        isDisabled={date < minimumDate}
        onPress={() => onSelect(date)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText
          align="center"
          variant={isSelected ? 'strong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {Number(date.slice(8))}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row justify="space-between">
        <RoundButton
          icon="chevron-forward"
          label={strings.calendar.previousMonth}
          isDisabled={monthStart <= minimumDate}
          onPress={() => shiftMonth(-1)}
        />
        <AppText variant="heading" aria-live="polite">
          {`${strings.time.months[month - 1]} ${year}`}
        </AppText>
        <RoundButton
          icon="chevron-back"
          label={strings.calendar.nextMonth}
          onPress={() => shiftMonth(31)}
        />
      </Row>
      <Row gap="none" isWrapping>
        {strings.calendar.weekdays.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Caption variant="micro" align="center">
              {weekday}
            </Caption>
          </View>
        ))}
        {listGridDates(monthStart).map(renderDay)}
      </Row>
    </Sheet>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    cell: {
      width: `${100 / WEEKDAY_COUNT}%`,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    selectedCell: { backgroundColor: colors.primary },
  });
