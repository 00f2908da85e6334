import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

const effects = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function haptic(effect: keyof typeof effects): void {
  // Tablets and some phones have no vibration motor.
  effects[effect]().catch(() => undefined);
}
