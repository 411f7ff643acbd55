import { useTranslation } from 'react-i18next';
import { hasShiftChanges } from '../domain/shiftPlan';
import { commitShiftChanges } from '../services/shiftChangeService';
import { showSnackbar } from '../stores/snackbarStore';
import { showWriteSuccess } from './feedback';
import { useActionMutation } from './useServiceMutation';

/** Returns `offerUndo(message, inverseChanges)`, which confirms a change to shifts with Undo. */
export function useOfferUndo(undoLabel) {
  const { t } = useTranslation();
  const undoMutation = useActionMutation(commitShiftChanges, {
    onSuccess: () => showSnackbar(t('common.undone')),
  });

  return function offerUndo(message, inverseChanges) {
    const undoAction = {
      label: undoLabel ?? t('common.undo'),
      isUndo: true,
      onPress: () => undoMutation.mutate(inverseChanges),
    };
    if (hasShiftChanges(inverseChanges)) showWriteSuccess(message, undoAction);
    else showSnackbar(message);
  };
}
