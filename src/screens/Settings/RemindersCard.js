import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { Touchable } from '../../components/Touchable';
import { ICON_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import { SHIFT_LEAD_MINUTES } from '../../domain/schemas/settings';
import { useOpenSystemSettings } from '../../hooks/useSystemSettings';
import { requestReminderSync, useReminderSyncStore } from '../../stores/reminderSyncStore';
import { ChoiceRow, TimeRow } from './SettingRows';

function EnablePrompt() {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <Touchable onPress={() => openSystemSettings()} style={[layoutStyles.row, styles.prompt]}>
      <AppText variant="labelLarge" color="tertiary" style={layoutStyles.shrink}>
        {t('settings.enableInSystem')}
      </AppText>
      <AppIcon name="open-in-new" size={ICON_SIZE.sm} color="tertiary" />
    </Touchable>
  );
}

/** `permissions` is undefined until it has loaded. */
export function RemindersCard({ settings, permissions, onChange }) {
  const { t } = useTranslation();
  const { shiftLeadMin, paydayReminder, paydayReminderTime } = settings;
  const hasSyncFailed = useReminderSyncStore((state) => state.hasFailed);

  function isBlocked(channelId) {
    return (
      permissions?.notifications === 'denied' || permissions?.blockedChannelIds.includes(channelId)
    );
  }

  return (
    <RowCard title={t('settings.reminders')}>
      <ChoiceRow
        icon="bell-outline"
        title={t('settings.shiftLead')}
        values={SHIFT_LEAD_MINUTES}
        formatValue={(value) => t(`settings.shiftLeads.${value}`)}
        value={shiftLeadMin}
        onChange={(value) => onChange({ shiftLeadMin: value })}
      />
      {shiftLeadMin > 0 && isBlocked('shift') && <EnablePrompt />}
      <SwitchRow
        icon="cash-clock"
        title={t('settings.paydayReminder')}
        isOn={paydayReminder}
        onChange={(value) => onChange({ paydayReminder: value })}
      />
      {paydayReminder && isBlocked('payday') && <EnablePrompt />}
      <TimeRow
        icon="clock-outline"
        title={t('settings.paydayReminderTime')}
        disabled={!paydayReminder}
        value={paydayReminderTime}
        onChange={(value) => onChange({ paydayReminderTime: value })}
      />
      {hasSyncFailed && (
        <Notice tone="error" message={t('settings.syncFailed')} onRetry={requestReminderSync} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.md,
    marginLeft: ICON_SIZE.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
