import holidayJp from '@holiday-jp/holiday_jp';
import { getWeekday, offsetDate } from './date';

export const SUNDAY = 0;
export const SATURDAY = 6;

const YEAR_END_MONTH_DAYS = ['12-31', '01-01', '01-02', '01-03'];

/** Returns `{ en, ja }` names for a Japanese national holiday, else null. The data ends in 2050. */
export function getHolidayNames(date) {
  const holiday = holidayJp.holidays[date];
  return holiday ? { en: holiday.name_en, ja: holiday.name } : null;
}

export function isBankHoliday(date) {
  return (
    [SATURDAY, SUNDAY].includes(getWeekday(date)) ||
    YEAR_END_MONTH_DAYS.includes(date.slice(5)) ||
    getHolidayNames(date) !== null
  );
}

/**
 * Returns the first business day reached from `date`, inclusive, in steps of `dayStep` (1 or -1).
 */
export function findBusinessDay(date, dayStep) {
  let candidateDate = date;
  while (isBankHoliday(candidateDate)) candidateDate = offsetDate(candidateDate, dayStep);
  return candidateDate;
}
