import { useTranslation } from 'react-i18next';
import { formatDate } from '../formatters/date';
import {
  deleteShifts,
  deleteShiftsOnDates,
  loadAdjacentShifts,
  loadShiftDraft,
  saveShift,
} from '../services/shiftService';
import { deselectDates } from '../stores/calendarStore';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useServiceQuery } from './useServiceQuery';
import { useOfferUndo } from './useUndo';

export function useShiftDraft(parameters) {
  return useDraftQuery('shiftDraft', loadShiftDraft, parameters);
}

export function useAdjacentShifts(date) {
  return useServiceQuery('adjacentShifts', loadAdjacentShifts, { date });
}

export function useSaveShift() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useServiceMutation(saveShift, {
    onSuccess: ({ inverseChanges }, shift) =>
      offerUndo(t('shiftEditor.saved', { date: formatDate(shift.date, t) }), inverseChanges),
  });
}

function useDeletionMutation(deleteData, onDeleted) {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useActionMutation(deleteData, {
    onSuccess: ({ changes, inverseChanges }, input) => {
      onDeleted?.(input);
      const count = changes.deletedShifts.length;
      offerUndo(
        count === 0 ? t('shift.nothingToDelete') : t('shift.deleted', { count }),
        inverseChanges,
      );
    },
  });
}

export function useDeleteShifts() {
  return useDeletionMutation(deleteShifts);
}

export function useDeleteShiftsOnDates() {
  return useDeletionMutation(deleteShiftsOnDates, deselectDates);
}
