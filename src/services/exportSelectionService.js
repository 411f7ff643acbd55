// An export selection is `{ range, workplaceId, isByPaymentDate }`. A null `workplaceId` selects
// every workplace, and `range` holds work dates unless `isByPaymentDate`.
import { countShiftsInRange, listShiftsInRange } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { offsetDate } from '../domain/date';
import { getWorkRange, listStatementShifts, listStatementsWithShifts } from '../domain/paydays';
import { priceShifts } from '../domain/payTotals';
import { readPaydays } from './paydayService';

const OFFERED_PERIOD_DAYS = 120;

async function readSelectedShifts(connection, workplaces, { range, workplaceId, isByPaymentDate }) {
  if (!isByPaymentDate) {
    const shifts = await listShiftsInRange(connection, range, workplaceId);
    return { pricedShifts: priceShifts(shifts, workplaces), workRange: range };
  }
  const statements = listStatementsWithShifts(await readPaydays(connection, workplaces, range));
  return {
    pricedShifts: listStatementShifts(statements),
    workRange: getWorkRange(statements) ?? range,
  };
}

/**
 * Resolves to the chronological `pricedShifts` of `selection`, the `workRange` that contains them,
 * and `workplaceName` when the selection is one workplace of several.
 */
export function loadSelectedShifts({ database }, selection) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    const workplace = workplaces.find(({ id }) => id === selection.workplaceId);
    return {
      ...(await readSelectedShifts(connection, workplace ? [workplace] : workplaces, selection)),
      workplaceName: workplaces.length > 1 ? workplace?.name : undefined,
    };
  });
}

/** Resolves to the `shiftCount` and `workRange` of `selection`. */
export async function loadSelectionSize(serviceContext, selection) {
  const { range, workplaceId, isByPaymentDate } = selection;
  if (isByPaymentDate) {
    const { pricedShifts, workRange } = await loadSelectedShifts(serviceContext, selection);
    return { shiftCount: pricedShifts.length, workRange };
  }
  const shiftCount = await serviceContext.database.runQuery((connection) =>
    countShiftsInRange(connection, range, workplaceId),
  );
  return { shiftCount, workRange: range };
}

/** Resolves to the statements with shifts that are paid around `today`, the latest first. */
export function loadRecentStatements({ database }, { today }) {
  const paymentRange = {
    startDate: offsetDate(today, -OFFERED_PERIOD_DAYS),
    endDate: offsetDate(today, OFFERED_PERIOD_DAYS),
  };
  return database.runQuery(async (connection) => {
    const paydays = await readPaydays(connection, await listWorkplaces(connection), paymentRange);
    return listStatementsWithShifts(paydays).reverse();
  });
}
