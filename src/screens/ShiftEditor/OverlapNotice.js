import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { planShifts } from '../../domain/shiftPlan';
import { formatShiftReference } from '../../formatters/shift';
import { useAdjacentShifts } from '../../hooks/useShifts';
import { usePricedShift } from './usePricedShift';

function findOverlaps(pricedShift, existingShifts) {
  if (!pricedShift) return { conflicts: [], otherWorkplaceOverlaps: [] };
  return planShifts({
    candidateShifts: [pricedShift.shift],
    existingShifts,
    conflictPolicy: 'skip',
  }).entries[0];
}

/** Names the shift that the form overlaps: an error at the same workplace, else a warning. */
export function OverlapNotice({ workplaces }) {
  const { t } = useTranslation();
  const { data: adjacentShifts = [] } = useAdjacentShifts(useWatch({ name: 'date' }));
  const { conflicts, otherWorkplaceOverlaps } = findOverlaps(
    usePricedShift(workplaces),
    adjacentShifts,
  );
  const hasConflict = conflicts.length > 0;

  const otherShift = conflicts[0] ?? otherWorkplaceOverlaps[0];
  if (!otherShift) return null;
  return (
    <Notice
      tone={hasConflict ? 'error' : 'tertiary'}
      message={t(hasConflict ? 'shiftEditor.conflict' : 'shiftEditor.overlapWarning', {
        shift: formatShiftReference(otherShift, workplaces, t),
      })}
    />
  );
}
