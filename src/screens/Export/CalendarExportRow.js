import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { ProgressDialog } from '../../components/ProgressDialog';
import { TaskRow } from '../../components/TaskRow';
import { useExportToCalendar } from '../../hooks/useExport';
import { useOpenSystemSettings } from '../../hooks/useSystemSettings';

export function CalendarExportRow({ selection, disabled }) {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { mutate, reset, isPending, data: result } = useExportToCalendar();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  function startExport(allowsAccountCalendar) {
    setProgress(null);
    abortControllerRef.current = new AbortController();
    mutate({
      selection,
      allowsAccountCalendar,
      signal: abortControllerRef.current.signal,
      onProgress: setProgress,
    });
  }

  function openPermissionSettings() {
    reset();
    openSystemSettings();
  }

  return (
    <>
      <TaskRow
        icon="calendar-export"
        title={t('deviceCalendar.export')}
        description={t('deviceCalendar.exportHelp')}
        disabled={disabled}
        isPending={isPending}
        onPress={() => startExport(false)}
      />
      {isPending && progress && (
        <ProgressDialog
          onStop={() => abortControllerRef.current.abort()}
          title={t('deviceCalendar.exporting')}
          message={t('deviceCalendar.progress', progress)}
          progress={progress.completedCount / progress.totalCount}
        />
      )}
      {result?.status === 'denied' && (
        <AppDialog
          title={t('deviceCalendar.deniedTitle')}
          message={t('deviceCalendar.deniedMessage')}
          onDismiss={reset}
          actions={[{ label: t('common.openSettings'), onPress: openPermissionSettings }]}
        />
      )}
      {result?.status === 'needsAccountCalendar' && (
        <AppDialog
          title={t('deviceCalendar.accountTitle')}
          message={t('deviceCalendar.accountMessage')}
          onDismiss={reset}
          actions={[
            { label: t('deviceCalendar.accountConfirm'), onPress: () => startExport(true) },
          ]}
        />
      )}
    </>
  );
}
