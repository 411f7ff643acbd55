import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RestoreDialogs } from '../../components/restore/RestoreDialogs';
import { TaskRow } from '../../components/TaskRow';
import { formatLastBackup, formatTimestamp } from '../../formatters/backup';
import { useToday } from '../../hooks/useClock';
import { useSaveBackup, useShareBackup } from '../../hooks/useExport';
import { usePreferences } from '../../hooks/usePreferences';
import { useRestore } from '../../hooks/useRestore';

export function BackupCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { settings, deviceState } = usePreferences();
  const saveMutation = useSaveBackup();
  const shareMutation = useShareBackup();
  const restore = useRestore();

  return (
    <RowCard title={t('backup.title')}>
      <TaskRow
        icon="content-save-outline"
        title={t('backup.save')}
        description={formatLastBackup(settings.lastBackupAt, t, today)}
        isPending={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
      <TaskRow
        icon="share-variant-outline"
        title={t('backup.share')}
        description={t('backup.shareHelp')}
        isPending={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
      <ListRow
        icon="backup-restore"
        title={t('restore.start')}
        description={t('restore.startHelp')}
        onPress={() => restore.candidateMutation.mutate('file')}
      />
      {deviceState.snapshot && (
        <ListRow
          icon="undo"
          title={t(`restore.${deviceState.snapshot.action}.start`)}
          description={t('restore.undoHelp', {
            timestamp: formatTimestamp(deviceState.snapshot.createdAt, t),
          })}
          onPress={() => restore.candidateMutation.mutate(deviceState.snapshot.action)}
        />
      )}
      <RestoreDialogs {...restore} />
    </RowCard>
  );
}
