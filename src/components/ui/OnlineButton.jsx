/** An AppButton whose action needs the server, so it is also disabled while offline. */
import { useIsOnline } from '../../context/ConnectivityContext';
import { AppButton } from './AppButton';

export function OnlineButton({ isDisabled = false, ...buttonProps }) {
  const isOnline = useIsOnline();
  return <AppButton isDisabled={isDisabled || !isOnline} {...buttonProps} />;
}
