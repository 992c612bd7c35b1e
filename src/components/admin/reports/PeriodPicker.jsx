/** Chips for the preset periods, and two dates for any other. Takes the result of `useReportPeriod`. */
import { strings } from '../../../i18n';
import { PERIOD_PRESETS } from '../../../utils/report/periods';
import { FieldRow } from '../../form';
import { DateField } from '../../form/DateField';
import { Chip, ChipRow } from '../../ui';

const EARLIEST_DATE = '2020-01-01';

export function PeriodPicker({ presetName, period, selectPreset, selectPeriod }) {
  const { startDate, endDate } = period;
  return (
    <>
      <ChipRow role="radiogroup" aria-label={strings.reports.period}>
        {Object.keys(PERIOD_PRESETS).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={strings.reports.periods[name]}
            isSelected={name === presetName}
            onPress={() => selectPreset(name)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={strings.reports.periods.custom}
          isSelected={!presetName}
          onPress={() => selectPeriod(period)}
        />
      </ChipRow>
      {!presetName && (
        <FieldRow>
          <DateField
            label={strings.reports.startDate}
            value={startDate}
            minimumDate={EARLIEST_DATE}
            onChange={(date) =>
              selectPeriod({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
          <DateField
            label={strings.reports.endDate}
            value={endDate}
            minimumDate={startDate}
            onChange={(date) => selectPeriod({ startDate, endDate: date })}
          />
        </FieldRow>
      )}
    </>
  );
}
