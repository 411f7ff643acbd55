import { deleteRotationsWithoutWorkingDay, listRotations } from '../database/rotationRepository';
import { getSettings } from '../database/settingsRepository';
import {
  listExportedShifts,
  listFutureShifts,
  listShiftsInRange,
  listShiftsWithWageOverride,
  upsertShifts,
} from '../database/shiftRepository';
import { listTemplates, upsertTemplates } from '../database/templateRepository';
import {
  deleteWorkplaceById,
  findWorkplace,
  getWorkplaceUsage,
  listWorkplaces,
  upsertWorkplaces,
} from '../database/workplaceRepository';
import { ALL_DATES, MAX_DATE } from '../domain/date';
import { getRate } from '../domain/rates';
import { calculateShiftPay } from '../domain/shiftPay';
import { toWallClock } from '../domain/time';
import { createWorkplaceDraft } from '../domain/workplace';
import { requestCalendarSync } from './deviceCalendarService';
import { readNextWorkplacePayday } from './paydayService';
import { runShiftTransaction } from './shiftChangeService';
import { runWrite } from './writeService';

async function readWorkplaceTemplates(connection, workplaceId) {
  return (await listTemplates(connection)).filter(
    (template) => template.workplaceId === workplaceId,
  );
}

export function loadWorkplaces({ database }) {
  return database.runQuery(listWorkplaces);
}

/** Resolves to `{ workplace, nextPayday }` for each workplace; `nextPayday` can be null. */
export function loadWorkplaceOverviews({ database }, { today }) {
  return database.runQuery(async (connection) => {
    const overviews = [];
    for (const workplace of await listWorkplaces(connection)) {
      const nextPayday = await readNextWorkplacePayday(connection, workplace, today);
      overviews.push({ workplace, nextPayday });
    }
    return overviews;
  });
}

/**
 * Resolves to `{ workplace, usage }`: the stored workplace, or a new draft without `workplaceId`,
 * and what deleting it would affect.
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
    const usage = {
      ...(await getWorkplaceUsage(connection, workplace.id, toWallClock(now))),
      templateIds: (await readWorkplaceTemplates(connection, workplace.id)).map(({ id }) => id),
      rotations: await listRotations(connection),
    };
    return { workplace, usage };
  });
}

/** Resolves to the date of each shift whose pay would change if `workplace` were saved. */
export function loadRepricedShiftDates({ database }, workplace) {
  return database.runQuery(async (connection) => {
    const storedWorkplace = await findWorkplace(connection, workplace.id);
    const shifts = await listShiftsInRange(connection, ALL_DATES, workplace.id);
    return shifts
      .filter(
        (shift) =>
          calculateShiftPay(shift, workplace).total !==
          calculateShiftPay(shift, storedWorkplace).total,
      )
      .map((shift) => shift.date);
  });
}

/**
 * A `wageOverride` is per hour or per day, so it is cleared where the wage type changes under it.
 */
async function clearInvalidWageOverrides(connection, storedWorkplace, workplace) {
  function clearOverrides(presets) {
    return presets
      .filter(
        ({ date = MAX_DATE }) =>
          getRate(storedWorkplace, date).wageType !== getRate(workplace, date).wageType,
      )
      .map((preset) => ({ ...preset, wageOverride: null }));
  }

  const templates = await readWorkplaceTemplates(connection, workplace.id);
  await upsertTemplates(connection, clearOverrides(templates));
  await upsertShifts(
    connection,
    clearOverrides(await listShiftsWithWageOverride(connection, workplace.id)),
  );
}

/** Inserts or updates `workplace` and resolves to `{ changes, inverseChanges }`. */
export async function saveWorkplace(serviceContext, { workplace, deletesFutureShifts }) {
  const now = toWallClock(serviceContext.clock.now());
  const { changes, inverseChanges, shiftsToResync } = await runShiftTransaction(
    serviceContext,
    async (connection) => {
      const storedWorkplace = (await findWorkplace(connection, workplace.id)) ?? workplace;
      await upsertWorkplaces(connection, [workplace]);
      await clearInvalidWageOverrides(connection, storedWorkplace, workplace);
      const deletedShifts = deletesFutureShifts
        ? await listFutureShifts(connection, workplace.id, now)
        : [];
      return {
        changes: { upsertedShifts: [], deletedShifts },
        shiftsToResync:
          storedWorkplace.name === workplace.name
            ? []
            : await listExportedShifts(connection, workplace.id),
      };
    },
  );
  requestCalendarSync(serviceContext, shiftsToResync);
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
