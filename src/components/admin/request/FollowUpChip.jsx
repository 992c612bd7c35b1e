/** Shows the date on which an open request returns to the follow-up list, and changes it. */
import { addCalendarDays, getCairoDate } from '@marmar/domain';
import { useState } from 'react';

import { useIsOnline } from '../../../context/ConnectivityContext';
import { useServices } from '../../../context/ServicesContext';
import { useInboxEntry } from '../../../hooks/dashboard/useInboxEntries';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useNow';
import { getErrorText, strings } from '../../../i18n';
import { formatDay } from '../../../i18n/inboxText';
import { ChoiceField } from '../../form';
import { DateField } from '../../form/DateField';
import { Sheet } from '../../sheet';
import { AppButton, Chip } from '../../ui';

function FollowUpSheet({ requestId, storedDate, onClose }) {
  const { requestActionsApi } = useServices();
  const today = getCairoDate(new Date(useNow()));
  const [date, setDate] = useState(storedDate);
  const saveAction = useAsyncAction(async (followUpDate) => {
    setDate(followUpDate);
    await requestActionsApi.setFollowUpDate({ requestId, followUpDate });
    onClose();
  });
  const options = Object.entries({ ...strings.followUp.days, ...strings.followUp.laterDays })
    .map(([dayCount, label]) => ({ value: addCalendarDays(today, Number(dayCount)), label }))
    .filter(({ value }) => value >= today);

  return (
    <Sheet title={strings.followUp.title} subtitle={strings.followUp.hint} onClose={onClose}>
      <ChoiceField
        label={strings.followUp.title}
        isLabelHidden
        options={options}
        value={date}
        onChange={saveAction.run}
      />
      <DateField
        label={strings.followUp.otherDate}
        value={date ?? ''}
        minimumDate={today}
        errorText={saveAction.error && getErrorText(saveAction.error)}
        onChange={saveAction.run}
      />
      {storedDate && (
        <AppButton
          variant="text"
          icon="close"
          label={strings.followUp.remove}
          onPress={() => saveAction.run(null)}
        />
      )}
    </Sheet>
  );
}

export function FollowUpChip({ request }) {
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const date = useInboxEntry(request)?.followUpDate;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon="time-outline"
        label={date ? strings.followUp.date(formatDay(date, nowMs)) : strings.followUp.add}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FollowUpSheet
          requestId={request.id}
          storedDate={date}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
