import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/tokens';
import { useOpenDialog } from '../hooks/useOpenDialog';
import { AppButton } from './AppButton';
import { AppText, SecondaryText } from './AppText';

/**
 * A modal dialog, open while mounted. `actions` holds `AppButton` props. With `onDismiss`, a
 * dismiss button precedes them, and the backdrop and Android's back button call it too.
 */
export function AppDialog({ title, message, actions = [], dismissLabel, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS, a percentage would be relative to Paper's outer view, which has the dialog's own
  // height.
  const maxHeight = useWindowDimensions().height - top - bottom - 2 * SPACING.xl;
  useOpenDialog(onDismiss);

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={[styles.container, { backgroundColor: colors.surface, maxHeight }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} persistentScrollbar>
            <AppText variant="headlineSmall" role="heading">
              {title}
            </AppText>
            {message ? <SecondaryText variant="bodyLarge">{message}</SecondaryText> : null}
            {children ? <View>{children}</View> : null}
          </ScrollView>
          <View style={styles.actions}>
            {onDismiss && (
              <AppButton label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
            )}
            {actions.map((action) => (
              <AppButton key={action.label} {...action} />
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    borderRadius: RADIUS.hero,
  },
  dialog: { flexShrink: 1, paddingTop: SPACING.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: SPACING.md,
  },
});
