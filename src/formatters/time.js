import { padTwoDigits } from '../domain/date';
import { isOvernight } from '../domain/shiftTime';
import { MINUTES_PER_DAY, splitMinutes } from '../domain/time';

/** `07:00` in English and `7:00` in Japanese. */
export function formatTime(time, t) {
  return t('time.pattern') === 'H:mm' ? time.replace(/^0/, '') : time;
}

/** `22:00–07:00`. Japanese marks an end on the next day: `22:00〜翌7:00`. */
export function formatTimeRange(timeRange, t) {
  return t(isOvernight(timeRange) ? 'time.overnightRange' : 'time.range', {
    start: formatTime(timeRange.start, t),
    end: formatTime(timeRange.end, t),
  });
}

export function formatTimeRanges(timeRanges, t) {
  return timeRanges
    .map((timeRange) => formatTimeRange(timeRange, t))
    .join(t('common.listSeparator'));
}

/** `8h`, `9h 30m` or `45m` */
export function formatDuration(minuteCount, t) {
  const { hours, minutes } = splitMinutes(minuteCount);
  if (minutes === 0) return t('time.hours', { hours });
  if (hours === 0) return t('time.minutes', { minutes });
  return t('time.hoursMinutes', { hours, minutes });
}

/** `8:30`, for table columns. */
export function formatClockDuration(minuteCount) {
  const { hours, minutes } = splitMinutes(minuteCount);
  return `${hours}:${padTwoDigits(minutes)}`;
}

function formatLongDuration(minuteCount, t) {
  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  if (days === 0) return formatDuration(minuteCount, t);
  const { hours } = splitMinutes(minuteCount % MINUTES_PER_DAY);
  return hours === 0 ? t('time.days', { count: days }) : t('time.daysHours', { days, hours });
}

/** `in 8h 20m` or `in 2d 3h` */
export function formatCountdown(minuteCount, t) {
  return t('time.countdown', { duration: formatLongDuration(minuteCount, t) });
}
