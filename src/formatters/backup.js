import { countDaysBetween } from '../domain/date';
import { parseTimestamp } from '../domain/time';
import { formatDateWithYear } from './date';
import { formatTime } from './time';

/** `Shifts, item 12 (start time)` for `['shifts', 11, 'start']`. Only the main fields are named. */
function formatLocation([key, ...remainingPath], t) {
  const section = t(`records.names.${key}`);
  const hasIndex = typeof remainingPath[0] === 'number';
  const record = hasIndex ? t('restore.item', { section, number: remainingPath[0] + 1 }) : section;
  const fieldLabel = t(`records.fields.${remainingPath.at(-1)}`, { defaultValue: '' });
  return fieldLabel ? `${record} (${fieldLabel})` : record;
}

/** Returns the cause of a `DomainError` from reading a backup, in the user's words. */
export function formatBackupError({ code, details }, t) {
  const { path, date, targetCollection } = details;
  return t(`restore.causes.${code}`, {
    location: path && formatLocation(path, t),
    date: date && formatDateWithYear(date, t),
    target: targetCollection && t(`records.names.${targetCollection}`),
  });
}

/** `Apr 6, 2027 13:40` */
export function formatTimestamp(timestamp, t) {
  const { date, time } = parseTimestamp(timestamp);
  return `${formatDateWithYear(date, t)} ${formatTime(time, t)}`;
}

export function formatLastBackup(lastBackupAt, t, today) {
  if (lastBackupAt === null) return t('backup.never');
  const count = countDaysBetween(parseTimestamp(lastBackupAt).date, today);
  return count > 0 ? t('backup.lastDaysAgo', { count }) : t('backup.lastToday');
}
