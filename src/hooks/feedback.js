import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { showSnackbar } from '../stores/snackbarStore';

export function playHaptic() {
  // Feedback is optional: a device without a vibrator must not fail the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

export function showWriteSuccess(message, action) {
  playHaptic();
  showSnackbar(message, action);
}
