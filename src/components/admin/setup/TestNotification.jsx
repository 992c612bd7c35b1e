/** Sends a push to the admin's own phones, and shows what the gateway answered. */
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorText, strings } from '../../../i18n';
import { isolateLtr } from '../../../i18n/numbers';
import { PushPermissionNotice } from '../../account/PushPermissionNotice';
import {
  AppText,
  Column,
  ErrorNotice,
  Notice,
  OfflineNotice,
  OnlineButton,
  SectionHeader,
} from '../../ui';

/** `reason` is the provider's own English text, for whoever runs the gateway. */
function describeFailure({ code, platform, reason }) {
  const prefix = platform ? `${strings.testNotification.platforms[platform]}: ` : '';
  return `${prefix}${getErrorText(code)}${reason ? `\n${isolateLtr(reason)}` : ''}`;
}

export function TestNotification() {
  const { adminApi } = useServices();
  const [outcome, setOutcome] = useState(null);
  const sendAction = useAsyncAction(async () => {
    setOutcome(null);
    setOutcome(await adminApi.sendTestNotification());
  });
  const failureTexts = new Set(outcome?.failures.map(describeFailure));

  return (
    <>
      <Column>
        <SectionHeader title={strings.testNotification.title} />
        <AppText color="muted">{strings.testNotification.hint}</AppText>
      </Column>
      <PushPermissionNotice />
      <OfflineNotice />
      <ErrorNotice error={sendAction.error} />
      {outcome?.acceptedCount > 0 && (
        <Notice
          tone="success"
          isAlert
          message={strings.testNotification.accepted(outcome.acceptedCount)}
        />
      )}
      {[...failureTexts].map((text) => (
        <Notice key={text} tone="error" message={text} />
      ))}
      <OnlineButton
        variant="secondary"
        icon="notifications-outline"
        label={strings.testNotification.send}
        isLoading={sendAction.isPending}
        onPress={sendAction.run}
      />
    </>
  );
}
