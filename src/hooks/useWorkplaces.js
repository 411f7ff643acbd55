import { useTranslation } from 'react-i18next';
import {
  deleteWorkplace,
  loadRepricedShiftDates,
  loadWorkplaceDraft,
  loadWorkplaceOverviews,
  loadWorkplaces,
  saveWorkplace,
} from '../services/workplaceService';
import { useToday } from './useClock';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useScreenQuery, useServiceQuery } from './useServiceQuery';
import { useOfferUndo } from './useUndo';

export function useWorkplaces() {
  return useServiceQuery('workplaces', loadWorkplaces);
}

export function useWorkplaceOverviews() {
  return useScreenQuery('workplaceOverviews', loadWorkplaceOverviews, { today: useToday() });
}

export function useWorkplaceDraft(workplaceId) {
  return useDraftQuery('workplaceDraft', loadWorkplaceDraft, { workplaceId });
}

export function useRepricedShiftDates(workplace) {
  return useServiceQuery('repricedShiftDates', loadRepricedShiftDates, workplace);
}

export function useSaveWorkplace() {
  return useServiceMutation(saveWorkplace, { successKey: 'workplaceEditor.saved' });
}

export function useArchiveWorkplace() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo(t('workplaceEditor.restoreShifts'));
  return useActionMutation(saveWorkplace, {
    onSuccess: ({ inverseChanges }) => offerUndo(t('workplaceEditor.archived'), inverseChanges),
  });
}

export function useDeleteWorkplace() {
  return useActionMutation(deleteWorkplace, { successKey: 'workplaceEditor.deleted' });
}
