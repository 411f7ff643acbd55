import {
  findFirstDateWithoutShift,
  listRecentlySavedShifts,
  listShiftsByIds,
  listShiftsInRange,
} from '../database/shiftRepository';
import { getOverlapSearchRange } from '../domain/conflicts';
import { toDateString } from '../domain/date';
import { createDefaultPreset, createShift } from '../domain/shift';
import { commitShiftChanges } from './shiftChangeService';

const RECENT_SHIFT_LIMIT = 40;

async function createShiftDraft(connection, { id, now, date, workplaceId, recentShifts }) {
  const lastShift = recentShifts.find((shift) => !workplaceId || shift.workplaceId === workplaceId);
  return createShift({
    id,
    date: date ?? (await findFirstDateWithoutShift(connection, toDateString(now))),
    preset: lastShift ?? createDefaultPreset(workplaceId ?? null),
    templateId: lastShift?.templateId ?? null,
    updatedAt: now.toISOString(),
  });
}

/**
 * Resolves to `{ shift, recentShifts }`. With `shiftId`, `shift` is the stored shift, or null when
 * it no longer exists. Otherwise it is a new shift with the preset of the last saved one, on the
 * optional `date` and at the optional `workplaceId`.
 */
export function loadShiftDraft({ database, clock, generateId }, { shiftId, date, workplaceId }) {
  return database.runQuery(async (connection) => {
    const recentShifts = await listRecentlySavedShifts(connection, RECENT_SHIFT_LIMIT);
    if (shiftId) {
      const [storedShift = null] = await listShiftsByIds(connection, [shiftId]);
      return { shift: storedShift, recentShifts };
    }
    const options = { id: generateId(), now: clock.now(), date, workplaceId, recentShifts };
    return { shift: await createShiftDraft(connection, options), recentShifts };
  });
}

/** Resolves to every shift that can overlap a shift that starts on `date`. */
export function loadAdjacentShifts({ database }, { date }) {
  return database.runQuery((connection) =>
    listShiftsInRange(connection, getOverlapSearchRange([{ date }])),
  );
}

/** Inserts or updates `shift` and resolves to the inverse changes. */
export function saveShift(serviceContext, shift) {
  const updatedAt = serviceContext.clock.now().toISOString();
  return commitShiftChanges(serviceContext, {
    upsertedShifts: [{ ...shift, updatedAt }],
    deletedShifts: [],
  });
}

/** Deletes `shifts` and resolves to the inverse changes. */
export function deleteShifts(serviceContext, shifts) {
  return commitShiftChanges(serviceContext, { upsertedShifts: [], deletedShifts: shifts });
}
