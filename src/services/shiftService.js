import {
  findFirstDateWithoutShift,
  findLastSavedShift,
  findLatestShift,
  listRecentCustomShifts,
  listShiftsByIds,
  listShiftsInRange,
  listShiftsOnDates,
} from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { getOverlapSearchRange } from '../domain/conflicts';
import { MAX_DATE, toDateString } from '../domain/date';
import { adaptPresetToDate } from '../domain/rates';
import { createDefaultPreset, createShift } from '../domain/shift';
import { commitShiftChanges, runShiftTransaction } from './shiftChangeService';

const RECENT_SHIFT_LIMIT = 40;

/** Returns the first date of `range` without a shift, or its last date when all have one. */
async function readDefaultDate(connection, { startDate, endDate }) {
  const freeDate = await findFirstDateWithoutShift(connection, startDate);
  return freeDate < endDate ? freeDate : endDate;
}

/**
 * Resolves to `{ shift, recentShifts, duplicateId }`.
 * - With `shiftId`: the stored shift, or null when it no longer exists, and the id for a copy.
 * - Otherwise: a new shift with the preset of the last saved one, or of the latest one at
 *   `workplaceId`. It is on `date`, or else on the first free date of `dateRange` or from today.
 */
export function loadShiftDraft(
  { database, clock, generateId },
  { shiftId, date, dateRange, workplaceId },
) {
  const now = clock.now();
  return database.runQuery(async (connection) => {
    const recentShifts = await listRecentCustomShifts(connection, RECENT_SHIFT_LIMIT);
    if (shiftId) {
      const [storedShift = null] = await listShiftsByIds(connection, [shiftId]);
      return { shift: storedShift, recentShifts, duplicateId: generateId() };
    }

    const lastShift = workplaceId
      ? await findLatestShift(connection, workplaceId)
      : await findLastSavedShift(connection);
    const searchRange = dateRange ?? { startDate: toDateString(now), endDate: MAX_DATE };
    const shiftDate = date ?? (await readDefaultDate(connection, searchRange));
    const preset = lastShift ?? createDefaultPreset(workplaceId ?? null);
    const shift = createShift({
      id: generateId(),
      date: shiftDate,
      preset: adaptPresetToDate(preset, await listWorkplaces(connection), shiftDate),
      templateId: lastShift?.templateId ?? null,
      updatedAt: now.toISOString(),
    });
    return { shift, recentShifts };
  });
}

/** Resolves to every shift that can overlap a shift that starts on `date`. */
export function loadAdjacentShifts({ database }, { date }) {
  return database.runQuery((connection) =>
    listShiftsInRange(connection, getOverlapSearchRange([date])),
  );
}

/** Inserts or updates `shift` and resolves to `{ changes, inverseChanges }`. */
export function saveShift(serviceContext, shift) {
  const updatedAt = serviceContext.clock.now().toISOString();
  return commitShiftChanges(serviceContext, {
    upsertedShifts: [{ ...shift, updatedAt }],
    deletedShifts: [],
  });
}

/** Deletes `shifts` and resolves to `{ changes, inverseChanges }`. */
export function deleteShifts(serviceContext, shifts) {
  return commitShiftChanges(serviceContext, { upsertedShifts: [], deletedShifts: shifts });
}

export function deleteShiftsOnDates(serviceContext, dates) {
  return runShiftTransaction(serviceContext, async (connection) => ({
    changes: { upsertedShifts: [], deletedShifts: await listShiftsOnDates(connection, dates) },
  }));
}
