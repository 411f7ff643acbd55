import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/tokens';
import { countDaysBetween } from '../../domain/date';
import { useToday } from '../../hooks/useClock';
import { usePostponeBackupReminder, useSaveBackup } from '../../hooks/useExport';
import { usePreferences } from '../../hooks/usePreferences';

const BACKUP_INTERVAL_DAYS = 30;

/** Renders nothing until changes have had no backup for BACKUP_INTERVAL_DAYS. */
export function BackupReminderRow() {
  const { t } = useTranslation();
  const today = useToday();
  const { backupReminderStartDate } = usePreferences().deviceState;
  const saveMutation = useSaveBackup();
  const postponeMutation = usePostponeBackupReminder();
  if (
    backupReminderStartDate === null ||
    countDaysBetween(backupReminderStartDate, today) < BACKUP_INTERVAL_DAYS
  )
    return null;

  return (
    <RowCard style={styles.card}>
      <View style={layoutStyles.fill}>
        <ListRow
          icon="content-save-alert-outline"
          color="primary"
          iconColor="tertiary"
          title={t('backup.save')}
          titleVariant="labelLarge"
          description={t('backup.overdue')}
          accessory={null}
          onPress={() => saveMutation.mutate()}
        />
      </View>
      <IconAction
        icon="close"
        color="onSurfaceVariant"
        label={t('backup.postpone')}
        onPress={() => postponeMutation.mutate()}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
});
