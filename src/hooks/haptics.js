import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic() {
  // Feedback is optional: a device without a vibrator must not fail the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
