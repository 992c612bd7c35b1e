import * as Haptics from 'expo-haptics';

/** Feedback is optional: a device without a vibration motor rejects the call. */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}
