import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

export const haptic = {
  select: () => void selectionAsync(),
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
};
