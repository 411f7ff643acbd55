import { getHolidayNames } from '../domain/holidays';
import { formatLongDate } from './date';
import { formatTime, formatTimeRange } from './time';

/** Returns the name of the national holiday on `date`, or null. */
export function formatHolidayName(date, t) {
  return getHolidayNames(date)?.[t('common.languageCode')] ?? null;
}

/** The text that a screen reader announces for a calendar day. */
export function formatDayDescription({ date, pricedShifts, overnightEnd, payday }, isToday, t) {
  return [
    formatLongDate(date, t),
    isToday && t('date.today'),
    formatHolidayName(date, t),
    overnightEnd && t('calendar.overnightEnd', { time: formatTime(overnightEnd, t) }),
    ...pricedShifts.map(({ shift, workplace }) => `${formatTimeRange(shift, t)} ${workplace.name}`),
    payday && t('payday.title'),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}

/** `–07:00`. Japanese calls the day 明け when the shift lasted into the morning. */
export function formatOvernightEndLabel(endTime, t) {
  if (t('common.languageCode') === 'ja' && endTime >= '04:00') return t('calendar.morningAfter');
  return t('time.range', { start: '', end: formatTime(endTime, t) });
}
