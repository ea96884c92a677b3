import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  mediumImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  heavyImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof HAPTICS;

/** Returns at once: a missing or slow vibration motor must not delay or fail the caller. */
export function playHaptic(name: HapticName): void {
  HAPTICS[name]().catch(console.warn);
}
