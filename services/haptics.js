import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  // A phone with no motor rejects, and that must not fail the check-in.
  confirm: () => notificationAsync(NotificationFeedbackType.Success).catch(() => {}),
};
