import { countPlanOutcomes } from '../domain/shiftPlan';
import { joinDetails } from './text';
import { formatTimeRange } from './time';

/**
 * `18 shifts added · 1 conflict skipped`. A single skipped shift names the shift that it overlaps.
 */
export function formatPlanOutcome(plan, t) {
  const { addedCount, skippedCount, removedCount, overlapCount } = countPlanOutcomes(plan);
  if (addedCount === 0 && skippedCount === 1) {
    return t('plan.notAdded', { times: formatTimeRange(plan.entries[0].conflicts[0], t) });
  }
  return joinDetails(
    t('plan.added', { count: addedCount }),
    skippedCount > 0 && t('plan.skipped', { count: skippedCount }),
    removedCount > 0 && t('plan.removed', { count: removedCount }),
    overlapCount > 0 && t('plan.overlapsOtherJob', { count: overlapCount }),
  );
}
