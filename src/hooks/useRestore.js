import {
  loadSnapshotCandidate,
  pickRestoreCandidate,
  restoreBackup,
} from '../services/restoreService';
import { showWriteSuccess } from './feedback';
import { useExclusiveMutation, useServiceMutation } from './useServiceMutation';

function loadCandidate(serviceContext, source) {
  return source === 'file'
    ? pickRestoreCandidate(serviceContext)
    : loadSnapshotCandidate(serviceContext);
}

/**
 * The state of `RestoreDialogs`. `candidateMutation.mutate(source)` starts it with `file`, `undo`
 * or `redo`.
 */
export function useRestore() {
  const candidateMutation = useExclusiveMutation('transfer', loadCandidate);
  const restoreMutation = useServiceMutation(restoreBackup, {
    onSuccess: (result, { backup }) => {
      candidateMutation.reset();
      // A restore can change the language, so the message is translated when it is displayed.
      showWriteSuccess((t) => t('restore.restored', { count: backup.shifts.length }));
    },
  });
  return { candidateMutation, restoreMutation };
}
