// Every write to shifts is one value, `{ upsertedShifts, deletedShifts }`.
import {
  deleteShiftsByIds,
  listShiftsByIds,
  listShiftsInRange,
  upsertShifts,
} from '../database/shiftRepository';
import { findConflict, getOverlapSearchRange } from '../domain/conflicts';
import { DomainError } from '../domain/DomainError';

function getIds(shifts) {
  return shifts.map((shift) => shift.id);
}

async function assertNoConflict(connection, upsertedShifts, replacedIds) {
  if (upsertedShifts.length === 0) return;
  const nearbyShifts = await listShiftsInRange(connection, getOverlapSearchRange(upsertedShifts));
  const unchangedShifts = nearbyShifts.filter((shift) => !replacedIds.has(shift.id));
  const conflict = findConflict([...unchangedShifts, ...upsertedShifts]);
  if (conflict) throw new DomainError('shiftConflict', { shiftIds: getIds(conflict) });
}

/** Does the work of `commitShiftChanges` inside the caller's transaction. */
export async function writeShiftChanges(connection, { upsertedShifts, deletedShifts }) {
  const previousShifts = await listShiftsByIds(
    connection,
    getIds([...upsertedShifts, ...deletedShifts]),
  );
  const previousIds = new Set(getIds(previousShifts));
  await assertNoConflict(connection, upsertedShifts, previousIds);

  await deleteShiftsByIds(connection, getIds(deletedShifts));
  await upsertShifts(connection, upsertedShifts);

  return {
    upsertedShifts: previousShifts,
    deletedShifts: upsertedShifts.filter((shift) => !previousIds.has(shift.id)),
  };
}

/**
 * Applies `changes` atomically and resolves to the inverse changes, which undo them.
 * Rejects with `shiftConflict` when two shifts of one workplace would overlap.
 */
export function commitShiftChanges({ database }, changes) {
  return database.runTransaction((connection) => writeShiftChanges(connection, changes));
}
