/** Tells a user who has notifications on that this device does not allow them yet. */
import { useAccount } from '../../context/AccountContext';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { Notice } from '../ui';

export function PushPermissionNotice() {
  const { openSettings } = useServices().pushService;
  const { profile } = useAccount();
  const { permission, requestPermission } = usePush();
  const noticeProps = {
    undetermined: {
      message: strings.notifications.permissionMissing,
      action: { label: strings.notifications.allow, onPress: requestPermission },
    },
    denied: {
      message: strings.notifications.permissionDenied,
      action: openSettings && { label: strings.notifications.openSettings, onPress: openSettings },
    },
  }[permission];
  if (!noticeProps || !profile || profile.notifyEnabled === false) return null;
  return <Notice icon="notifications-off-outline" {...noticeProps} />;
}
