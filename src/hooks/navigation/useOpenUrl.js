import { Linking, Platform } from 'react-native';

import { useToast } from '../../context/ToastContext';

async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it calls, and reports Cancel as the same failure as a missing phone app.
    const hasCallPrompt = Platform.OS === 'ios' && url.startsWith('tel:');
    if (!hasCallPrompt || !(await Linking.canOpenURL(url))) throw error;
  }
}

/** Returns `openUrl(url)`, which opens another app or a new browser tab and toasts a failure. */
export function useOpenUrl() {
  const { showError } = useToast();
  return (url) => openUrl(url).catch(() => showError('link-unsupported'));
}
