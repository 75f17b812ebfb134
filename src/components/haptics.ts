import * as Haptics from 'expo-haptics';

const EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // Rejects on a device without a vibration motor, which must not fail the user's action.
  EFFECTS[effect]().catch(() => undefined);
}
