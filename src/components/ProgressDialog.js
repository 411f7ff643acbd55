import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppDialog } from './AppDialog';

/**
 * Blocks the screen during long work. Without `progress`, from 0 to 1, the bar is indeterminate.
 */
export function ProgressDialog({ title, message, progress, onStop }) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      message={message}
      actions={onStop && [{ label: t('common.stop'), onPress: onStop }]}
    >
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          indeterminate={progress === undefined}
          progress={progress}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginTop: SPACING.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
