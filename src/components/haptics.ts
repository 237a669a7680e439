import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type HapticFeedback = keyof typeof FEEDBACK_PLAYERS;

/** Haptics are optional feedback, so a rejection on a device without a motor is ignored. */
export function playHaptic(feedback: HapticFeedback): void {
  FEEDBACK_PLAYERS[feedback]().catch(() => {});
}
