import { listShiftsInRange } from '../database/shiftRepository';
import { listTemplates } from '../database/templateRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { buildCalendarDays, getMonthGridRange } from '../domain/calendar';
import { getMonth, offsetDate } from '../domain/date';
import { priceShifts, sumShiftPay } from '../domain/payTotals';
import { readPaydays } from './paydayService';

/** Reads the result of `buildCalendarDays` for `range`. */
export async function readCalendarDays(connection, workplaces, range) {
  const shifts = await listShiftsInRange(connection, {
    ...range,
    startDate: offsetDate(range.startDate, -1),
  });
  return buildCalendarDays({
    range,
    pricedShifts: priceShifts(shifts, workplaces),
    templates: await listTemplates(connection),
    paydays: await readPaydays(connection, workplaces, range),
  });
}

/** Resolves to the `days` of the weeks that cover `month`, and the `totals` of the month alone. */
export function loadCalendarMonth({ database }, { month, firstDayOfWeek }) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    const days = await readCalendarDays(
      connection,
      workplaces,
      getMonthGridRange(month, firstDayOfWeek),
    );
    const monthDays = days.filter(({ date }) => getMonth(date) === month);
    return { month, days, totals: sumShiftPay(monthDays.flatMap((day) => day.pricedShifts)) };
  });
}
