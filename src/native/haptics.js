import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function createHaptics() {
  return {
    playImpact() {
      impactAsync(ImpactFeedbackStyle.Medium);
    },
    playSuccess() {
      notificationAsync(NotificationFeedbackType.Success);
    },
  };
}
