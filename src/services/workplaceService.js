import { deleteRotationsWithoutWorkingDay } from '../database/rotationRepository';
import { getSettings } from '../database/settingsRepository';
import {
  countShiftsInRange,
  listExportedShifts,
  listFutureShifts,
} from '../database/shiftRepository';
import {
  deleteWorkplaceById,
  getWorkplaceUsage,
  listWorkplaces,
  upsertWorkplaces,
} from '../database/workplaceRepository';
import { MAX_DATE } from '../domain/date';
import { toWallClock } from '../domain/time';
import { createWorkplaceDraft } from '../domain/workplace';
import { requestCalendarSync } from './deviceCalendarService';
import { readUpcomingPaydays } from './paydayService';
import { runShiftTransaction } from './shiftChangeService';
import { runWrite } from './writeService';

export function loadWorkplaces({ database }) {
  return database.runQuery(listWorkplaces);
}

/** Resolves to `{ workplace, nextPayday }` for each workplace; `nextPayday` can be null. */
export function loadWorkplaceOverviews({ database }, { today }) {
  return database.runQuery(async (connection) => {
    const overviews = [];
    for (const workplace of await listWorkplaces(connection)) {
      const { nextPayday } = await readUpcomingPaydays(connection, [workplace], today);
      overviews.push({ workplace, nextPayday });
    }
    return overviews;
  });
}

/**
 * Resolves to `{ workplace, usage }`: the stored workplace, or a new draft without `workplaceId`,
 * and the counts of its dependent records.
 */
export function loadWorkplaceDraft({ database, clock, generateId }, { workplaceId }) {
  const now = clock.now();
  return database.runQuery(async (connection) => {
    const existingWorkplaces = await listWorkplaces(connection);
    const workplace =
      existingWorkplaces.find(({ id }) => id === workplaceId) ??
      createWorkplaceDraft({
        id: generateId(),
        createdAt: now.toISOString(),
        existingWorkplaces,
        settings: await getSettings(connection),
      });
    const usage = await getWorkplaceUsage(connection, workplace.id, toWallClock(now));
    return { workplace, usage };
  });
}

/** Resolves to an object from each of `startDates` to the count of shifts on or after it. */
export function loadShiftCountsFromDates({ database }, { workplaceId, startDates }) {
  return database.runQuery(async (connection) => {
    const shiftCounts = {};
    for (const startDate of startDates)
      shiftCounts[startDate] = await countShiftsInRange(
        connection,
        { startDate, endDate: MAX_DATE },
        workplaceId,
      );
    return shiftCounts;
  });
}

/** Inserts or updates `workplace` and resolves to `{ changes, inverseChanges }`. */
export async function saveWorkplace(serviceContext, { workplace, deletesFutureShifts }) {
  const now = toWallClock(serviceContext.clock.now());
  const { changes, inverseChanges, renamedShifts } = await runShiftTransaction(
    serviceContext,
    async (connection) => {
      const isRenamed = (await listWorkplaces(connection)).some(
        ({ id, name }) => id === workplace.id && name !== workplace.name,
      );
      await upsertWorkplaces(connection, [workplace]);
      const deletedShifts = deletesFutureShifts
        ? await listFutureShifts(connection, workplace.id, now)
        : [];
      return {
        changes: { upsertedShifts: [], deletedShifts },
        renamedShifts: isRenamed ? await listExportedShifts(connection, workplace.id) : [],
      };
    },
  );
  requestCalendarSync(serviceContext, renamedShifts);
  return { changes, inverseChanges };
}

/** Deletes a workplace with its shifts, templates, payslips and the rotations left without work. */
export async function deleteWorkplace(serviceContext, workplaceId) {
  const exportedShifts = await runWrite(serviceContext, async (connection) => {
    const shifts = await listExportedShifts(connection, workplaceId);
    await deleteWorkplaceById(connection, workplaceId);
    await deleteRotationsWithoutWorkingDay(connection);
    return shifts;
  });
  requestCalendarSync(serviceContext, exportedShifts);
}
