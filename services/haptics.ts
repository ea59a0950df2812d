import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptic = {
  select: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
};
