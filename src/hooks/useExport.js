import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { postponeBackupReminder, saveBackup, shareBackup } from '../services/backupService';
import { exportToCalendar } from '../services/deviceCalendarService';
import { loadSelectionSize, loadRecentStatements } from '../services/exportSelectionService';
import { shareCsv, sharePdf } from '../services/exportService';
import { showWriteSuccess } from './feedback';
import { useToday } from './useClock';
import { PERMISSIONS_QUERY_NAME } from './usePermissions';
import { useActionMutation, useExclusiveMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';

// Exports exclude each other, because Android rejects a second share sheet.
function useExportMutation(runExport, options) {
  return useExclusiveMutation('transfer', runExport, { failureKey: 'export.failed', ...options });
}

export function useSelectionSize(selection) {
  return useServiceQuery('selectionSize', loadSelectionSize, selection);
}

export function useRecentStatements() {
  return useServiceQuery('recentStatements', loadRecentStatements, { today: useToday() });
}

export function useShareCsv() {
  return useExportMutation(shareCsv);
}

export function useSharePdf() {
  return useExportMutation(sharePdf);
}

export function useExportToCalendar() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useExportMutation(exportToCalendar, {
    failureKey: 'deviceCalendar.failed',
    onSuccess: ({ status, eventCount }) => {
      // The export can have prompted for the calendar permission.
      queryClient.invalidateQueries({ queryKey: [PERMISSIONS_QUERY_NAME] });
      if (status === 'exported')
        showWriteSuccess(t('deviceCalendar.exported', { count: eventCount }));
    },
  });
}

export function useShareBackup() {
  return useExportMutation(shareBackup);
}

export function useSaveBackup() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useExportMutation(saveBackup, {
    onSuccess: async (isSaved) => {
      if (!isSaved) return;
      await queryClient.invalidateQueries();
      showWriteSuccess(t('backup.saved'));
    },
  });
}

export function usePostponeBackupReminder() {
  return useActionMutation(postponeBackupReminder);
}
