import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A phone without a vibrator may reject, and the user has nothing to act on.
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
