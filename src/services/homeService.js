import { listNextShifts, listShiftsInRange } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { DAYS_PER_WEEK, offsetDate } from '../domain/date';
import { priceShifts, sumShiftPay } from '../domain/payTotals';
import { readCalendarDays } from './calendarDayService';
import { readUpcomingPaydays } from './paydayService';

/** Reads every shift that can be in progress or next at some time on `today`. */
async function readNearbyShifts(connection, today) {
  const shifts = await listShiftsInRange(connection, {
    startDate: offsetDate(today, -1),
    endDate: today,
  });
  return [...shifts, ...(await listNextShifts(connection, { date: today, time: '23:59' }, 1))];
}

async function readWeek(connection, workplaces, today) {
  const range = { startDate: today, endDate: offsetDate(today, DAYS_PER_WEEK - 1) };
  const days = await readCalendarDays(connection, workplaces, range);
  return { days, totals: sumShiftPay(days.flatMap((day) => day.pricedShifts)) };
}

export function loadHomeOverview({ database }, { today }) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    return {
      hasWorkplaces: workplaces.length > 0,
      nearbyShifts: priceShifts(await readNearbyShifts(connection, today), workplaces),
      week: await readWeek(connection, workplaces, today),

      ...(await readUpcomingPaydays(connection, workplaces, today)),
    };
  });
}
