import { useTranslation } from 'react-i18next';
import { formatPlanOutcome } from '../formatters/shiftPlan';
import { applyRotation, applyTemplate, loadRotationPreview } from '../services/planningService';
import { useActionMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';
import { useOfferUndo } from './useUndo';

function usePlanMutation(applyPlan) {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  return useActionMutation(applyPlan, {
    onSuccess: (plan) => offerUndo(formatPlanOutcome(plan, t), plan.inverseChanges),
  });
}

export function useApplyTemplate() {
  return usePlanMutation(applyTemplate);
}

export function useApplyRotation() {
  return usePlanMutation(applyRotation);
}

/** Loads nothing while `request.range` is undefined. */
export function useRotationPreview(request) {
  return useServiceQuery('rotationPreview', loadRotationPreview, request, {
    enabled: request.range !== undefined,
    // Reloading after the commit would show every new shift in conflict with itself.
    staleTime: 'static',
    gcTime: 0,
  });
}
