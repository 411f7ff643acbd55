import { useTranslation } from 'react-i18next';
import { formatPlanOutcome } from '../formatters/shiftPlan';
import { applyRotation, applyTemplate, loadRotationPreview } from '../services/planningService';
import { deselectDates, focusDate } from '../stores/calendarStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useActionMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';
import { useOfferUndo } from './useUndo';

/** When conflicts block every shift, the snackbar offers to replace the existing ones. */
export function useApplyTemplate() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  const mutation = useActionMutation(applyTemplate, {
    onSuccess: (plan, request) => {
      if (plan.isUnchanged) {
        showSnackbar(formatPlanOutcome(plan, t), {
          label: t('plan.replace'),
          onPress: () => mutation.mutate({ ...request, conflictPolicy: 'overwrite' }),
        });
        return;
      }
      deselectDates(request.dates);
      offerUndo(formatPlanOutcome(plan, t), plan.inverseChanges);
    },
  });
  return mutation;
}

export function useApplyRotation() {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useActionMutation(applyRotation, {
    onSuccess: (plan, { range }) => {
      focusDate(range.startDate);
      offerUndo(formatPlanOutcome(plan, t), plan.inverseChanges);
    },
  });
}

/** Loads nothing while `request.range` is undefined. */
export function useRotationPreview(request) {
  return useServiceQuery('rotationPreview', loadRotationPreview, request, {
    enabled: request.range !== undefined,
    // Reloading after the commit would show every new shift in conflict with itself.
    staleTime: 'static',
  });
}
