import { createShiftIndex } from './conflicts';

/** Returns whether the shift of a plan entry is written. */
export function isAccepted({ action }) {
  return action === 'add' || action === 'overwrite';
}

function planShift(shift, { existingIndex, acceptedIndex, conflictPolicy }) {
  function isSameWorkplace(otherShift) {
    return otherShift.workplaceId === shift.workplaceId;
  }

  const existingOverlaps = existingIndex.findOverlappingShifts(shift);
  const acceptedOverlaps = acceptedIndex.findOverlappingShifts(shift);
  const otherWorkplaceOverlaps = [...existingOverlaps, ...acceptedOverlaps].filter(
    (otherShift) => !isSameWorkplace(otherShift),
  );
  const entry = { shift, otherWorkplaceOverlaps };

  const acceptedConflicts = acceptedOverlaps.filter(isSameWorkplace);
  if (acceptedConflicts.length > 0) {
    return { ...entry, action: 'exclude', conflicts: acceptedConflicts };
  }
  const conflicts = existingOverlaps.filter(isSameWorkplace);
  return { ...entry, action: conflicts.length > 0 ? conflictPolicy : 'add', conflicts };
}

/**
 * Decides what happens to each of the chronological `candidateShifts`. `conflictPolicy` is `skip`
 * or `overwrite`. Returns `changes` for `commitShiftChanges`, and one of `entries` per candidate:
 * - `action`: `add`; the policy, on a conflict with an existing shift; or `exclude`, on a conflict
 *   with an earlier accepted candidate.
 * - `conflicts`: the shifts that caused that action.
 * - `otherWorkplaceOverlaps`: overlapping shifts at other workplaces, which only warn.
 */
export function planShifts({ candidateShifts, existingShifts, conflictPolicy }) {
  const existingIndex = createShiftIndex(existingShifts);
  const acceptedIndex = createShiftIndex([]);
  const entries = [];
  const upsertedShifts = [];
  const deletedShifts = new Set();

  for (const shift of candidateShifts) {
    const entry = planShift(shift, { existingIndex, acceptedIndex, conflictPolicy });
    entries.push(entry);
    if (!isAccepted(entry)) continue;
    acceptedIndex.addShift(shift);
    upsertedShifts.push(shift);
    for (const conflictingShift of entry.conflicts) deletedShifts.add(conflictingShift);
  }
  return { entries, changes: { upsertedShifts, deletedShifts: [...deletedShifts] } };
}

export function countPlanOutcomes({ entries, changes }) {
  const acceptedEntries = entries.filter(isAccepted);
  return {
    addedCount: acceptedEntries.length,
    skippedCount: entries.length - acceptedEntries.length,
    removedCount: changes.deletedShifts.length,
    overlapCount: acceptedEntries.filter((entry) => entry.otherWorkplaceOverlaps.length > 0).length,
  };
}

export function hasShiftChanges({ upsertedShifts, deletedShifts }) {
  return upsertedShifts.length + deletedShifts.length > 0;
}
