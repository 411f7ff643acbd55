import { useTranslation } from 'react-i18next';
import { formatDate } from '../formatters/date';
import {
  deleteShifts,
  loadAdjacentShifts,
  loadShiftDraft,
  saveShift,
} from '../services/shiftService';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useScreenQuery } from './useServiceQuery';
import { useOfferUndo } from './useUndo';

export function useShiftDraft(parameters) {
  return useDraftQuery('shiftDraft', loadShiftDraft, parameters);
}

export function useAdjacentShifts(date) {
  return useScreenQuery('adjacentShifts', loadAdjacentShifts, { date });
}

export function useSaveShift() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useServiceMutation(saveShift, {
    onSuccess: (inverseChanges, shift) =>
      offerUndo(t('shiftEditor.saved', { date: formatDate(shift.date, t) }), inverseChanges),
  });
}

export function useDeleteShifts() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useActionMutation(deleteShifts, {
    onSuccess: (inverseChanges, shifts) =>
      offerUndo(t('shift.deleted', { count: shifts.length }), inverseChanges),
  });
}
