/** The account's push setting. It shows a change at once, and reverts it when the save fails. */
import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { SwitchRow } from './SwitchRow';

export function NotificationSwitch() {
  const { profileApi } = useServices();
  const { user, profile, isProfileLoading } = useAccount();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [change, setChange] = useState(null);
  const { run } = useAsyncAction(async (notifyEnabled) => {
    setChange({ baseProfile: profile, notifyEnabled });
    await profileApi.saveProfile(user.uid, { notifyEnabled }).catch((error) => {
      setChange(null);
      showError(error);
    });
  });
  const { notifyEnabled = true } = change?.baseProfile === profile ? change : profile;

  return (
    <SwitchRow
      icon="notifications-outline"
      label={strings.notifications.toggle}
      hint={isOnline ? strings.notifications.toggleHint : strings.common.offline}
      isOn={notifyEnabled}
      isDisabled={!isOnline || isProfileLoading}
      onChange={run}
    />
  );
}
