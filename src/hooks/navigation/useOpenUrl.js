import { Linking } from 'react-native';

import { useToast } from '../../context/ToastContext';

/** Returns `openUrl(url)`, which opens another app or a new browser tab and toasts a failure. */
export function useOpenUrl() {
  const { showError } = useToast();
  return (url) => Linking.openURL(url).catch(() => showError('link-unsupported'));
}
