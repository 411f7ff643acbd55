// Dates are `yyyy-MM-dd` strings and months are `yyyy-MM` strings. Both sort chronologically.
// A date range is `{ startDate, endDate }`, inclusive at both ends.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
export const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };
export const DAYS_PER_WEEK = 7;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** The day-of-month value that selects the last day of any month. */
export const END_OF_MONTH = 0;

const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns the numeric components of `date`; `month` is 1 to 12. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns local noon on `date`, a time that no daylight saving transition skips. */
export function toDateObject(date) {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

/** Returns the local calendar date of a `Date`. */
export function toDateString(dateObject) {
  const month = padTwoDigits(dateObject.getMonth() + 1);
  return `${dateObject.getFullYear()}-${month}-${padTwoDigits(dateObject.getDate())}`;
}

/**
 * Returns the number of days since 1970-01-01 without constructing a `Date`, which is slow in
 * Hermes.
 */
export function toEpochDay(date) {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date) {
  return (toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

/** Returns the days from `startWeekday` to the next occurrence of `endWeekday`: 0 to 6. */
export function countDaysUntilWeekday(startWeekday, endWeekday) {
  return (endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function offsetDate(date, dayCount) {
  return toDateString(addDays(toDateObject(date), dayCount));
}

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

/** Returns the smallest range that contains every element of the non-empty array `dates`. */
export function getBoundingRange(dates) {
  const sortedDates = [...dates].sort();
  return { startDate: sortedDates[0], endDate: sortedDates.at(-1) };
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function offsetMonth(month, monthCount) {
  return getMonth(toDateString(addMonths(toDateObject(`${month}-01`), monthCount)));
}

/**
 * Returns the date of `day` in `month`. END_OF_MONTH and a day past the month's end give its last
 * day.
 */
export function getClampedDate(month, day) {
  const lastDay = getDaysInMonth(toDateObject(`${month}-01`));
  const clampedDay = day === END_OF_MONTH ? lastDay : Math.min(day, lastDay);
  return `${month}-${padTwoDigits(clampedDay)}`;
}

/** Returns whether `text` is an existing `yyyy-MM-dd` date. */
export function isCalendarDate(text) {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const { day } = splitDate(text);
  return day <= 28 || getClampedDate(getMonth(text), day) === text;
}

export function spansMultipleMonths({ startDate, endDate }) {
  return getMonth(startDate) !== getMonth(endDate);
}

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: getClampedDate(month, END_OF_MONTH) };
}

export function listDates({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayOffset) => offsetDate(startDate, dayOffset));
}

export function isEnterableDate(date) {
  return isDateInRange(date, ALL_DATES);
}

export function getYearRange(year) {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function hasRangeOverlap(firstRange, secondRange) {
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}
