import { findFirstShiftAfterDate, listShiftsInRange } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { offsetDate } from '../domain/date';
import { priceShifts } from '../domain/payTotals';
import { readUpcomingPaydays } from './paydayService';

/** Reads every shift that can be in progress or next at some time on `today`. */
async function readNearbyShifts(connection, today) {
  const shifts = await listShiftsInRange(connection, {
    startDate: offsetDate(today, -1),
    endDate: today,
  });
  const laterShift = await findFirstShiftAfterDate(connection, today);
  return laterShift ? [...shifts, laterShift] : shifts;
}

export function loadHomeOverview({ database }, { today }) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    return {
      hasWorkplaces: workplaces.length > 0,
      nearbyShifts: priceShifts(await readNearbyShifts(connection, today), workplaces),
      ...(await readUpcomingPaydays(connection, workplaces, today)),
    };
  });
}
