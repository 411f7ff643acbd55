import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { closeSnackbar, useSnackbarStore } from '../stores/snackbarStore';

const DURATION_MS = 4000;
// Long enough to reach Undo with a screen reader.
const ACTION_DURATION_MS = 20_000;

/** Shows the store's snackbar on the focused screen, so that it survives navigation. */
export function ScreenSnackbar() {
  const { t } = useTranslation();
  const { snackbar, sequenceNumber } = useSnackbarStore();
  const isFocused = useIsFocused();
  const message = typeof snackbar?.message === 'function' ? snackbar.message(t) : snackbar?.message;
  useAnnouncement(isFocused && message);
  if (!snackbar || !isFocused) return null;

  const { action } = snackbar;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      action={action && { ...action, contentStyle: styles.action }}
      duration={action ? ACTION_DURATION_MS : DURATION_MS}
      onDismiss={closeSnackbar}
      onIconPress={action && closeSnackbar}
      iconAccessibilityLabel={t('common.dismiss')}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { marginTop: 0, marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  action: { minHeight: MIN_TOUCH_SIZE },
});
