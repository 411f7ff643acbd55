import { useTranslation } from 'react-i18next';
import {
  deleteWorkplace,
  loadWorkplaceDraft,
  loadWorkplaceOverviews,
  loadWorkplaces,
  saveWorkplace,
} from '../services/workplaceService';
import { useToday } from './useClock';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useDraftQuery, useScreenQuery, useServiceQuery } from './useServiceQuery';
import { confirmWrite, useOfferUndo } from './useUndo';

export function useWorkplaces() {
  return useServiceQuery('workplaces', loadWorkplaces);
}

export function useWorkplaceOverviews() {
  return useScreenQuery('workplaceOverviews', loadWorkplaceOverviews, { today: useToday() });
}

export function useWorkplaceDraft(workplaceId) {
  return useDraftQuery('workplaceDraft', loadWorkplaceDraft, { workplaceId });
}

export function useSaveWorkplace() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useServiceMutation(saveWorkplace, {
    onSuccess: (inverseChanges, { workplace }) => {
      const deletedShiftCount = inverseChanges.upsertedShifts.length;
      if (deletedShiftCount > 0)
        offerUndo(t('shift.deleted', { count: deletedShiftCount }), inverseChanges);
      else
        confirmWrite(t(workplace.archived ? 'workplaceEditor.archived' : 'workplaceEditor.saved'));
    },
  });
}

export function useDeleteWorkplace() {
  const { t } = useTranslation();
  return useActionMutation(deleteWorkplace, {
    onSuccess: () => confirmWrite(t('workplaceEditor.deleted')),
  });
}
