import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through a phone's screen reader. On the web the alert role does this. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
