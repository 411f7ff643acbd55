// Every undoable change to shifts is one value, `{ upsertedShifts, deletedShifts }`.
import {
  deleteShiftsByIds,
  listShiftsByIds,
  listShiftsInRange,
  upsertShifts,
} from '../database/shiftRepository';
import { findConflict, getOverlapSearchRange } from '../domain/conflicts';
import { DomainError } from '../domain/DomainError';
import { hasShiftChanges } from '../domain/shiftPlan';
import { requestCalendarSync } from './deviceCalendarService';
import { runWrite } from './writeService';

function getIds(shifts) {
  return shifts.map((shift) => shift.id);
}

async function assertNoConflict(connection, upsertedShifts, replacedIds) {
  if (upsertedShifts.length === 0) return;
  const nearbyShifts = await listShiftsInRange(
    connection,
    getOverlapSearchRange(upsertedShifts.map((shift) => shift.date)),
  );
  const unchangedShifts = nearbyShifts.filter((shift) => !replacedIds.has(shift.id));
  const conflict = findConflict([...unchangedShifts, ...upsertedShifts]);
  if (conflict) throw new DomainError('shiftConflict', { shiftIds: getIds(conflict) });
}

/** Applies the changes and returns their inverse. */
async function writeShiftChanges(connection, { upsertedShifts, deletedShifts }) {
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
 * Runs an undoable change to shifts. `prepareChanges(connection)` resolves to an object with
 * `changes`; the result is that object plus `inverseChanges`, which undo them, and `isUnchanged`.
 * Rejects with `shiftConflict` when two shifts of one workplace would overlap.
 */
export async function runShiftTransaction(serviceContext, prepareChanges) {
  const result = await runWrite(serviceContext, async (connection) => {
    const plan = await prepareChanges(connection);
    return { ...plan, inverseChanges: await writeShiftChanges(connection, plan.changes) };
  });
  const { upsertedShifts } = result.changes;
  // An undeleted shift carries the id of the event that it had, and so gets a new one.
  requestCalendarSync(serviceContext, [...upsertedShifts, ...result.inverseChanges.upsertedShifts]);
  return { ...result, isUnchanged: !hasShiftChanges(result.changes) };
}

/** Runs `runShiftTransaction` for `changes` that depend on no further read. */
export function commitShiftChanges(serviceContext, changes) {
  return runShiftTransaction(serviceContext, async () => ({ changes }));
}
