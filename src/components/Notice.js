import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  tertiary: 'alert-outline',
  primary: 'information-outline',
};

/** An inline error (`error`), warning (`tertiary`) or hint (`primary`). `onRetry` adds Retry. */
export function Notice({ tone, message, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(tone !== 'primary' && message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={TONE_ICONS[tone]} size={ICON_SIZE.md} color={tone} />
      <AppText variant="bodySmall" role="alert" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <AppButton label={t('common.retry')} onPress={onRetry} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', marginRight: -SPACING.sm },
});
