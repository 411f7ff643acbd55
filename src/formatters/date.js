// Given `today`, a formatter includes the year of a date that is not in the current year.
import {
  countDaysBetween,
  END_OF_MONTH,
  getWeekday,
  spansMultipleMonths,
  splitDate,
} from '../domain/date';

const ORDINAL_CATEGORIES = {
  1: 'one',
  2: 'two',
  3: 'few',
  21: 'one',
  22: 'two',
  23: 'few',
  31: 'one',
};

/** `weekday` is 0 to 6; `width` is `short` or `long`. */
export function formatWeekday(weekday, t, width = 'short') {
  return t(`date.weekdays.${width}.${weekday}`);
}

/** `monthNumber` is 1 to 12; `width` is `narrow`, `short` or `long`. */
export function formatMonthName(monthNumber, t, width = 'short') {
  return t(`date.months.${width}.${monthNumber - 1}`);
}

function isInOtherYear(date, today) {
  return today !== undefined && splitDate(date).year !== splitDate(today).year;
}

/** `Apr 6, 2027` */
export function formatDateWithYear(date, t) {
  const { year, monthName, day } = getDateParts(date, t);
  return t('date.yearMonthDay', { year, month: monthName, day });
}

/** `Apr 6` */
export function formatMonthDay(date, t, today) {
  if (isInOtherYear(date, today)) return formatDateWithYear(date, t);
  const { monthName, day } = getDateParts(date, t);
  return t('date.monthDay', { month: monthName, day });
}

/** `Tue, Apr 6` */
export function formatDate(date, t, today) {
  return t('date.withWeekday', {
    date: formatMonthDay(date, t, today),
    weekday: formatWeekday(getWeekday(date), t),
  });
}

/** `Tue, Apr 6`, or `Apr 6, 2028` in another year; either fits a half-width field. */
export function formatFieldDate(date, t, today) {
  return isInOtherYear(date, today)
    ? t('date.compact', { date: getDateParts(date, t) })
    : formatDate(date, t);
}

/** `Tuesday, April 6` */
export function formatLongDate(date, t) {
  const { month, day } = splitDate(date);
  return t('date.long', {
    weekday: formatWeekday(getWeekday(date), t, 'long'),
    month: formatMonthName(month, t, 'long'),
    day,
  });
}

function getDateParts(date, t) {
  const { year, month, day } = splitDate(date);
  return { year, month, day, monthName: formatMonthName(month, t) };
}

/** `Mar 1–31`, `Feb 16–Mar 15`, or the date alone for a one-day range. */
export function formatDateRange({ startDate, endDate }, t, today) {
  if (startDate === endDate) return formatMonthDay(startDate, t, today);
  const bounds = { start: getDateParts(startDate, t), end: getDateParts(endDate, t) };
  if (today !== undefined && bounds.start.year !== bounds.end.year) {
    return t('date.rangeAcrossYears', bounds);
  }
  const range = t(
    spansMultipleMonths({ startDate, endDate }) ? 'date.rangeAcrossMonths' : 'date.rangeInMonth',
    bounds,
  );
  return isInOtherYear(endDate, today)
    ? t('date.rangeWithYear', { range, year: bounds.end.year })
    : range;
}

/** `Today`, `Tomorrow`, `Yesterday`, `in 3 days` or `3 days ago` */
export function formatRelativeDay(date, t, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('date.today');
  if (dayCount === 1) return t('date.tomorrow');
  if (dayCount === -1) return t('date.yesterday');
  return t(dayCount > 0 ? 'date.inDays' : 'date.daysAgo', { count: Math.abs(dayCount) });
}

/** `25th` or `End of month` */
export function formatDayOfMonth(day, t) {
  if (day === END_OF_MONTH) return t('date.endOfMonth');
  return t(`date.ordinal.${ORDINAL_CATEGORIES[day] ?? 'other'}`, { day });
}

/** `April 2027` */
export function formatMonth(month, t) {
  const { year, month: monthNumber } = splitDate(`${month}-01`);
  return t('date.yearMonth', { year, month: formatMonthName(monthNumber, t, 'long') });
}
