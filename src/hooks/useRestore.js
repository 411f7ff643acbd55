import { useTranslation } from 'react-i18next';
import { loadUndoCandidate, pickRestoreCandidate, restoreBackup } from '../services/restoreService';
import { useExclusiveMutation, useServiceMutation } from './useServiceMutation';
import { showWriteSuccess } from './useUndo';

function loadCandidate(serviceContext, source) {
  return source === 'file'
    ? pickRestoreCandidate(serviceContext)
    : loadUndoCandidate(serviceContext);
}

/** The state of `RestoreDialogs`. `candidateMutation.mutate(source)` starts it from a `file` or the `snapshot`. */
export function useRestore() {
  const { t } = useTranslation();
  const candidateMutation = useExclusiveMutation('transfer', loadCandidate);
  const restoreMutation = useServiceMutation(restoreBackup, {
    onSuccess: (result, backup) => {
      candidateMutation.reset();
      showWriteSuccess(t('restore.restored', { count: backup.shifts.length }));
    },
  });
  return { candidateMutation, restoreMutation };
}
