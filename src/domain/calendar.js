import { groupBy, indexById } from './collections';
import {
  countDaysUntilWeekday,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekday,
  listDates,
  offsetDate,
} from './date';
import { isOvernight } from './shiftTime';

/** Returns the range of the whole weeks that cover `month`. */
export function getMonthGridRange(month, firstDayOfWeek) {
  function getColumnIndex(date) {
    return countDaysUntilWeekday(firstDayOfWeek, getWeekday(date));
  }

  const { startDate, endDate } = getMonthRange(month);
  return {
    startDate: offsetDate(startDate, -getColumnIndex(startDate)),
    endDate: offsetDate(endDate, DAYS_PER_WEEK - 1 - getColumnIndex(endDate)),
  };
}

// A shift that ends at 00:00 is overnight but occupies no minute of the next day.
function findOvernightEnd(pricedShifts) {
  return pricedShifts.findLast(({ shift }) => isOvernight(shift) && shift.end !== '00:00')?.shift
    .end;
}

/**
 * Returns a calendar day for each date in `range`. `pricedShifts` must include the day before it.
 * - `pricedShifts`: the day's shifts, each with its template's `calendarLabel` or `''`.
 * - `overnightEnd`: the time at which the previous day's shift ends on this day, or null.
 * - `payday`: the day's payday if it has shifts, else null.
 */
export function buildCalendarDays({ range, pricedShifts, templates, paydays }) {
  const templatesById = indexById(templates);
  const labelledShifts = pricedShifts.map((pricedShift) => ({
    ...pricedShift,
    calendarLabel: templatesById.get(pricedShift.shift.templateId)?.calendarLabel ?? '',
  }));
  const shiftsByDate = groupBy(labelledShifts, ({ shift }) => shift.date);
  const dates = listDates({ ...range, startDate: offsetDate(range.startDate, -1) });

  return dates.slice(1).map((date, previousDateIndex) => ({
    date,
    pricedShifts: shiftsByDate.get(date) ?? [],
    overnightEnd: findOvernightEnd(shiftsByDate.get(dates[previousDateIndex]) ?? []) ?? null,
    payday:
      paydays.find(({ paymentDate, totals }) => paymentDate === date && totals.shiftCount > 0) ??
      null,
  }));
}
