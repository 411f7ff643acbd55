import { useTranslation } from 'react-i18next';
import { commitShiftChanges } from '../services/shiftChangeService';
import { showSnackbar } from '../stores/snackbarStore';
import { playHaptic } from './haptics';
import { useActionMutation } from './useServiceMutation';

/** Confirms a completed write with a haptic and a snackbar. */
export function showWriteSuccess(message, action) {
  playHaptic();
  showSnackbar(message, action);
}

/** Returns `offerUndo(message, inverseChanges)`, which confirms a change to shifts with Undo. */
export function useOfferUndo(undoLabel) {
  const { t } = useTranslation();
  const undoMutation = useActionMutation(commitShiftChanges, {
    onSuccess: () => showSnackbar(t('common.undone')),
  });

  return function offerUndo(message, inverseChanges) {
    const { upsertedShifts, deletedShifts } = inverseChanges;
    const undoAction = {
      label: undoLabel ?? t('common.undo'),
      isUndo: true,
      onPress: () => undoMutation.mutate(inverseChanges),
    };
    if (upsertedShifts.length + deletedShifts.length > 0) showWriteSuccess(message, undoAction);
    else showSnackbar(message);
  };
}
