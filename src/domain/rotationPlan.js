import { groupBy, indexById } from './collections';
import { isDateInRange, listDates } from './date';
import { changePresetWorkplace } from './shift';
import { planShifts } from './shiftPlan';

/** Returns the other shifts in `range` at the workplaces of `candidateShifts`. */
function listOtherShifts({ range, candidateShifts, existingShifts, overwrittenShifts }) {
  const workplaceIds = new Set(candidateShifts.map((shift) => shift.workplaceId));
  const overwrittenIds = new Set(overwrittenShifts.map((shift) => shift.id));
  return existingShifts.filter(
    (shift) =>
      workplaceIds.has(shift.workplaceId) &&
      isDateInRange(shift.date, range) &&
      !overwrittenIds.has(shift.id),
  );
}

/**
 * Plans `request`, `{ rotation, range, workplaceId, conflictPolicy, removesOtherShifts }`, where a
 * non-null `workplaceId` overrides that of each template. A day whose template is not among
 * `templates` is a day off. `createCandidate(date, template)` returns a new shift.
 *
 * Returns the result of `planShifts` and `days`: `{ date, template, entry, removedShifts }` for
 * each date, without `template` and `entry` on a day off.
 */
export function planRotation(request, { templates, existingShifts, createCandidate }) {
  const { rotation, range, workplaceId, conflictPolicy, removesOtherShifts } = request;
  const templatesById = indexById(templates);
  const rotationDays = listDates(range).map((date, index) => ({
    date,
    template: templatesById.get(rotation.days[index % rotation.days.length]),
  }));
  const candidateShifts = rotationDays
    .filter(({ template }) => template)
    .map(({ date, template }) =>
      createCandidate(date, changePresetWorkplace(template, workplaceId ?? template.workplaceId)),
    );

  const { entries: plannedEntries, changes } = planShifts({
    candidateShifts,
    existingShifts,
    conflictPolicy,
  });
  const removedShifts =
    conflictPolicy === 'overwrite' && removesOtherShifts
      ? listOtherShifts({
          range,
          candidateShifts,
          existingShifts,
          overwrittenShifts: changes.deletedShifts,
        })
      : [];

  const deletedShifts = new Set([...changes.deletedShifts, ...removedShifts]);
  const entries = plannedEntries.map((entry) => ({
    ...entry,
    otherWorkplaceOverlaps: entry.otherWorkplaceOverlaps.filter(
      (shift) => !deletedShifts.has(shift),
    ),
  }));

  const entriesByDate = new Map(entries.map((entry) => [entry.shift.date, entry]));
  const removedShiftsByDate = groupBy(removedShifts, (shift) => shift.date);
  return {
    entries,
    changes: { ...changes, deletedShifts: [...deletedShifts] },
    days: rotationDays.map((day) => ({
      ...day,
      entry: entriesByDate.get(day.date),
      removedShifts: removedShiftsByDate.get(day.date) ?? [],
    })),
  };
}
