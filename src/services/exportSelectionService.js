// An export selection is `{ range, workplaceId, isByPaymentDate }`. A null `workplaceId` selects
// every workplace, and `range` holds work dates unless `isByPaymentDate`.
import { countShiftsInRange, listShiftsInRange } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { offsetDate } from '../domain/date';
import { getWorkRange, listStatementShifts, listStatementsWithShifts } from '../domain/paydays';
import { priceShifts } from '../domain/payTotals';
import { readPaydays } from './paydayService';

const OFFERED_PERIOD_DAYS = 120;

/** Resolves to the chronological `pricedShifts` of `selection` and the `workRange` that contains them. */
export function loadSelectedShifts({ database }, { range, workplaceId, isByPaymentDate }) {
  return database.runQuery(async (connection) => {
    const workplaces = (await listWorkplaces(connection)).filter(
      ({ id }) => workplaceId === null || id === workplaceId,
    );
    if (!isByPaymentDate) {
      return {
        pricedShifts: priceShifts(
          await listShiftsInRange(connection, range, workplaceId),
          workplaces,
        ),
        workRange: range,
      };
    }
    const statements = listStatementsWithShifts(await readPaydays(connection, workplaces, range));
    return { pricedShifts: listStatementShifts(statements), workRange: getWorkRange(statements) };
  });
}

export async function countSelectedShifts(serviceContext, selection) {
  if (selection.isByPaymentDate)
    return (await loadSelectedShifts(serviceContext, selection)).pricedShifts.length;
  return serviceContext.database.runQuery((connection) =>
    countShiftsInRange(connection, selection.range, selection.workplaceId),
  );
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
